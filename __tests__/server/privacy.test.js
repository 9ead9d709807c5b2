import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildApp } from '../../server/app.js';
import { readSettings } from '../../server/readSettings.js';
import { completionWith, httpAnswer, inTurn } from '../../test/fakeProvider.js';
import { allClearAdvice, aFood, aReading } from '../../test/modelReplies.js';
import { NO_DATABASE_URL } from '../../test/serverEnv.js';
import { startServer, startServerWithDatabase } from '../../test/startServer.js';

const TEXT = 'a banana after my dialysis';
const PROFILE = {
  allergens: ['sesame', 'lychee'],
  diets: ['halal'],
  medications: ['warfarin', 'zolpidax'],
  conditions: ['pregnancy'],
};
const PRIVATE = /dialysis|sesame|lychee|halal|warfarin|zolpidax|pregnancy/i;

/** Shares an analysis and a plan just as the API returned them, private parts and all. */
async function shareEverything(t) {
  const cautions = [{ medication: 'warfarin', text: 'Mind your warfarin.' }];
  const server = await startServerWithDatabase(t, {
    advice: (input) => ({ ...allClearAdvice(input), cautions, benefits: ['Suits a halal diet.'] }),
    reading: aReading({ unread: ['dialysis'] }),
  });
  const analysis = (await server.analyze({ text: TEXT, ...PROFILE })).body;
  const plan = (await server.plan({ profile: PROFILE })).body;
  const shares = [
    (await server.post('/shares', { kind: 'analysis', data: analysis })).body,
    (await server.post('/shares', { kind: 'plan', data: { ...plan, profile: PROFILE } })).body,
  ];
  return { ...server, analysis, plan, shares };
}

test('no allergy, diet, medicine, condition or typed text reaches a stored share', async (t) => {
  const { analysis, plan, database } = await shareEverything(t);

  const rows = await database.query('SELECT content FROM shares');

  assert.match(JSON.stringify(analysis), PRIVATE);
  assert.match(JSON.stringify(plan), PRIVATE);
  assert.equal(rows.length, 2);
  assert.doesNotMatch(JSON.stringify(rows), PRIVATE);
});

test('a stored share names no user, and holds only a hash of its revoke token', async (t) => {
  const { shares, database } = await shareEverything(t);

  const [row] = await database.query('SELECT * FROM shares WHERE code = $1', [shares[0].shareCode]);

  assert.deepEqual(Object.keys(row), ['code', 'content', 'revoke_token_hash', 'expires_at']);
  assert.equal(Object.values(row).join().includes(shares[0].revokeToken), false);
});

test('the log holds route patterns, and no body, URL or address', async (t) => {
  const { send, revoke, plan, shares, logLines } = await shareEverything(t);
  await send(`/shares/${shares[0].shareCode}?from=dialysis`);
  await send(plan.meals[0].imageUri);
  await send('/warfarin');
  await revoke(shares[0]);

  const log = logLines.filter((line) => !line.includes('listening')).join('');

  assert.match(log, /"route":"\/shares\/:code"/);
  assert.doesNotMatch(log, PRIVATE);
  const imageToken = plan.meals[0].imageUri.split('/').at(-1);
  for (const secret of [shares[0].shareCode, shares[0].revokeToken, imageToken, '127.0.0.1']) {
    assert.equal(log.includes(secret), false);
  }
});

test('nor do failures bring any of it into the log', async (t) => {
  const server = await startServer(t, {
    reading: inTurn(
      completionWith(`{${TEXT}}`),
      aReading({ items: [aFood({ unit: TEXT })] }),
      httpAnswer(400, TEXT),
    ),
  });

  await server.analyze({ text: TEXT });
  await server.analyze({ text: TEXT });
  await server.analyze({ diets: [TEXT] });
  await server.post('/analyze', `{"text": ${TEXT}`);

  assert.match(server.logLines.join(''), /unreadableReply/);
  assert.doesNotMatch(server.logLines.join(''), PRIVATE);
});

test('an unexpected error is logged and answered without its message', async (t) => {
  const logLines = [];
  const app = buildApp({
    settings: readSettings({ DATABASE_URL: NO_DATABASE_URL }),
    model: { name: 'broken', ask: (question, { text }) => Promise.reject(new RangeError(text)) },
    logStream: { write: (line) => logLines.push(line) },
  });
  t.after(() => app.close());
  const payload = { mode: 'text', language: 'en', text: `${TEXT}\n${TEXT}` };

  const response = await app.inject({ method: 'POST', url: '/analyze', payload });

  assert.equal(response.json().code, 'internal');
  assert.match(logLines.join(''), /RangeError/);
  assert.doesNotMatch(response.body + logLines.join(''), PRIVATE);
});
