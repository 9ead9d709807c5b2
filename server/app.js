import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { createFactsLookup } from './analysis/createFactsLookup.js';
import { ApiError } from './ApiError.js';
import { answerError } from './http/answerError.js';
import { limitEachAddress } from './http/limitEachAddress.js';
import { errorForLog, logResponse } from './http/logging.js';
import { createMealImages, MAX_TOKEN_LENGTH } from './images/createMealImages.js';
import { createAsk } from './model/createAsk.js';
import { createCallBudget } from './model/createCallBudget.js';
import { analyzeRoutes } from './routes/analyzeRoutes.js';
import { planRoutes } from './routes/planRoutes.js';
import { shareRoutes } from './routes/shareRoutes.js';
import { createShareStore } from './shares/createShareStore.js';
import { openDatabase } from './shares/openDatabase.js';

// The phone gives up after 30 s.
const DEADLINE_MS = 28_000;
const UPLOAD_TIMEOUT_MS = 30_000;

// Fastify's own `true` trusts every hop, which lets a caller choose its address.
const isNearestHop = (address, hop) => hop === 0;

/**
 * Builds the API from what it is handed.
 *
 * - `model`: `{ name, ask(question, input, { signal, fault }) }`, resolving to a reply for one of
 *   the questions in questions/. On a second try, `fault` says what was wrong with the first.
 * - `imageModel`, optional: `{ draw(prompt, { signal }) }`, resolving to a Buffer.
 */
export function buildApp({ settings, model, imageModel, logStream, deadlineMs = DEADLINE_MS }) {
  const app = Fastify({
    logger: { stream: logStream, serializers: { err: errorForLog } },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY === true ? isNearestHop : settings.TRUST_PROXY,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_TOKEN_LENGTH },
    frameworkErrors: answerError,
  });

  const budget = createCallBudget(settings.DAILY_MODEL_CALL_LIMIT);
  const ask = createAsk({ model, budget, log: app.log });
  const pipeline = { modelName: model.name, ask, factsFor: createFactsLookup(ask) };
  const secret = settings.IMAGE_URL_SECRET;
  const images = imageModel && createMealImages({ imageModel, budget, secret });
  const database = openDatabase(settings.DATABASE_URL, app.log);

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('notFound');
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onResponse', logResponse);
  app.addHook('onClose', () => database.close());
  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  });
  app.register(rateLimit, { global: false });

  app.get('/health', async () => ({ status: 'ok' }));

  // Counted apart, so that a day of analyses never stops anyone from revoking a share.
  app.register(async (paid) => {
    limitEachAddress(paid, settings);
    paid.register(analyzeRoutes, { pipeline, deadlineMs });
    paid.register(planRoutes, { pipeline, images, deadlineMs });
  });
  app.register(async (sharing) => {
    limitEachAddress(sharing, settings);
    sharing.register(shareRoutes, { shares: createShareStore(database) });
  });

  return app;
}
