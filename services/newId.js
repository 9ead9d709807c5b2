import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// Hermes has no global crypto for nanoid to draw on.
const nanoid = customRandom(urlAlphabet, ID_LENGTH, (size) =>
  getRandomValues(new Uint8Array(size)),
);

export function newId() {
  return nanoid();
}
