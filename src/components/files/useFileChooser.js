import { useState } from 'react';
import { showErrorToast } from '../../utils/toast';
import { ActionSheet } from '../overlay/ActionSheet';
import { useFileSources } from './useFileSources';

/**
 * Picks a file from the camera, the gallery or the PDF picker. An empty, oversized or unreadable
 * file is refused with a toast.
 * @param {object} options
 * @param {string} options.title The title of the sheet.
 * @param {(file: import('../../platform/types').PickedFile) => void} options.onChoose
 * @param {boolean} [options.photoOnly] Leaves out the PDF source.
 * @returns {{ chooseFile: () => void, takePhoto: () => void, isPicking: boolean, chooserSheet: React.ReactNode }}
 *   Render `chooserSheet` once. `chooseFile` opens it. `takePhoto` opens the camera, and the sheet
 *   only when the camera permission is denied. `isPicking` stays true until a photo is encoded.
 */
export function useFileChooser({ title, onChoose, photoOnly }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const chooseFile = () => setIsSheetVisible(true);
  const { sources, cameraNotice, isPicking, takePhoto } = useFileSources({
    onChoose,
    onError: showErrorToast,
    onCameraDenied: chooseFile,
    photoOnly,
  });

  const chooserSheet = (
    <ActionSheet
      visible={isSheetVisible}
      title={cameraNotice?.title ?? title}
      subtitle={cameraNotice?.message ?? 'Up to 10 MB'}
      actions={sources}
      onClose={() => setIsSheetVisible(false)}
    />
  );
  return { chooseFile, takePhoto, isPicking, chooserSheet };
}
