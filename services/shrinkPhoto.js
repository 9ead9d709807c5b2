import { MAX_IMAGE_EDGE } from '@bilberry/domain/limits.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Resolves to the temporary uri of a JPEG that is small enough to send. It is encoded from the
 * pixels alone, so the place and the other metadata of the original stay behind.
 */
export async function shrinkPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  if (original[longEdge] > MAX_IMAGE_EDGE) context.resize({ [longEdge]: MAX_IMAGE_EDGE });

  const shrunk = await context.renderAsync();
  const jpeg = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A camera's bitmap takes tens of megabytes: don't wait for the garbage collector.
  [context, original, shrunk].forEach((nativeObject) => nativeObject.release());
  return jpeg.uri;
}
