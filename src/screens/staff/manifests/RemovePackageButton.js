import { IconButton } from '../../../components/base/IconButton';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useRemoveManifestPackage } from '../../../hooks/manifests';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

/** @param {{ parcel: import('../../../services/schema').Package }} props A package on a manifest. */
export function RemovePackageButton({ parcel }) {
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const removal = useRemoveManifestPackage(parcel.manifestId);

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Remove from this manifest?',
      message: `${parcel.trackingNumber} stays at the warehouse and can join another manifest.`,
      confirmLabel: 'Remove package',
      destructive: true,
    });
    if (!isConfirmed) return;

    removal.mutate(parcel.id, {
      onSuccess: () => showSuccessToast('Package removed'),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <IconButton
      icon="remove-circle-outline"
      color="danger"
      label={`Remove ${parcel.trackingNumber}`}
      disabled={!isOnline || removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
