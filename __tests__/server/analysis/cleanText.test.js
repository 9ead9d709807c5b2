import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { cleanText } from '../../../server/analysis/cleanText.js';

for (const [typed, cleaned] of [
  ['1½ cups', '1 1/2 cups'],
  ['1 ½ cups', '1 1/2 cups'],
  ['1¹⁄₂ cups', '1 1/2 cups'],
  ['¾ cup', '3/4 cup'],
  ['٢٥٠ غرام أرز', '250 غرام أرز'],
  ['١٫٥ لتر', '1.5 لتر'],
  ['۱٬۲۰۰ غ', '1200 غ'],
  ['२ रोटी, ९० ग्राम दाल', '2 रोटी, 90 ग्राम दाल'],
  ['ご飯　１５０ｇ', 'ご飯 150g'],
  ['・ﾊﾞﾅﾅ\n●卵', 'バナナ\n卵'],
  ['우유 200㎖', '우유 200ml'],
  ['-200g flour\r* 2 eggs\u2028✔️ salt\n- [ ] oil', '200g flour\n2 eggs\nsalt\noil'],
  ['rice\u0000beans', 'rice beans'],
]) {
  test(`${JSON.stringify(typed)} becomes ${JSON.stringify(cleaned)}`, () => {
    assert.equal(cleanText(typed), cleaned);
  });
}

for (const text of [
  '1,5 l milk',
  '2-3 eggs',
  '.5 cup',
  '2 x 400 g tins',
  '三两米饭',
  'ラーメン',
  '🍕',
]) {
  test(`"${text}" stays as it is`, () => {
    assert.equal(cleanText(text), text);
  });
}

test('no mix of bullets, spaces and line ends changes a recipe', () => {
  const space = fc.constantFrom(' ', '   ', '\t', '\u00a0', '\u202f', '\u3000', ' \u200e');
  const line = fc.record({
    text: fc.constantFrom('200 g flour', '2 large eggs', '1/2 tsp salt', '1 ст. л. сахара'),
    bullet: fc.constantFrom('', '-', '–', '*', '•', '▢', '☐', '◦', '\uf0b7'),
    end: fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\r\n \r\n'),
    space,
  });
  const messy = ({ text, bullet, space, end }) =>
    space + bullet + space + text.replaceAll(' ', space) + space + end;

  fc.assert(
    fc.property(fc.array(line), (lines) => {
      assert.equal(cleanText(lines.map(messy).join('')), lines.map(({ text }) => text).join('\n'));
    }),
    { seed: 1 },
  );
});
