import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PX = 2400;
const JPEG_QUALITY = 0.8;

/**
 * Re-encodes an image as JPEG, which converts HEIC and drops the GPS metadata.
 * @param {string} uri
 * @returns {Promise<string>} The URI of a new file in the cache directory.
 */
export async function encodeJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // The decoded image gives the size, because the picker may report a width and height of 0.
    image = await context.renderAsync();
    const longEdge = image.width >= image.height ? 'width' : 'height';
    if (image[longEdge] > MAX_EDGE_PX) {
      const resizedImage = await context.resize({ [longEdge]: MAX_EDGE_PX }).renderAsync();
      image.release();
      image = resizedImage;
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    image?.release();
    context.release();
  }
}
