import { ImageManipulator } from 'expo-image-manipulator';
import { encodeJpeg } from './encodeJpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Mocks a source image. The URI of each saved file states its size and format. */
function mockSourceImage(width, height) {
  let scale = 1;
  const context = {
    release: jest.fn(),
    resize(size) {
      scale = size.width ? size.width / width : size.height / height;
      return context;
    },
    renderAsync: jest.fn(async () => buildImage(width * scale, height * scale)),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

function buildImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `${width}x${height}.${format}` });
  return { width, height, saveAsync, release: jest.fn() };
}

test.each([
  [4800, 3600, '2400x1800.jpeg'],
  [3600, 4800, '1800x2400.jpeg'],
  [800, 600, '800x600.jpeg'],
])('saves a %i by %i image as %s', async (width, height, expected) => {
  mockSourceImage(width, height);

  expect(await encodeJpeg('file:///photo.heic')).toBe(expected);
});

test('releases native memory when decoding fails', async () => {
  const context = mockSourceImage(800, 600);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(encodeJpeg('file:///photo.heic')).rejects.toThrow('Could not load the image');

  expect(context.release).toHaveBeenCalledTimes(1);
});
