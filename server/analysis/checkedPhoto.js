import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE } from '@bilberry/domain/limits.js';
import { ApiError } from '../ApiError.js';
import { imageHeader } from '../images/imageHeader.js';

/** A photo as clean base64. Throws unless it is a JPEG within the limits. */
export function checkedPhoto(base64) {
  const bytes = Buffer.from(base64, 'base64');
  if (bytes.length > MAX_IMAGE_BYTES) throw new ApiError('tooLarge');
  const header = imageHeader(bytes);
  if (header?.type !== 'image/jpeg' || Math.max(header.width, header.height) > MAX_IMAGE_EDGE) {
    throw new ApiError('invalidImage');
  }
  return bytes.toString('base64');
}
