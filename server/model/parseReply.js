import { ApiError } from '../ApiError.js';

export function parseReply(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('unreadableReply', { detail: 'The reply was not JSON.' });
  }
}
