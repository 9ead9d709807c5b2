import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { ApiError } from '../ApiError.js';

const RETRIES = 2;
const FIRST_BACKOFF_MS = 200;
const LONGEST_WAIT_MS = 10_000;

class ProviderFailure extends ApiError {
  constructor(detail, { passing, waitMs = 0 }) {
    super('busy', { detail });
    this.worthRetry = passing && waitMs <= LONGEST_WAIT_MS;
    this.waitMs = waitMs;
  }
}

/** Retry-After holds either seconds or a date. */
function requestedWaitMs(headers) {
  const value = headers.get('retry-after');
  return Math.max(0, Number(value) * 1000 || Date.parse(value) - Date.now() || 0);
}

/** An error's body may quote the request, so it goes neither to the phone nor to the log. */
function failureOf({ status, headers }, body) {
  const answered = `The model provider answered ${status}.`;
  if (status === 429 && body.includes('insufficient_quota')) {
    return new ProviderFailure(`${answered} The account has no credit left.`, { passing: false });
  }
  if (status === 408 || status === 429 || status >= 500) {
    return new ProviderFailure(answered, { passing: true, waitMs: requestedWaitMs(headers) });
  }
  const hint = "Check the model's URL, NAME, KEY and OPTIONS settings.";
  return new ProviderFailure(`${answered} ${hint}`, { passing: false });
}

function throwUnreachable(error) {
  const detail = `The model provider could not be reached (${error.cause?.code ?? error.name}).`;
  throw new ProviderFailure(detail, { passing: true });
}

async function send(endpoint, request) {
  const response = await fetch(endpoint, request).catch(throwUnreachable);
  const body = await response.text().catch(throwUnreachable);
  if (!response.ok) throw failureOf(response, body);
  return body;
}

/** Posts JSON to an OpenAI-compatible provider, retrying passing failures. Resolves to the text. */
export async function postToProvider({ url, key }, path, body, signal) {
  const endpoint = new URL(url);
  endpoint.pathname = endpoint.pathname.replace(/\/*$/, path);
  const request = {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...(key && { authorization: `Bearer ${key}` }) },
    body: JSON.stringify(body),
    redirect: 'manual',
    signal,
  };

  try {
    return await pRetry(() => send(endpoint, request), {
      retries: RETRIES,
      minTimeout: FIRST_BACKOFF_MS,
      randomize: true,
      signal,
      async shouldRetry({ error }) {
        if (error.worthRetry) await sleep(error.waitMs, undefined, { signal });
        return error.worthRetry;
      },
    });
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  }
}
