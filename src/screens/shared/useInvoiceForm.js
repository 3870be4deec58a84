import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useUploadInvoice } from '../../hooks/packageFiles';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { parseNumber } from '../../utils/parseNumber';
import { showInfoToast, showSuccessToast } from '../../utils/toast';

const DEFAULT_VALUES = { file: null, description: '', declaredValueUsd: '' };

/** The form that uploads the invoice of `packageId`, and then returns to the previous screen. */
export function useInvoiceForm(packageId) {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const upload = useUploadInvoice();
  const allowLeave = useLeaveGuard(form.formState.isDirty);

  // Discarding the form must also stop its upload from replacing the current invoice.
  const cancelUpload = useEffectEvent(upload.cancel);
  useEffect(() => () => cancelUpload(), []);

  function rejectFile({ message }) {
    form.resetField('file');
    form.setError('file', { message });
  }

  const submitForm = useFormSubmit(form, upload, {
    toVariables: ({ file, description, declaredValueUsd }) => ({
      packageId,
      file,
      description: description.trim() || null,
      declaredValueUsd: parseNumber(declaredValueUsd).value,
    }),
    onSuccess: () => {
      showSuccessToast('Invoice submitted', 'Our customs team will check it.');
      allowLeave();
      navigation.goBack();
    },
    errorHandlers: {
      unsupported_file_type: rejectFile,
      file_too_large: rejectFile,
      unreachable: ({ message }) => form.setError('root', { message }),
      cancelled: () => showInfoToast('Upload cancelled'),
    },
  });

  return { form, upload, submitForm };
}
