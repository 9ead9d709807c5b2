import { LANGUAGES } from '@bilberry/domain/languages.js';
import { I18n } from 'i18n-js';
import { ar, de, en, es, fr, hi, it, ja, ko, pt, ru, zh } from 'make-plural';
import { dateFormats } from './dateFormats.js';
import { numberFormats } from './numberFormats.js';
import { textFormats } from './textFormats.js';
import { translations } from './translations.js';

const PLURAL_RULES = { ar, de, en, es, fr, hi, it, ja, ko, pt, ru, zh };

function createTranslator(language) {
  const i18n = new I18n({ [language]: translations[language] }, { locale: language });
  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count), 'other']);

  const t = (key, values) => i18n.t(key, values);
  const isRightToLeft = Boolean(LANGUAGES[language].rightToLeft);
  return {
    language,
    isRightToLeft,
    direction: isRightToLeft ? 'rtl' : 'ltr',
    t,
    format: { ...numberFormats(language, t), ...dateFormats(language, t), ...textFormats(t) },
  };
}

const translators = {};

export function translatorFor(language) {
  return (translators[language] ??= createTranslator(language));
}
