import { createTestDatabase } from './createTestDatabase.js';
import { spawnServer } from './spawnServer.js';

/** The real server with the stand-in model and its own database, for the tests of one Jest file. */
export function devServerForFile() {
  const server = {};
  let database;

  beforeAll(async () => {
    database = await createTestDatabase();
    const env = {
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: database.url,
      MODEL_URL: '',
      IMAGE_MODEL_URL: '',
    };
    Object.assign(server, await spawnServer(env, 'dev/server.js'));
  });

  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  return server;
}
