import { useForm } from 'react-hook-form';
import { IconText } from '../../../components/base/IconText';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { RATE_MODE_OPTIONS } from '../../../constants/services';
import { useSession } from '../../../context/SessionContext';
import { CargoFields } from './CargoFields';
import { isPricedByVolume } from './estimateParams';
import { EstimateResult } from './EstimateResult';
import { useLiveEstimate } from './useLiveEstimate';

const BLANK_VALUES = {
  weightLb: '',
  cubicFt: '',
  usesDimensions: false,
  lengthIn: '',
  widthIn: '',
  heightIn: '',
  valueUsd: '',
};

const IMPORTER_OPTIONS = [
  { value: 'individual', label: 'Myself', icon: 'person-outline' },
  { value: 'business', label: 'A business', icon: 'briefcase-outline' },
];

export function CalculatorScreen({ navigation, route }) {
  const mode = route.params?.mode ?? 'air_usa';
  const { user } = useSession();
  const accountType = user?.accountType ?? 'individual';
  const form = useForm({ defaultValues: { ...BLANK_VALUES, accountType } });
  const query = useLiveEstimate(form, mode);
  const hasErrors = Object.keys(form.formState.errors).length > 0;

  return (
    <Screen
      header={
        <Header back title="Calculator">
          <SegmentedControl
            onHeader
            options={RATE_MODE_OPTIONS}
            value={mode}
            onChange={(nextMode) => navigation.setParams({ mode: nextMode })}
          />
        </Header>
      }
    >
      <CargoFields form={form} mode={mode} volumeError={query.error?.fields?.cubicFt} />
      <EstimateResult
        query={query}
        hasErrors={hasErrors}
        prompt={isPricedByVolume(mode) ? 'Enter a size' : 'Enter a weight'}
      />
      {!user && (
        <ChoiceField
          control={form.control}
          name="accountType"
          label="I’m shipping for"
          options={IMPORTER_OPTIONS}
        />
      )}
      {accountType === 'business' && (
        <IconText icon="briefcase-outline">
          Priced for your business account: duty applies to every value.
        </IconText>
      )}
      <ListCard>
        <ListRow
          icon="list-outline"
          tone="violet"
          title="Full rate sheet"
          subtitle="Air, sea and China prices"
          onPress={() => navigation.navigate('RateSheet')}
        />
      </ListCard>
    </Screen>
  );
}
