export const LANGUAGES = {
  en: { englishName: 'English', ownName: 'English' },
  ar: { englishName: 'Arabic', ownName: 'العربية', rightToLeft: true },
  es: { englishName: 'Spanish', ownName: 'Español' },
  fr: { englishName: 'French', ownName: 'Français' },
  de: { englishName: 'German', ownName: 'Deutsch' },
  it: { englishName: 'Italian', ownName: 'Italiano' },
  pt: { englishName: 'Portuguese', ownName: 'Português' },
  ru: { englishName: 'Russian', ownName: 'Русский' },
  ja: { englishName: 'Japanese', ownName: '日本語' },
  ko: { englishName: 'Korean', ownName: '한국어' },
  zh: { englishName: 'Simplified Chinese', ownName: '中文' },
  hi: { englishName: 'Hindi', ownName: 'हिन्दी' },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);
