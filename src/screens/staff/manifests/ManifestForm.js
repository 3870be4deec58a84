import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { NoticeCard } from '../../../components/account/NoticeCard';
import { Button } from '../../../components/base/Button';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { getRouteLabel, MODE_OPTIONS, ORIGIN_OPTIONS } from '../../../constants/services';
import { useSaveManifest } from '../../../hooks/manifests';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { showSuccessToast } from '../../../utils/toast';

const BLANK_MANIFEST = {
  reference: '',
  origin: 'USA',
  mode: 'air',
  departureDate: '',
  expectedArrivalDate: '',
};

function toFormValues({ reference, origin, mode, departureDate, expectedArrivalDate }) {
  return { reference, origin, mode, departureDate, expectedArrivalDate };
}

/**
 * A whole screen that edits `manifest`, or else creates one and opens it.
 * @param {{ manifest?: import('../../../services/schema').Manifest }} props
 */
export function ManifestForm({ manifest }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: toFormValues(manifest ?? BLANK_MANIFEST) });
  const { control } = form;
  const departureDate = useWatch({ control, name: 'departureDate' });
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const saveMutation = useSaveManifest(manifest?.id);
  const submitForm = useFormSubmit(form, saveMutation, {
    onSuccess: ({ id }) => {
      showSuccessToast('Manifest saved');
      allowLeave();
      if (manifest) navigation.goBack();
      else navigation.replace('ManifestDetail', { manifestId: id });
    },
  });

  return (
    <Screen
      header={<Header back title={manifest ? 'Edit manifest' : 'New manifest'} />}
      footer={
        <Button
          title={manifest ? 'Save changes' : 'Create manifest'}
          loading={saveMutation.isPending}
          disabledReason={!isOnline && 'Connect to save this manifest.'}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={control}
        name="reference"
        label="Reference"
        placeholder="For example: AIR-0423"
        hint="The air waybill, the bill of lading or your own number."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={60}
        returnKeyType="done"
        rules={{ validate: (text) => text.trim() !== '' || 'Enter a reference.' }}
      />
      {manifest?.packageCount > 0 ? (
        <NoticeCard
          tone="neutral"
          icon="lock-closed-outline"
          title={getRouteLabel(manifest)}
          message="The origin and mode are fixed while the manifest has packages."
        />
      ) : (
        <>
          <ChoiceField control={control} name="origin" label="Origin" options={ORIGIN_OPTIONS} />
          <ChoiceField control={control} name="mode" label="Mode" options={MODE_OPTIONS} />
        </>
      )}
      <DateField
        control={control}
        name="departureDate"
        label="Departure"
        rules={{ required: 'Choose the departure date.' }}
      />
      <DateField
        control={control}
        name="expectedArrivalDate"
        label="Expected arrival"
        hint="Customers see this date on their packages."
        minimumDate={departureDate || undefined}
        rules={{ required: 'Choose the expected arrival date.' }}
      />
    </Screen>
  );
}
