import { useState } from 'react';
import { Button } from '../../../components/base/Button';
import { ActionSheet } from '../../../components/overlay/ActionSheet';
import { useSaveFile, useShareFile } from '../../../hooks/files';
import { useExportManifest } from '../../../hooks/manifests';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** @param {{ manifest: import('../../../services/schema').Manifest }} props */
export function ExportManifestButton({ manifest }) {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exportMutation = useExportManifest();
  const shareMutation = useShareFile();
  const saveMutation = useSaveFile();

  function exportManifest(fileMutation) {
    exportMutation.mutate(manifest, { onSuccess: (localFile) => fileMutation.mutate(localFile) });
  }

  return (
    <>
      <Button
        compact
        variant="soft"
        icon="download-outline"
        title="Export for the broker"
        loading={exportMutation.isPending}
        disabledReason={!isOnline && 'Connect to export this manifest.'}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        visible={isSheetOpen}
        title="Export as a spreadsheet"
        subtitle="An Excel file (.xlsx) with a row for each package."
        actions={[
          {
            title: 'Share',
            subtitle: 'By e-mail or another app',
            icon: 'share-outline',
            tone: 'success',
            onPress: () => exportManifest(shareMutation),
          },
          {
            title: 'Download',
            subtitle: 'Keep a copy on this phone',
            icon: 'download-outline',
            tone: 'info',
            onPress: () => exportManifest(saveMutation),
          },
        ]}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
