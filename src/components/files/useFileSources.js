import { useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { getFileError } from '../../services/upload';

const PICKER_FAILED_MESSAGE = 'We couldn’t open that file. Choose another one.';

const CAMERA = { title: 'Take a photo', icon: 'camera-outline', tone: 'success' };
const GALLERY = { title: 'Choose from gallery', icon: 'images-outline', tone: 'info' };
const PDF = { title: 'Choose a PDF', icon: 'document-text-outline', tone: 'violet' };
const SETTINGS = {
  title: 'Open settings',
  subtitle: 'Turn on camera access',
  icon: 'settings-outline',
  tone: 'neutral',
};

/**
 * The ways to pick a file, as props for ListRows.
 * @param {object} options
 * @param {(file: import('../../platform/types').PickedFile) => void} options.onChoose
 *   Receives only a file that passes the size checks.
 * @param {(message: string) => void} options.onError Receives text for the user.
 * @param {() => void} [options.onCameraDenied]
 * @param {boolean} [options.photoOnly] Leaves out the PDF source.
 * @returns {{
 *   sources: import('../overlay/ActionSheet').Action[],
 *   cameraNotice: { title: string, message: string } | null,
 *   isPicking: boolean,
 *   takePhoto: () => Promise<void>,
 * }} `cameraNotice` is set while the last attempt ended in a denied camera permission.
 */
export function useFileSources({ onChoose, onError, onCameraDenied, photoOnly = false }) {
  const { filePicker, openSettings } = usePlatform();
  const [cameraDenial, setCameraDenial] = useState(null);
  const [isPicking, setIsPicking] = useState(false);

  function handleFile(file) {
    setCameraDenial(null);
    if (!file) return;
    const fileError = getFileError(file);
    if (fileError) onError(fileError);
    else onChoose(file);
  }

  function handleFailure(error) {
    if (error.code === 'permission_denied') {
      setCameraDenial(error);
      onCameraDenied?.();
    } else {
      onError(error.code === 'unreadable_image' ? error.message : PICKER_FAILED_MESSAGE);
    }
  }

  async function pickFile(openPicker) {
    setIsPicking(true);
    await openPicker().then(handleFile, handleFailure);
    setIsPicking(false);
  }

  function openCameraSettings() {
    setCameraDenial(null);
    openSettings();
  }

  const takePhoto = () => pickFile(filePicker.takePhoto);
  const isCameraBlocked = cameraDenial?.canAskAgain === false;
  const sources = [
    !isCameraBlocked && { ...CAMERA, onPress: takePhoto },
    { ...GALLERY, onPress: () => pickFile(filePicker.pickPhoto) },
    !photoOnly && { ...PDF, onPress: () => pickFile(filePicker.pickPdf) },
    isCameraBlocked && { ...SETTINGS, onPress: openCameraSettings },
  ].filter(Boolean);
  const cameraNotice = cameraDenial && {
    title: 'Camera access is off',
    message: `You can choose a photo from your gallery${photoOnly ? '' : ' or a PDF'} instead.`,
  };

  return { sources, cameraNotice, isPicking, takePhoto };
}
