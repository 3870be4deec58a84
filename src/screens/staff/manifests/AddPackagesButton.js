import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/base/Button';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { getRouteLabel } from '../../../constants/services';
import { useAddManifestPackages } from '../../../hooks/manifests';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { formatCount } from '../../../utils/format';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';

/**
 * Offers the three ways to add packages: by scan, by selection, or all that are waiting.
 * @param {{ manifest: import('../../../services/schema').Manifest }} props Other props go to the Button.
 */
export function AddPackagesButton({ manifest, ...buttonProps }) {
  const { id: manifestId, reference, waitingPackageCount } = manifest;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addition = useAddManifestPackages(manifestId);
  const waitingText = formatCount(waitingPackageCount, 'package');

  async function addWaitingPackages() {
    const isConfirmed = await confirm({
      title: `Add ${waitingText}?`,
      message: `Everything waiting for ${getRouteLabel(manifest)} joins ${reference}.`,
      confirmLabel: 'Add all',
      icon: 'layers-outline',
    });
    if (!isConfirmed) return;

    addition.mutate(
      { allWaiting: true },
      {
        onSuccess: ({ updatedIds }) =>
          showSuccessToast(`${formatCount(updatedIds.length, 'package')} added`),
        onError: (error) => showErrorToast(getErrorMessage(error)),
      },
    );
  }

  const actions = [
    {
      title: 'Scan boxes',
      subtitle: 'With the camera or a scanner, or by typing',
      icon: 'barcode-outline',
      tone: 'success',
      onPress: () => navigation.navigate('ManifestScan', { manifestId }),
    },
    {
      title: 'Choose from a list',
      subtitle: 'Tick the packages that are going',
      icon: 'checkbox-outline',
      tone: 'info',
      onPress: () => navigation.navigate('ManifestSelection', { manifestId }),
    },
    waitingPackageCount > 0 && {
      title: 'Add all waiting',
      subtitle: `${waitingText} for ${getRouteLabel(manifest)}`,
      icon: 'layers-outline',
      tone: 'violet',
      onPress: addWaitingPackages,
    },
  ].filter(Boolean);

  return (
    <>
      <Button
        title="Add packages"
        loading={addition.isPending}
        disabledReason={!isOnline && 'Connect to make changes.'}
        {...buttonProps}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        visible={isSheetOpen}
        title="Add packages"
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
