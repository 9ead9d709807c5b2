import { LANGUAGE_CODES } from '@bilberry/domain/languages.js';
import { translatorFor } from '../../i18n/translatorFor.js';

const formatIn = (language) => translatorFor(language).format;

test.each([
  ['en', 1, 'slice', '1 slice · 30 g'],
  ['en', 2, 'slice', '2 slices · 30 g'],
  ['en', 0.5, 'cup', '½ cup · 30 g'],
  ['en', 1.5, 'cup', '1½ cups · 30 g'],
  ['en', 30, 'g', '30 g'],
  ['de', 1.5, 'l', '1,5 l · 30 g'],
  ['ru', 2, 'serving', '2 порции · 30 г'],
  ['ru', 5, 'serving', '5 порций · 30 г'],
  ['ru', 21, 'serving', '21 порция · 30 г'],
])('in %s, %d %s reads "%s"', (language, quantity, unit, expected) => {
  expect(formatIn(language).amount(quantity, unit, 30).replace(/\s/g, ' ')).toBe(expected);
});

test.each([
  ['kcal', 1234.5, '1,235 kcal'],
  ['carbsG', 45.46, '45 g'],
  ['proteinG', 1.29, '1.3 g'],
  ['vitaminB12Mcg', 0.254, '0.25 µg'],
])('%s is rounded for display', (key, value, expected) => {
  expect(formatIn('en').nutrient(key, value)).toBe(expected);
});

test.each(LANGUAGE_CODES)('in %s a number shown in a field reads back the same', (language) => {
  const { forTyping, parse } = formatIn(language);
  expect(parse(forTyping(1234.5))).toBe(1234.5);
});

test.each([
  ['2030-03-09', 'Yesterday'],
  ['2030-03-01', 'Fri, Mar 1'],
  ['2029-03-01', 'March 1, 2029'],
])('seen from 10 March 2030, %s is "%s"', (day, expected) => {
  expect(formatIn('en').relativeDay(day, '2030-03-10')).toBe(expected);
});

test("the user's words stay as they are in a message", () => {
  const { t } = translatorFor('en');
  expect(t('result.renameNamed', { title: '$& %{title}' })).toBe('Rename $& %{title}');
});
