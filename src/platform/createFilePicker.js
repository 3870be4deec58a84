import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { encodeJpeg } from './encodeJpeg';
import { assertGranted, PlatformError } from './PlatformError';

const PHOTO_OPTIONS = { mediaTypes: ['images'] };
const PDF_TYPE = 'application/pdf';
const CAMERA_DENIED_MESSAGE = 'Swallowtail doesn’t have access to your camera.';
const UNREADABLE_IMAGE_MESSAGE = 'We couldn’t read that picture. Choose another one.';

/**
 * @param {object} device
 * @param {() => Promise<{ status: string, canAskAgain: boolean }>} device.requestCameraPermission
 * @param {(file: { uri: string, name: string, mimeType: string }) =>
 *   Promise<import('./types').PickedFile>} device.prepareUpload Adds `sizeBytes` and `formPart`.
 * @returns {import('./types').FilePicker}
 */
export function createFilePicker({ requestCameraPermission, prepareUpload }) {
  async function preparePhoto({ canceled, assets }) {
    if (canceled) return null;
    const [{ uri, fileName }] = assets;
    const jpegUri = await encodeJpeg(uri).catch((cause) => {
      throw new PlatformError('unreadable_image', UNREADABLE_IMAGE_MESSAGE, { cause });
    });
    const baseName = fileName?.replace(/\.[^.]*$/, '') || 'photo';
    return prepareUpload({ uri: jpegUri, name: `${baseName}.jpg`, mimeType: 'image/jpeg' });
  }

  return {
    async takePhoto() {
      assertGranted(await requestCameraPermission(), CAMERA_DENIED_MESSAGE);
      return preparePhoto(await launchCameraAsync(PHOTO_OPTIONS));
    },

    // The system's photo picker needs no permission.
    async pickPhoto() {
      return preparePhoto(await launchImageLibraryAsync(PHOTO_OPTIONS));
    },

    async pickPdf() {
      const { canceled, assets } = await getDocumentAsync({ type: PDF_TYPE });
      if (canceled) return null;
      return prepareUpload({ uri: assets[0].uri, name: assets[0].name, mimeType: PDF_TYPE });
    },
  };
}
