import pluralize from 'pluralize';

/** Makes a test for tokens of any of these kinds. */
export function is(...kinds) {
  return (token) => kinds.includes(token?.kind);
}

export const isBreak = is('separator', 'and', 'with');

export function isPlural({ key }) {
  return !pluralize.isSingular(key);
}

/** The text from the first of the tokens to the last, as it was typed. */
export function typedText(tokens, text) {
  return text.slice(tokens[0].start, tokens.at(-1).end);
}
