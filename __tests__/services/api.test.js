import { createApi } from '../../services/api.js';
import { startFakeServer } from '../../test/fakeServer.js';

let server;
let api;

beforeEach(async () => {
  server = await startFakeServer();
  api = createApi(server.url);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['broken JSON', 200, '{"title": "Ri', 'unreadableReply'],
  ['a reply of the wrong shape', 200, '{"items": []}', 'unreadableReply'],
  ["a proxy's error page", 502, '<html>Bad gateway</html>', 'busy'],
  ['an error code that we do not know', 500, '{"code": "constructor"}', 'busy'],
  ['one of our error codes', 422, '{"code": "noFood"}', 'noFood'],
])('%s gives a known error', async (_, status, content, code) => {
  server.answerRaw('POST /analyze', status, content);
  await expect(api.analyze({})).rejects.toMatchObject({ code });
});

test('a request with no answer times out after 30 seconds', async () => {
  server.delay('POST /analyze');
  jest.useFakeTimers();

  const request = api.analyze({});
  jest.advanceTimersByTime(30_000);

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test.each(['notFound', 'shareGone'])(
  'reading a share that is %s says that it is gone',
  async (code) => {
    server.fail('GET /shares/code', code);
    await expect(api.readShare('code')).rejects.toMatchObject({ code: 'shareGone' });
  },
);

test('revoking a share that is already gone succeeds', async () => {
  server.fail('DELETE /shares/code', 'shareGone');
  await expect(
    api.revokeShare({ shareCode: 'code', revokeToken: 'token' }),
  ).resolves.toBeUndefined();
});
