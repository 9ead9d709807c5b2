import { createApi } from '../services/api.js';
import { phoneServices } from '../services/phoneServices.js';
import { createFakeBilling } from './fakeBilling.js';
import { createFakeHealth } from './fakeHealth.js';

/** The phone's real services, with the dev API on `host` and stand-ins for billing and health. */
export function devServices(host) {
  return {
    ...phoneServices,
    api: createApi(`http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}`),
    billing: createFakeBilling(),
    health: createFakeHealth(),
    providerName: 'Bilberry Dev',
  };
}
