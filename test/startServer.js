import { buildApp } from '../server/app.js';
import { configuredModels } from '../server/model/configuredModels.js';
import { readSettings } from '../server/readSettings.js';
import { apiCaller } from './apiCaller.js';
import { createTestDatabase } from './createTestDatabase.js';
import { startFakeProvider } from './fakeProvider.js';
import { serverEnv } from './serverEnv.js';

/**
 * Starts the real server and model client against a fake provider, until the node:test `t` ends.
 * `env` holds settings, and the remaining options are the provider's answers.
 *
 * Resolves to an `apiCaller`, with the `provider` and the server's `logLines`.
 */
export async function startServer(t, { env, deadlineMs, ...answers } = {}) {
  const provider = await startFakeProvider(answers);
  const settings = readSettings({ ...serverEnv(provider), ...env });
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const app = buildApp({ settings, ...configuredModels(settings), logStream, deadlineMs });
  t.after(async () => {
    app.server.closeAllConnections();
    await app.close();
    provider.close();
  });

  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return { ...apiCaller(url), provider, logLines };
}

/** The same, with a PostgreSQL `database` of its own. */
export async function startServerWithDatabase(t, options = {}) {
  const database = await createTestDatabase();
  t.after(database.drop);
  const env = { DATABASE_URL: database.url, ...options.env };
  return { ...(await startServer(t, { ...options, env })), database };
}
