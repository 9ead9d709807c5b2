import { JPG } from 'image-size/types/jpg';
import { PNG } from 'image-size/types/png';
import { WEBP } from 'image-size/types/webp';

// Only these readers ever see an upload.
const READERS = { 'image/jpeg': JPG, 'image/png': PNG, 'image/webp': WEBP };
const HEADER_BYTES = 256 * 1024;

/** The `{ type, width, height }` of a JPEG, PNG or WebP, or null for any other bytes. */
export function imageHeader(file) {
  const bytes = file.subarray(0, HEADER_BYTES);
  try {
    const type = Object.keys(READERS).find((candidate) => READERS[candidate].validate(bytes));
    return type ? { ...READERS[type].calculate(bytes), type } : null;
  } catch {
    return null;
  }
}
