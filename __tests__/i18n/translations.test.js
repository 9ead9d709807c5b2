import { readdirSync, readFileSync } from 'node:fs';
import { BIOACTIVES } from '@bilberry/domain/bioactives.js';
import { ERROR_STATUS } from '@bilberry/domain/errorCodes.js';
import { FOOD_STATES } from '@bilberry/domain/foodState.js';
import { ALLERGENS } from '@bilberry/domain/foodTags.js';
import { LANGUAGE_CODES } from '@bilberry/domain/languages.js';
import { NUTRIENTS } from '@bilberry/domain/nutrients.js';
import { CONDITIONS, DIETS } from '@bilberry/domain/restrictions.js';
import { CAUTION_CODES, NOTE_CODES } from '@bilberry/domain/safety/codes.js';
import { UNITS } from '@bilberry/domain/units.js';
import { translations } from '../../i18n/translations.js';

const isPlural = (entry) => entry.other?.includes?.('%{number}');

/** Every message by its dotted key. A plural message stays an object of its forms. */
function messagesOf(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, entry]) =>
    typeof entry === 'string' || isPlural(entry)
      ? [[prefix + name, entry]]
      : messagesOf(entry, `${prefix}${name}.`),
  );
}

function placeholdersByKey(language) {
  const placeholdersOf = (message) => (message.other ?? message).match(/%\{\w+\}/g)?.sort() ?? [];
  return Object.fromEntries(
    messagesOf(translations[language]).map(([key, message]) => [key, placeholdersOf(message)]),
  );
}

const english = placeholdersByKey('en');
const missingInEnglish = (keys) => keys.filter((key) => !(key in english));

test.each(LANGUAGE_CODES.slice(1))('%s has every key and placeholder of English', (language) => {
  expect(placeholdersByKey(language)).toEqual(english);
});

test.each(LANGUAGE_CODES)('%s has each plural form that its counts need', (language) => {
  const forms = [0, 0.5, 1, 2, 3, 5, 11, 100].map((count) =>
    new Intl.PluralRules(language).select(count),
  );
  const plurals = messagesOf(translations[language]).filter(([, message]) => isPlural(message));

  expect(plurals.filter(([, message]) => forms.some((form) => !message[form]))).toEqual([]);
});

test.each([
  ['allergen', ALLERGENS],
  ['allergenInSentence', ALLERGENS],
  ['amount', UNITS],
  ['bioactive', BIOACTIVES],
  ['condition', CONDITIONS],
  ['diet', DIETS],
  ['error', Object.keys(ERROR_STATUS).map((code) => `${code}.title`)],
  ['nutrient', NUTRIENTS.map(({ key }) => key)],
  ['safety.caution', CAUTION_CODES],
  ['safety.note', NOTE_CODES],
  ['state', FOOD_STATES],
  ['unit', UNITS],
])('every %s has its words', (group, ids) => {
  expect(missingInEnglish(ids.map((id) => `${group}.${id}`))).toEqual([]);
});

test.each(['components', 'screens', 'store'])('every key that %s/ spells out exists', (folder) => {
  const files = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.js'));
  const source = files.map((name) => readFileSync(`${folder}/${name}`, 'utf8')).join();
  const keys = source.match(/(?<=(\bt\('|count\('|message: '|message="))[\w.]+/g);

  expect(missingInEnglish(keys)).toEqual([]);
});
