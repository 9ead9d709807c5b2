import { codedError } from '../codedError.js';

/** What a health store's `write` and `remove` reject with once permission has been withdrawn. */
export function accessDenied() {
  return codedError('denied', 'Bilberry has no permission to write to the health store.');
}
