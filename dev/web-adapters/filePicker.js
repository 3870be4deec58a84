import { createFilePicker } from '../../src/platform/createFilePicker';
import { requestCameraPermission } from './permissions';

// Expo's pickers and image manipulator run in a browser, but its FormData needs a File.
export const filePicker = createFilePicker({
  requestCameraPermission,
  async prepareUpload({ uri, name, mimeType }) {
    const blob = await (await fetch(uri)).blob();
    const formPart = new File([blob], name, { type: mimeType });
    return { uri, name, mimeType, sizeBytes: blob.size, formPart };
  },
});
