import { FONT, TYPE } from './tokens.js';

// Inter has no letters for these languages, and the font that stands in would lose the weight.
const WITHOUT_INTER = ['ar', 'hi', 'ja', 'ko', 'zh'];
const WEIGHTS = { [FONT.regular]: '400', [FONT.semibold]: '600', [FONT.bold]: '700' };

export function typeStyle(type, language) {
  const style = TYPE[type];
  if (!WITHOUT_INTER.includes(language)) return style;
  return { ...style, fontFamily: 'System', fontWeight: WEIGHTS[style.fontFamily] };
}
