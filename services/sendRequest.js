import { ERROR_STATUS } from '@bilberry/domain/errorCodes.js';
import { ApiError } from './ApiError.js';

const TIMEOUT_MS = 30_000;

// For an error page that came from a proxy and so has none of our codes.
const CODE_FOR_STATUS = { 404: 'notFound', 410: 'shareGone', 413: 'tooLarge', 504: 'timeout' };

function errorCodeOf(status, reply) {
  if (Object.hasOwn(ERROR_STATUS, reply?.code)) return reply.code;
  return CODE_FOR_STATUS[status] ?? 'busy';
}

async function exchange(url, options, signal) {
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();

  try {
    const response = await fetch(url, { ...options, signal: request.signal });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } catch {
    if (signal?.aborted) throw new ApiError('cancelled');
    throw new ApiError(request.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

function jsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Resolves to the reply as `schema` reads it. Every failure rejects with an ApiError. */
export async function sendRequest(url, { method, body, token, schema, signal }) {
  const headers = {
    ...(body && { 'Content-Type': 'application/json' }),
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  const { ok, status, text } = await exchange(
    url,
    { method, headers, body: JSON.stringify(body) },
    signal,
  );

  const reply = jsonOrNull(text);
  if (!ok) throw new ApiError(errorCodeOf(status, reply));

  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new ApiError('unreadableReply');
  return parsed.data;
}
