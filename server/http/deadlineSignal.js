import { setMaxListeners } from 'node:events';
import { ApiError } from '../ApiError.js';

/** Stops a request's model calls at the deadline, when the phone hangs up, or once it is answered. */
export function deadlineSignal(reply, deadlineMs) {
  const controller = new AbortController();
  const stop = () => controller.abort(new ApiError('timeout'));
  const timer = setTimeout(stop, deadlineMs);
  reply.raw.once('close', () => {
    clearTimeout(timer);
    stop();
  });
  // Each food of a recipe listens.
  setMaxListeners(Infinity, controller.signal);
  return controller.signal;
}
