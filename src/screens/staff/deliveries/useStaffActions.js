import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { formatSlot } from '../../../components/delivery/deliveryFormat';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useDeliveryAction } from '../../../hooks/deliveries';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

/**
 * @param {import('../../../services/schema').DeliveryRequest} delivery
 * @returns {{ startAction: (action: string) => void, isPending: boolean }} `startAction` applies an
 *   action, or opens the form of one that records a name or a reason.
 */
export function useStaffActions(delivery) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const actionMutation = useDeliveryAction(delivery.id);
  const params = { deliveryRequestId: delivery.id };
  const { fullName } = delivery.customer;

  async function applyAction(action, toastTitle) {
    try {
      await actionMutation.mutateAsync({ action });
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      showSuccessToast(toastTitle, fullName);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  async function confirmDispatch() {
    const isConfirmed = await confirm({
      title: 'Is it leaving now?',
      message: `Booked for ${formatSlot(delivery)}. We’ll tell ${fullName} that the driver is on the way. This can’t be undone.`,
      confirmLabel: 'Send it out',
      cancelLabel: 'Not yet',
      icon: 'car-outline',
    });
    if (isConfirmed) await applyAction('dispatch', 'Marked out for delivery');
  }

  const handlers = {
    confirm: () => applyAction('confirm', 'Delivery confirmed'),
    dispatch: confirmDispatch,
    deliver: () => navigation.navigate('CompleteDelivery', params),
    fail: () => navigation.navigate('DeliveryReason', { ...params, action: 'fail' }),
    return: () => applyAction('return', 'Ready for pickup again'),
    cancel: () => navigation.navigate('DeliveryReason', { ...params, action: 'cancel' }),
  };
  return { startAction: (action) => handlers[action](), isPending: actionMutation.isPending };
}
