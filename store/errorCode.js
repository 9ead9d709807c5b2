import { ApiError } from '../services/ApiError.js';

/** The code under which an error is explained to the user. */
export function errorCode(error) {
  if (error instanceof ApiError) return error.code;
  console.error(error);
  return 'unexpected';
}
