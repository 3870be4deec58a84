import { File } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { createFilePicker } from './createFilePicker';

export const filePicker = createFilePicker({
  requestCameraPermission: requestCameraPermissionsAsync,
  prepareUpload: async ({ uri, name, mimeType }) => ({
    uri,
    name,
    mimeType,
    sizeBytes: new File(uri).size,
    // Android fails the whole request unless `type` is a full MIME type.
    formPart: { uri, name, type: mimeType },
  }),
});
