import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useUploadInvoice } from '../../../hooks/packageFiles';
import { useSavePreAlert } from '../../../hooks/preAlerts';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { getErrorMessage } from '../../../services/apiError';
import { parseNumber } from '../../../utils/parseNumber';
import { showErrorToast, showInfoToast, showSuccessToast } from '../../../utils/toast';

function buildDefaultValues(parcel) {
  return {
    trackingNumber: parcel.trackingNumber ?? '',
    description: parcel.description ?? '',
    store: parcel.store ?? '',
    declaredValueUsd: parcel.declaredValueUsd?.toFixed(2) ?? '',
    origin: parcel.origin ?? 'USA',
    mode: parcel.mode ?? 'air',
    invoiceFile: null,
  };
}

function showSavedToast({ receivedAt }) {
  showSuccessToast('Pre-alert saved', receivedAt ? 'We already have this package.' : undefined);
}

function showUploadFailureToast(error) {
  if (error.code === 'cancelled') showInfoToast('Pre-alert saved without the invoice');
  else showErrorToast('Pre-alert saved, but not the invoice', getErrorMessage(error));
}

/**
 * Saves the pre-alert, uploads its invoice if one is chosen, then opens the package.
 * @param {Partial<import('../../../services/schema').Package>} parcel Without an `id`, a new pre-alert.
 */
export function usePreAlertForm(parcel) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: buildDefaultValues(parcel) });
  const trackingNumber = useWatch({ control: form.control, name: 'trackingNumber' });
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const save = useSavePreAlert();
  const upload = useUploadInvoice();

  async function handleSaved(savedParcel, { invoiceFile }) {
    const packageId = savedParcel.id;
    allowLeave();
    try {
      if (invoiceFile) await upload.mutateAsync({ packageId, file: invoiceFile });
      showSavedToast(savedParcel);
    } catch (error) {
      showUploadFailureToast(error);
    }
    // The user can leave during the upload.
    if (navigation.isFocused()) navigation.popTo('PackageDetail', { packageId });
  }

  const submitForm = useFormSubmit(form, save, {
    toVariables: ({ invoiceFile, declaredValueUsd, ...fields }) => ({
      ...fields,
      packageId: parcel.id,
      declaredValueUsd: parseNumber(declaredValueUsd).value,
    }),
    onSuccess: handleSaved,
    errorHandlers: {
      duplicate_pre_alert: ({ message }) =>
        form.setError('trackingNumber', { message }, { shouldFocus: true }),
    },
  });

  const isDuplicate =
    save.error?.code === 'duplicate_pre_alert' && save.variables.trackingNumber === trackingNumber;
  const duplicateId = isDuplicate ? save.error.details.packageId : null;
  return { form, upload, duplicateId, isSaving: save.isPending, submitForm };
}
