import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/base/Button';
import { useConfirm } from '../../../../components/overlay/ConfirmProvider';
import { useDeletePreAlert } from '../../../../hooks/preAlerts';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../../../utils/toast';

export function DeletePreAlertButton({ parcel }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const deletion = useDeletePreAlert();

  function handleDeleted() {
    showSuccessToast('Pre-alert deleted');
    navigation.goBack();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this pre-alert?',
      message:
        'Its invoice, tags and note go with it. If the package arrives, we’ll still receive it for you.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!isConfirmed) return;
    // A live update can unmount this button before the response, which drops `mutate`'s callbacks.
    await deletion
      .mutateAsync(parcel.id)
      .then(handleDeleted, (error) => showErrorToast(getErrorMessage(error)));
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      title="Delete pre-alert"
      loading={deletion.isPending}
      disabledReason={!isOnline && 'Connect to delete this pre-alert.'}
      onPress={confirmDeletion}
    />
  );
}
