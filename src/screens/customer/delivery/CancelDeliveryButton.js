import { Button } from '../../../components/base/Button';
import { Text } from '../../../components/base/Text';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useDeliveryAction } from '../../../hooks/deliveries';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { formatDate } from '../../../utils/formatDate';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

export function CancelDeliveryButton({ delivery }) {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const actionMutation = useDeliveryAction(delivery.id);
  const deadline = formatDate(delivery.cancelDeadline);
  const disabledReason = delivery.allowedActions.includes('cancel')
    ? !isOnline && 'Connect to cancel.'
    : `The last day to cancel was ${deadline}. Message us if your plans have changed.`;

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: 'Cancel this delivery?',
      message: 'Your packages will stay at the branch. You can collect them or book again.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep delivery',
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await actionMutation.mutateAsync({ action: 'cancel' });
      showSuccessToast('Delivery cancelled');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <>
      <Button
        variant="danger"
        title="Cancel delivery"
        loading={actionMutation.isPending}
        disabledReason={disabledReason}
        onPress={confirmCancellation}
      />
      {!disabledReason && (
        <Text variant="caption" color="textMuted" align="center">
          You can cancel until 11:59 PM on {deadline}.
        </Text>
      )}
    </>
  );
}
