// Fails if a production bundle, given by its source map, holds code that must not ship.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const NEVER_SHIPPED = /^\/(dev|test|__tests__|bench|server)\//;

for (const mapFile of process.argv.slice(2)) {
  const { sources } = JSON.parse(readFileSync(mapFile, 'utf8'));
  assert.ok(sources.includes('/App.js'), `${mapFile} does not list the app's own files.`);
  assert.deepEqual(
    sources.filter((source) => NEVER_SHIPPED.test(source)),
    [],
  );
  console.log(`${mapFile}: ${sources.length} modules, all of them meant to ship.`);
}
