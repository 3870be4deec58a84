import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/base/Button';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useDeleteManifest } from '../../../hooks/manifests';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

/** @param {{ manifest: import('../../../services/schema').Manifest }} props An empty manifest. */
export function DeleteManifestButton({ manifest }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const deletion = useDeleteManifest();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this manifest?',
      message: `${manifest.reference} has no packages, so no customer is affected.`,
      confirmLabel: 'Delete manifest',
      destructive: true,
    });
    if (!isConfirmed) return;

    // A live update can unmount the button before the response, which would drop `mutate` callbacks.
    await deletion.mutateAsync(manifest.id).then(
      () => {
        showSuccessToast('Manifest deleted');
        if (navigation.isFocused()) navigation.goBack();
      },
      (error) => showErrorToast(getErrorMessage(error)),
    );
  }

  return (
    <Button
      variant="danger"
      title="Delete"
      loading={deletion.isPending}
      disabled={!isOnline}
      onPress={confirmDeletion}
    />
  );
}
