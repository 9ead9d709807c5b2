import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { ERROR_STATUS } from '@bilberry/domain/errorCodes.js';
import { aMeal, anAnalysis } from './foods.js';

const CANNED = {
  'POST /analyze': () => anAnalysis(),
  'POST /plan': ({ slots }) => ({
    meals: slots.map((slot) => aMeal({ slot, title: `Planned ${slot}` })),
    unfilled: [],
  }),
  'POST /plan/meal': ({ slot }) => ({ meal: aMeal({ slot, title: `Another ${slot}` }) }),
  'POST /shares': () => ({
    shareCode: 'code',
    revokeToken: 'token',
    expiresAt: '2099-01-01T12:00:00.000Z',
  }),
  'GET /shares/code': () => ({ kind: 'analysis', data: anAnalysis() }),
  'DELETE /shares/code': () => undefined,
};

const running = [];

afterEach(() => {
  for (const server of running.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

/** The API with canned answers, over real HTTP, until the test ends. A route is like 'POST /plan'. */
export async function startFakeServer() {
  const requests = [];
  const replies = {};
  const delays = {};

  const server = createServer(async (request, response) => {
    const route = `${request.method} ${request.url}`;
    const body = JSON.parse((await text(request).catch(() => '')) || '{}');
    requests.push({ route, body });
    await delays[route];
    const { status, content } = replies[route] ?? {
      status: 200,
      content: JSON.stringify(CANNED[route](body)),
    };
    response.writeHead(status).end(content);
  });
  running.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function answerRaw(route, status, content) {
    replies[route] = { status, content };
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    bodiesSentTo: (route) =>
      requests.filter((sent) => sent.route === route).map((sent) => sent.body),
    answerRaw,
    answer: (route, json) => answerRaw(route, 200, JSON.stringify(json)),
    fail: (route, code) =>
      answerRaw(route, ERROR_STATUS[code], JSON.stringify({ code, message: code })),
    recover: (route) => delete replies[route],

    /** Holds the route's replies back until the function it returns is called. */
    delay(route) {
      let release;
      delays[route] = new Promise((resolve) => (release = resolve));
      return release;
    },
  };
}
