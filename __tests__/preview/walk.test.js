import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { chromium } from 'playwright-core';
import which from 'which';
import { runDevCommand } from '../../test/runDevCommand.js';

// One walk through the browser preview. Each test goes on from where the last one stopped.

const FIRST_BUNDLE_MS = 240_000;
const consoleErrors = [];
const origins = new Set();
let dev;
let browser;
let page;

const tap = (name, role = 'button') => page.getByRole(role, { name }).first().click();
const openTab = (name) => page.getByTestId(`tab-${name}`).click();
const dayTotal = () => page.getByText('/ 2,076 kcal').innerText();

before(async () => {
  dev = await runDevCommand();
  const executablePath = process.env.CHROMIUM ?? (await which('chromium'));
  browser = await chromium.launch({ executablePath, args: ['--disable-background-networking'] });
  page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto(dev.appOrigin, { timeout: FIRST_BUNDLE_MS });
});

after(async () => {
  await browser?.close();
  await dev?.stop();
});

test('the first Result is four taps and the typing away', async () => {
  await tap('Get started');
  await tap('Start now');
  await tap('What did you eat?');
  await page.locator('textarea:focus').pressSequentially('banana');
  await tap('Analyze');

  assert.match(await page.getByLabel('Calories').innerText(), /105 kcal/);
});

test('logging it fills the Dashboard', async () => {
  await tap('Log as');
  await page.getByText('Nothing logged').waitFor({ state: 'detached' });

  assert.equal(await dayTotal(), '105 / 2,076 kcal');
});

test('the log is still there after a reload', async () => {
  await page.reload();

  assert.equal(await dayTotal(), '105 / 2,076 kcal');
});

test('a plan gets a picture for each of its four meals', async () => {
  await openTab('Plan');
  await tap('Generate plan');
  await page.locator('img').nth(3).waitFor({ state: 'attached' });

  assert.equal(await page.getByRole('checkbox').count(), 4);
});

test('Arabic turns the tab bar round', async () => {
  await openTab('Settings');
  await tap('Language');
  await Promise.all([page.waitForEvent('load'), tap('العربية', 'radio')]);

  const first = await page.getByTestId('tab-Analyze').boundingBox();
  const last = await page.getByTestId('tab-Settings').boundingBox();
  assert.ok(first.x > last.x);
});

test('the walk logged no console error', () => {
  assert.deepEqual(consoleErrors, []);
});

test("the walk asked only the app's own servers", () => {
  assert.deepEqual(origins, new Set([dev.appOrigin, dev.apiOrigin]));
});
