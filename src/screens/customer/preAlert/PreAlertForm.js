import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/base/Button';
import { UploadProgress } from '../../../components/files/UploadProgress';
import { useFileChooser } from '../../../components/files/useFileChooser';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Screen } from '../../../components/layout/Screen';
import { MODE_OPTIONS, ORIGIN_OPTIONS } from '../../../constants/services';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { InvoiceField } from './InvoiceField';
import { PurchaseFields } from './PurchaseFields';
import { TrackingNumberField } from './TrackingNumberField';
import { usePreAlertForm } from './usePreAlertForm';

/** `parcel` supplies the initial values, and has an `id` if the pre-alert exists. */
export function PreAlertForm({ header, parcel }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { form, upload, duplicateId, isSaving, submitForm } = usePreAlertForm(parcel);
  const { control } = form;
  const chooser = useFileChooser({
    title: 'Invoice',
    onChoose: (file) => form.setValue('invoiceFile', file, { shouldDirty: true }),
  });

  const saveButton = (
    <Button
      title="Save pre-alert"
      loading={isSaving || chooser.isPicking}
      disabledReason={!isOnline && 'Connect to save this pre-alert.'}
      onPress={submitForm}
    />
  );

  return (
    <Screen
      header={header}
      footer={upload.isPending ? <UploadProgress upload={upload} /> : saveButton}
    >
      <TrackingNumberField form={form} />
      {duplicateId && (
        <Button
          compact
          variant="soft"
          icon="cube-outline"
          title="Open the existing pre-alert"
          onPress={() => navigation.navigate('PackageDetail', { packageId: duplicateId })}
        />
      )}
      <PurchaseFields form={form} isValueLocked={parcel.invoiceStatus === 'approved'} />
      <ChoiceField control={control} name="origin" label="Ships from" options={ORIGIN_OPTIONS} />
      <ChoiceField control={control} name="mode" label="Travels by" options={MODE_OPTIONS} />
      <InvoiceField
        control={control}
        chooser={chooser}
        currentInvoice={parcel.invoice}
        disabled={isSaving || upload.isPending}
      />
    </Screen>
  );
}
