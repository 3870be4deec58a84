import { HeaderButton } from '../../../../components/layout/HeaderButton';
import { useSetPackagePinned } from '../../../../hooks/packages';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../../services/apiError';
import { showErrorToast, showInfoToast, showSuccessToast } from '../../../../utils/toast';

export function PinButton({ parcel }) {
  const isOnline = useIsOnline();
  const mutation = useSetPackagePinned();
  const isPinned = mutation.isPending ? mutation.variables.isPinned : parcel.pinnedOrder !== null;

  function togglePin() {
    if (mutation.isPending) return;
    mutation.mutate(
      { packageId: parcel.id, isPinned: !isPinned },
      {
        onSuccess: () => showSuccessToast(isPinned ? 'Unpinned' : 'Pinned to the top of your list'),
        onError: (error) => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  return (
    <HeaderButton
      icon={isPinned ? 'bookmark' : 'bookmark-outline'}
      label={isPinned ? 'Unpin package' : 'Pin package'}
      onPress={isOnline ? togglePin : () => showInfoToast('Connect to change your pins')}
    />
  );
}
