import { LANGUAGES, type Language } from '@/types/settings';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  pt: 'Português',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  nl: 'Nederlands',
  pl: 'Polski',
  sv: 'Svenska',
  nb: 'Norsk bokmål',
  zh: '简体中文',
};

const NORWEGIAN_CODES = ['no', 'nn'];

/** Maps a tag such as `pt-BR` or `nn_NO` to a supported language, or to English. */
export const matchLanguage = (languageTag: string): Language => {
  const code = languageTag.toLowerCase().split(/[-_]/)[0];
  if (NORWEGIAN_CODES.includes(code)) {
    return 'nb';
  }
  return LANGUAGES.find(language => language === code) ?? 'en';
};
