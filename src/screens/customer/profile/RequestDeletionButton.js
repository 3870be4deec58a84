import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/base/Button';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useRequestDeletion } from '../../../hooks/account';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast } from '../../../utils/toast';

export function RequestDeletionButton() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const requestDeletion = useRequestDeletion();

  function handleError(error) {
    if (error.code === 'deletion_blocked') {
      navigation.navigate('DeletionBlocked', { parcels: error.details.packages });
    } else {
      showErrorToast(getErrorMessage(error));
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: 'You’ll be signed out now. Once we erase your data, it can’t be restored.',
      confirmLabel: 'Delete my account',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (isConfirmed) requestDeletion.mutate(undefined, { onError: handleError });
  }

  return (
    <Button
      variant="danger"
      title="Request deletion"
      loading={requestDeletion.isPending}
      disabledReason={!isOnline && 'Connect to request deletion.'}
      onPress={confirmDeletion}
    />
  );
}
