import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { readSettings } from '../../server/readSettings.js';

test('the limits are on, and no proxy is trusted, unless set otherwise', () => {
  const settings = readSettings({ RATE_LIMIT_PER_MINUTE: ' ' });

  assert.equal(settings.RATE_LIMIT_PER_MINUTE, 30);
  assert.equal(settings.RATE_LIMIT_PER_DAY, 200);
  assert.equal(settings.DAILY_MODEL_CALL_LIMIT, 20_000);
  assert.equal(settings.TRUST_PROXY, false);
});

for (const [name, value] of [
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://example.com/db'],
  ['MODEL_URL', 'example.com/v1'],
  ['MODEL_KEY', 'two\nlines'],
  ['MODEL_OPTIONS', '{temperature: 0}'],
  ['MODEL_OPTIONS', '[]'],
  ['IMAGE_URL_SECRET', 'short'],
  ['RATE_LIMIT_PER_DAY', '0'],
  ['DAILY_MODEL_CALL_LIMIT', 'many'],
  ['TRUST_PROXY', 'nginx'],
]) {
  test(`${name}=${JSON.stringify(value)} is refused by name`, () => {
    assert.throws(() => readSettings({ MODEL_NAME: 'a-model', [name]: value }), {
      message: new RegExp(`^${name} must `),
    });
  });
}

test('an image model needs a name and a secret for its addresses', () => {
  assert.throws(() => readSettings({ IMAGE_MODEL_URL: 'https://example.com/v1' }), {
    message: 'IMAGE_MODEL_NAME must be set.\nIMAGE_URL_SECRET must be set.',
  });
});

test('TRUST_PROXY takes a list of addresses and ranges', () => {
  const { TRUST_PROXY } = readSettings({ TRUST_PROXY: '10.0.0.0/8, ::1' });

  assert.deepEqual(TRUST_PROXY, ['10.0.0.0/8', '::1']);
});

test('.env.example lists every setting, and copying it changes none', () => {
  const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));

  assert.deepEqual(readSettings(example), readSettings({}));
  for (const name of Object.keys(readSettings({}))) assert.ok(name in example, name);
});
