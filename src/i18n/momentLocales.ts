import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/it';
import 'moment/locale/ja';
import 'moment/locale/ko';
import 'moment/locale/nb';
import 'moment/locale/nl';
import 'moment/locale/pl';
import 'moment/locale/pt-br';
import 'moment/locale/sv';
import 'moment/locale/zh-cn';

import type { Language } from '@/types/settings';

// Each locale import above changes the global locale.
moment.locale('en');

/** Selecting a locale that is not bundled is fatal in a release build. */
const MOMENT_LOCALES: Record<Language, string> = {
  en: 'en',
  es: 'es',
  fr: 'fr',
  de: 'de',
  pt: 'pt-br',
  it: 'it',
  ja: 'ja',
  ko: 'ko',
  nl: 'nl',
  pl: 'pl',
  sv: 'sv',
  nb: 'nb',
  zh: 'zh-cn',
};

/** A moment that formats dates and starts its weeks as `language` does. */
export const createLocalizedMoment = (
  input: moment.MomentInput,
  language: Language,
): moment.Moment => moment(input).locale(MOMENT_LOCALES[language]);

/** 0 is Sunday. */
export const getFirstWeekday = (language: Language): number =>
  moment.localeData(MOMENT_LOCALES[language]).firstDayOfWeek();
