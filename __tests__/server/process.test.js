import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFakeProvider } from '../../test/fakeProvider.js';
import { aReading } from '../../test/modelReplies.js';
import { serverEnv } from '../../test/serverEnv.js';
import { spawnServer } from '../../test/spawnServer.js';

const FROM_A_BROWSER = { headers: { origin: 'http://localhost:8081' } };

async function run(t, { entry, env, ...answers } = {}) {
  const provider = await startFakeProvider(answers);
  t.after(provider.close);
  const server = await spawnServer({ ...serverEnv(provider), ...env }, entry);
  t.after(server.stop);
  return server;
}

async function untilNotListening(server) {
  while (await server.send('/health').catch(() => null));
}

for (const name of ['DATABASE_URL', 'MODEL_URL', 'MODEL_NAME']) {
  test(`without ${name} the production server stops with a line that names it`, async (t) => {
    await assert.rejects(run(t, { env: { [name]: '' } }), {
      message: `Exit code 1: ${name} must be set.\n`,
    });
  });
}

test('a port that is taken stops the server with a line that says so', async (t) => {
  const { port } = new URL((await run(t)).url);

  await assert.rejects(run(t, { env: { PORT: port } }), /already in use.*Check HOST and PORT/);
});

test('on SIGTERM the server finishes the analysis under way, and exits cleanly', async (t) => {
  let exitCode;
  const server = await run(t, {
    async reading() {
      exitCode = server.stop();
      await untilNotListening(server);
      return aReading();
    },
  });

  assert.equal((await server.analyze()).status, 200);
  assert.equal(await exitCode, 0);
});

test('the production server allows no cross-origin requests', async (t) => {
  const server = await run(t);

  const { headers } = await server.analyze({}, FROM_A_BROWSER);

  assert.equal(headers.get('access-control-allow-origin'), null);
});

test('the dev API allows them, also when it answers with an error', async (t) => {
  const server = await run(t, { entry: 'dev/server.js' });

  const { headers } = await server.analyze({ text: '' }, FROM_A_BROWSER);

  assert.equal(headers.get('access-control-allow-origin'), '*');
});

test('the dev API uses a real model when MODEL_URL is set', async (t) => {
  const server = await run(t, { entry: 'dev/server.js' });

  assert.equal((await server.analyze()).body.model, 'fake-model');
});

test('otherwise the stand-ins answer and draw', async (t) => {
  const env = { MODEL_URL: '', IMAGE_MODEL_URL: '', IMAGE_URL_SECRET: '' };
  const server = await run(t, { entry: 'dev/server.js', env });

  const { nutrients } = (await server.analyze({ text: 'banana' })).body;
  const { meal } = (await server.planMeal()).body;

  assert.equal(Math.round(nutrients.kcal), 105);
  assert.equal((await server.send(meal.imageUri)).status, 200);
});
