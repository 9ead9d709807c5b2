export const NO_DATABASE_URL = 'postgres:///none?host=/no/such/socket';

/** Settings for a server that uses this fake provider, has no database, and limits nobody. */
export function serverEnv(provider) {
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: NO_DATABASE_URL,
    MODEL_URL: provider.url,
    MODEL_NAME: 'fake-model',
    MODEL_KEY: 'fake-key',
    IMAGE_MODEL_URL: provider.url,
    IMAGE_MODEL_NAME: 'fake-image-model',
    IMAGE_URL_SECRET: 'a secret that only the tests ever use',
    RATE_LIMIT_PER_MINUTE: '100000000',
    RATE_LIMIT_PER_DAY: '100000000',
    DAILY_MODEL_CALL_LIMIT: '100000000',
  };
}
