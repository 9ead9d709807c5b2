import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standInImageModel } from '../../../dev/standIn/standInImageModel.js';

const { draw } = standInImageModel;

test('it draws a PNG', async () => {
  const picture = await draw('Pad thai');

  assert.equal(picture.toString('latin1', 1, 4), 'PNG');
});

test('the same prompt gives the same picture', async () => {
  assert.ok((await draw('Pad thai')).equals(await draw('Pad thai')));
});

test('another prompt gives another picture', async () => {
  assert.ok(!(await draw('Pad thai')).equals(await draw('Paella')));
});
