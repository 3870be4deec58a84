import { useForm, useWatch } from 'react-hook-form';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { PACKAGE_STATUSES } from '../../../constants/packageStatus';
import { useChangeStatuses, useStatusOptions } from '../../../hooks/batches';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatCount } from '../../../utils/format';

/**
 * The state of BatchForm, which documents the options.
 * `selectedOption` is undefined until the form's status is one that the server offers.
 */
export function useBatchForm({ selection, initialStatus = '', onFinished }) {
  const confirm = useConfirm();
  const optionsQuery = useStatusOptions(selection);
  const { packageCount, options } = optionsQuery.data ?? {};
  const form = useForm({
    defaultValues: { status: initialStatus, recipientName: '', note: '', location: '' },
  });
  const status = useWatch({ control: form.control, name: 'status' });
  const selectedOption = options?.find((option) => option.status === status);
  const batchMutation = useChangeStatuses();

  useLeaveGuard(Object.keys(form.formState.dirtyFields).some((name) => name !== 'status'));

  const submitForm = useFormSubmit(form, batchMutation, {
    toVariables: (values) => ({ ...selection, ...values }),
    onSuccess: (result) => onFinished({ ...result, status, packageCount }),
  });

  function confirmBatch() {
    return confirm({
      title: `Change ${formatCount(selectedOption.eligibleCount, 'package')} to “${PACKAGE_STATUSES[status].label}”?`,
      message: 'Each customer is notified straight away.',
      confirmLabel: 'Update and notify',
      icon: 'notifications-outline',
    });
  }

  async function submitBatch() {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return;
    if (selectedOption.eligibleCount <= 1 || (await confirmBatch())) await submitForm();
  }

  return { form, optionsQuery, selectedOption, isPending: batchMutation.isPending, submitBatch };
}
