import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Card } from '../../../components/base/Card';
import { DetailRow } from '../../../components/base/DetailRow';
import { IconText } from '../../../components/base/IconText';
import { Section } from '../../../components/layout/Section';
import { EstimateCard } from '../../../components/pricing/EstimateCard';
import { SERVICES } from '../../../constants/services';
import { useSaveRateCard } from '../../../hooks/rates';
import { formatJmd, formatUsd, formatVolume, formatWeight } from '../../../utils/format';
import { formatDateWithYear } from '../../../utils/formatDate';
import { showSuccessToast } from '../../../utils/toast';
import { EditorScreen } from '../EditorScreen';
import { AmountFields } from './AmountFields';
import { DeleteRateCardButton } from './DeleteRateCardButton';
import { EffectiveDateField } from './EffectiveDateField';
import { buildRateCardInput, buildRateValues, listRateFields } from './rateFields';
import { useLiveSample } from './useLiveSample';

function describeSample({ basis, quantity, valueUsd }) {
  const size = basis === 'per_cuft' ? formatVolume(quantity) : formatWeight(quantity);
  return `${size} worth ${formatUsd(valueUsd)}`;
}

/** `route.params.card` holds the `mode` and the initial values. */
export function RateCardFormScreen({ route }) {
  const { card } = route.params;
  const form = useForm({ defaultValues: buildRateValues(card), mode: 'onChange' });
  const saveMutation = useSaveRateCard();
  const { estimate, placeholder } = useLiveSample(form.control);
  const { freightFields, dutyFields } = listRateFields(card.mode);
  const { rateLabel } = SERVICES[card.mode];
  // The date identifies a card, so changing it would add a second card instead of moving this one.
  const isDateFixed = card.period === 'scheduled';

  return (
    <EditorScreen
      title={isDateFixed ? 'Scheduled rates' : 'New rates'}
      subtitle={rateLabel}
      form={form}
      mutation={saveMutation}
      toVariables={buildRateCardInput}
      footer={
        <DetailRow
          emphasized
          label="Sample total"
          hint={estimate ? describeSample(estimate) : placeholder}
          value={formatJmd(estimate?.totalJmd) || '–'}
        />
      }
      saveLabel="Save rates"
      onSaved={({ effectiveFrom }) =>
        showSuccessToast(`${rateLabel} rates saved`, `From ${formatDateWithYear(effectiveFrom)}`)
      }
    >
      {isDateFixed ? (
        <Banner
          icon="calendar"
          title={`Effective from ${formatDateWithYear(card.effectiveFrom)}`}
        />
      ) : (
        <EffectiveDateField control={form.control} />
      )}
      <Section title="Freight and handling">
        <Card>
          <AmountFields form={form} fields={freightFields} />
        </Card>
      </Section>
      <Section title="Duty">
        <Card>
          <IconText icon="information-circle-outline">
            The duty rate is the combined rate: duty, GCT and levies.
          </IconText>
          <AmountFields form={form} fields={dutyFields} />
        </Card>
      </Section>
      <Section title="Sample estimate">
        <EstimateCard estimate={estimate} placeholder={placeholder} />
      </Section>
      {isDateFixed && <DeleteRateCardButton card={card} form={form} />}
    </EditorScreen>
  );
}
