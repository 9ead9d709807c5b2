const names = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

// Intl also names these, which are not countries.
const OTHER_REGIONS = ['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'];

/** The English name for an ISO alpha-2 code, or undefined if it is not a country's. */
export function countryName(code) {
  return /^[A-Z]{2}$/.test(code) && !OTHER_REGIONS.includes(code) ? names.of(code) : undefined;
}
