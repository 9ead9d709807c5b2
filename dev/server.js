import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { buildApp } from '@bilberry/server/app.js';
import { configuredModels } from '@bilberry/server/model/configuredModels.js';
import { readSettings } from '@bilberry/server/readSettings.js';
import { serve } from '@bilberry/server/serve.js';
import cors from '@fastify/cors';
import { ensureLocalDatabase, localDatabaseUrl } from './localDatabase.js';
import { standInImageModel } from './standIn/standInImageModel.js';
import { standInModel } from './standIn/standInModel.js';

const ENV_FILE = new URL('../.env', import.meta.url);
const DATABASE_NAME = 'bilberry_dev';

// The stand-ins cost nothing, so an evaluation may ask them as fast as it likes.
const STAND_IN_LIMITS = {
  RATE_LIMIT_PER_MINUTE: '1000000',
  RATE_LIMIT_PER_DAY: '1000000',
  DAILY_MODEL_CALL_LIMIT: '100000000',
};

if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
const env = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));

const settings = readSettings({
  DATABASE_URL: localDatabaseUrl(DATABASE_NAME),
  IMAGE_URL_SECRET: randomBytes(32).toString('hex'),
  ...(env.MODEL_URL || env.IMAGE_MODEL_URL ? {} : STAND_IN_LIMITS),
  ...env,
});

if (!env.DATABASE_URL) {
  await ensureLocalDatabase(DATABASE_NAME).catch((error) => {
    console.warn(`Could not create the database ${DATABASE_NAME}: ${error.message || error.code}`);
    console.warn('Shares need it. Start PostgreSQL or set DATABASE_URL, then start again.');
  });
}

const { model = standInModel, imageModel = standInImageModel } = configuredModels(settings);
const app = buildApp({ settings, model, imageModel });
// The browser preview is served from another port.
app.register(cors, { methods: ['GET', 'POST', 'DELETE'] });

await serve(app, settings);
app.log.info(`The model that answers is: ${model.name}`);
