import { FRUITS, SCHEMES, STATUS_FILLS, TINT } from '../../theme/colors.js';

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((channels) => luminance(channels) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(SCHEMES))('in %s', (scheme, colors) => {
  const tones = ['text', 'secondary', 'caution', 'check', 'good'].map((tone) => [
    tone,
    colors[tone],
  ]);
  const accents = Object.entries(FRUITS).map(([fruit, accent]) => [fruit, accent[scheme]]);

  test.each([...tones, ...accents])('%s is readable on every ground', (_, ink) => {
    const ratios = [colors.page, colors.card, colors.row].map((ground) =>
      contrast(channelsOf(ink), channelsOf(ground)),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['caution', 'check'])('%s is readable on its own tinted card', (tone) => {
    const page = channelsOf(colors.page);
    const wash = channelsOf(STATUS_FILLS[tone]).map(
      (value, at) => value * TINT.wash + page[at] * (1 - TINT.wash),
    );
    expect(contrast(channelsOf(colors[tone]), wash)).toBeGreaterThanOrEqual(4.5);
  });
});
