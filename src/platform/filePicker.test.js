import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { encodeJpeg } from './encodeJpeg';
import { filePicker } from './filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('./encodeJpeg');

const jpegUri = writeCacheFile('encoded.jpg', 300);

function writeCacheFile(name, sizeBytes) {
  const file = new File(Paths.cache, name);
  file.write(new Uint8Array(sizeBytes));
  return file.uri;
}

function mockSelection(launchPicker, asset) {
  launchPicker.mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted' });
  encodeJpeg.mockResolvedValue(jpegUri);
});

test('re-encodes a photo that is named as a JPEG, because its bytes may be HEIC', async () => {
  const asset = { uri: 'file:///invoice.jpg', fileName: 'invoice.jpg', fileSize: 9000 };
  mockSelection(launchImageLibraryAsync, { ...asset, mimeType: 'image/jpeg' });

  const file = await filePicker.pickPhoto();

  expect(encodeJpeg).toHaveBeenCalledWith('file:///invoice.jpg');
  expect(file).toMatchObject({ uri: jpegUri, sizeBytes: 300 });
});

test('the form part of a photo has a full MIME type and a matching name', async () => {
  mockSelection(launchImageLibraryAsync, { uri: 'file:///1', fileName: 'IMG.HEIC', type: 'image' });

  const { formPart } = await filePicker.pickPhoto();

  expect(formPart).toEqual({ uri: jpegUri, name: 'IMG.jpg', type: 'image/jpeg' });
});

test('names a camera photo that has no file name', async () => {
  mockSelection(launchCameraAsync, { uri: 'file:///1', fileName: null });

  expect(await filePicker.takePhoto()).toMatchObject({ name: 'photo.jpg' });
});

test('returns a PDF unchanged, with its size on disk', async () => {
  const uri = writeCacheFile('copy.pdf', 2048);
  mockSelection(getDocumentAsync, { uri, name: 'Order.pdf' });

  expect(await filePicker.pickPdf()).toEqual({
    uri,
    name: 'Order.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    formPart: { uri, name: 'Order.pdf', type: 'application/pdf' },
  });
});

test.each([
  ['takePhoto', launchCameraAsync],
  ['pickPhoto', launchImageLibraryAsync],
  ['pickPdf', getDocumentAsync],
])('%s returns null when the user cancels', async (method, launchPicker) => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker[method]()).toBeNull();
});

test.each([true, false])('a denied camera rejects with canAskAgain %p', async (canAskAgain) => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });

  await expect(filePicker.takePhoto()).rejects.toMatchObject({
    code: 'permission_denied',
    canAskAgain,
  });
});

test('an image that cannot be decoded rejects with a message for the user', async () => {
  mockSelection(launchImageLibraryAsync, { uri: 'file:///damaged.jpg' });
  encodeJpeg.mockRejectedValue(new Error('Could not load the image'));

  await expect(filePicker.pickPhoto()).rejects.toMatchObject({
    code: 'unreadable_image',
    message: 'We couldn’t read that picture. Choose another one.',
  });
});
