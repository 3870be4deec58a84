import { Button } from '../../../components/base/Button';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useDeleteAddress } from '../../../hooks/addresses';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast } from '../../../utils/toast';

export function DeleteAddressButton({ address, onDeleted }) {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteAddress();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${address.label}?`,
      message: 'Deliveries that you’ve already booked will still go to this address.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep address',
      icon: 'trash-outline',
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(address.id, {
      onSuccess: onDeleted,
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      title="Delete address"
      loading={deleteMutation.isPending}
      disabledReason={!isOnline && 'Connect to delete this address.'}
      onPress={confirmDeletion}
    />
  );
}
