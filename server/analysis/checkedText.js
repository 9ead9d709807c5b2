import { MAX_TEXT_LENGTH } from '@bilberry/domain/limits.js';
import { ApiError } from '../ApiError.js';
import { cleanText } from './cleanText.js';
import { isLink } from './isLink.js';

// Cleaning spells out signs such as ½, but a few ligatures grow eighteenfold.
const MAX_CLEANED_LENGTH = 2 * MAX_TEXT_LENGTH;

/** Typed text, cleaned for the model. Throws if it is not worth a model call. */
export function checkedText(typed) {
  if (typed.length > MAX_TEXT_LENGTH) throw new ApiError('textTooLong');
  const text = cleanText(typed);
  if (text.length > MAX_CLEANED_LENGTH) throw new ApiError('textTooLong');
  if (text === '') throw new ApiError('emptyText');
  if (text.split(/\s/).every(isLink)) throw new ApiError('linkOnly');
  return text;
}
