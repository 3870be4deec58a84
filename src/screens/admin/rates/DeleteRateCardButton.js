import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/base/Button';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useDeleteRateCard } from '../../../hooks/rates';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { formatDateWithYear } from '../../../utils/formatDate';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

/** Deletes a scheduled card and leaves its `form`. */
export function DeleteRateCardButton({ card, form }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deleteMutation = useDeleteRateCard();

  function handleDeleted() {
    showSuccessToast('Scheduled rates deleted');
    navigation.goBack();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete these rates?',
      message: `Prices won’t change on ${formatDateWithYear(card.effectiveFrom)}.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep rates',
      icon: 'trash-outline',
      destructive: true,
    });
    if (!isConfirmed) return;
    // Otherwise leaving would ask about edits to a card that is gone.
    form.reset();
    deleteMutation.mutate(card.id, {
      onSuccess: handleDeleted,
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      title="Delete scheduled rates"
      loading={deleteMutation.isPending}
      disabledReason={!isOnline && 'Connect to delete these rates.'}
      onPress={confirmDeletion}
    />
  );
}
