/** Short facts on one line, leaving out the ones that are absent. */
export const details = (facts) => facts.filter(Boolean).join(' · ');

export function textFormats(t) {
  return {
    details,
    list: (words) => words.join(t('common.listSeparator')),
    capitalized: (text) => text.charAt(0).toUpperCase() + text.slice(1),
  };
}
