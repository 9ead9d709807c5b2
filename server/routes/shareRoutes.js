import { MAX_SHARE_BYTES } from '@bilberry/domain/limits.js';
import { shareCodeSchema, shareSchema } from '@bilberry/domain/shares.js';
import { ApiError } from '../ApiError.js';

const ERASE_EVERY_MS = 10 * 60 * 1000;

function codeOf({ params }) {
  if (!shareCodeSchema.safeParse(params.code).success) throw new ApiError('notFound');
  return params.code;
}

function bearerTokenOf({ headers }) {
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('forbidden');
  return token;
}

export async function shareRoutes(app, { shares }) {
  const eraseExpired = () => shares.eraseExpired().catch((error) => app.log.warn(error.detail));
  const timer = setInterval(eraseExpired, ERASE_EVERY_MS).unref();
  // Not awaited before serving: everything but shares works without PostgreSQL.
  const firstErasure = eraseExpired();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await firstErasure;
  });

  app.post('/shares', { schema: { body: shareSchema }, bodyLimit: MAX_SHARE_BYTES }, (request) =>
    shares.create(request.body),
  );

  app.get('/shares/:code', async (request, reply) => {
    const json = await shares.readJson(codeOf(request));
    return reply.type('application/json').send(json);
  });

  app.delete('/shares/:code', async (request, reply) => {
    await shares.revoke(codeOf(request), bearerTokenOf(request));
    return reply.code(204).send();
  });
}
