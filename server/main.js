import { buildApp } from './app.js';
import { configuredModels } from './model/configuredModels.js';
import { readSettings } from './readSettings.js';
import { serve } from './serve.js';

try {
  const settings = readSettings(process.env, {
    required: ['DATABASE_URL', 'MODEL_URL', 'MODEL_NAME'],
  });
  await serve(buildApp({ settings, ...configuredModels(settings) }), settings);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
