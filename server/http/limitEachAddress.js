import { ApiError } from '../ApiError.js';

const ADDRESSES_REMEMBERED = 50_000;

/** Limits each address, by the minute and by the day, over all the routes of `scope` together. */
export function limitEachAddress(scope, settings) {
  const limits = [
    { code: 'rateLimited', max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' },
    { code: 'dailyLimit', max: settings.RATE_LIMIT_PER_DAY, timeWindow: '1 day' },
  ];

  for (const { code, max, timeWindow } of limits) {
    const count = scope.createRateLimit({ max, timeWindow, cache: ADDRESSES_REMEMBERED });
    scope.addHook('onRequest', async (request, reply) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (!isExceeded) return;
      reply.header('retry-after', ttlInSeconds);
      throw new ApiError(code);
    });
  }
}
