import { newId } from '../../services/newId.js';

jest.mock('expo-crypto', () => jest.requireActual('../../test/native/expoCrypto.js').expoCrypto);

test('an id is 21 characters that are safe in a file name', () => {
  expect(newId()).toMatch(/^[\w-]{21}$/);
});

test('ids do not repeat', () => {
  expect(new Set(Array.from({ length: 1000 }, newId)).size).toBe(1000);
});
