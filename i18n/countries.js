import { foldText } from '@bilberry/domain/foldText.js';
import { getName, getNames, registerLocale } from 'i18n-iso-countries/index.js';
import ar from 'i18n-iso-countries/langs/ar.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import hi from 'i18n-iso-countries/langs/hi.json';
import it from 'i18n-iso-countries/langs/it.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import ko from 'i18n-iso-countries/langs/ko.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import zh from 'i18n-iso-countries/langs/zh.json';

[ar, de, en, es, fr, hi, it, ja, ko, pt, ru, zh].forEach(registerLocale);

export const countryName = (code, language) => getName(code, language) ?? code;

/** Every country in the language's alphabetical order, with all its names folded for searching. */
export function listCountries(language) {
  const { compare } = new Intl.Collator(language);
  const englishNames = getNames('en', { select: 'all' });
  return Object.entries(getNames(language, { select: 'all' }))
    .map(([code, names]) => ({
      code,
      name: names[0],
      searchText: foldText([names, englishNames[code]].flat().join(' ')),
    }))
    .sort((a, b) => compare(a.name, b.name));
}
