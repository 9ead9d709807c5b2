const keepUnitWithNumber = (fact) => fact.replace(/(\d) /g, '$1\u00a0');

/** Short facts on one line, leaving out the ones that are absent. */
export const details = (facts) => facts.filter(Boolean).map(keepUnitWithNumber).join(' · ');

export function textFormats(t) {
  return {
    details,
    list: (words) => words.join(t('common.listSeparator')),
    capitalized: (text) => text.charAt(0).toUpperCase() + text.slice(1),
  };
}
