import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import { createTestDatabase } from './createTestDatabase.js';

async function untilBothServe(output) {
  let seen = '';
  for await (const line of createInterface({ input: output })) {
    seen += `${line}\n`;
    if (seen.includes('Server listening') && seen.includes('Waiting on')) return;
  }
  throw new Error(`\`npm run dev\` ended early:\n${seen}`);
}

/** Runs `npm run dev` with the stand-ins, on free ports and a database of its own. */
export async function runDevCommand() {
  const database = await createTestDatabase();
  const [apiPort, appPort] = [await getPort(), await getPort()];
  const settings = {
    PORT: apiPort,
    RCT_METRO_PORT: appPort,
    DATABASE_URL: database.url,
    MODEL_URL: '',
    IMAGE_MODEL_URL: '',
    CI: 1,
  };
  const child = spawn('npm', ['run', 'dev'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'ignore'],
    detached: true,
  });
  await untilBothServe(child.stdout);
  child.stdout.resume();

  return {
    apiOrigin: `http://localhost:${apiPort}`,
    appOrigin: `http://localhost:${appPort}`,
    async stop() {
      process.kill(-child.pid);
      await once(child, 'close');
      await database.drop();
    },
  };
}
