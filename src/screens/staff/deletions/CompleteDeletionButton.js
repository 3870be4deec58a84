import { Button } from '../../../components/base/Button';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useCompleteDeletion } from '../../../hooks/deletionRequests';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

/** @param {{ request: import('../../../services/schema').DeletionRequest }} props */
export function CompleteDeletionButton({ request: { userId, fullName, accountNumber } }) {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const mutation = useCompleteDeletion();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Erase ${fullName}’s data?`,
      message: `This erases the details, addresses, messages, files and tracking numbers of ${accountNumber}. It can’t be undone.`,
      confirmLabel: 'Erase permanently',
      icon: 'trash-outline',
      destructive: true,
    });
    if (!isConfirmed) return;
    // A live update can unmount the card before the response, which would drop `mutate` callbacks.
    await mutation.mutateAsync(userId).then(
      () => showSuccessToast('Data erased', `Account number ${accountNumber} is retired.`),
      (error) => showErrorToast(getErrorMessage(error)),
    );
  }

  return (
    <Button
      compact
      variant="danger"
      icon="trash-outline"
      title="Complete deletion"
      loading={mutation.isPending}
      disabledReason={!isOnline && 'Connect to complete this deletion.'}
      onPress={confirmDeletion}
    />
  );
}
