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

type PartialDatePatterns = {
  monthDay: string;
  shortMonthYear: string;
  monthYear: string;
};

const DAY_FIRST_PATTERNS: PartialDatePatterns = {
  monthDay: 'D MMM',
  shortMonthYear: 'MMM YYYY',
  monthYear: 'MMMM YYYY',
};
const ORDINAL_DAY_PATTERNS = { ...DAY_FIRST_PATTERNS, monthDay: 'D. MMM' };
const HAN_PATTERNS: PartialDatePatterns = {
  monthDay: 'M月D日',
  shortMonthYear: 'YYYY年M月',
  monthYear: 'YYYY年M月',
};

/**
 * moment has no localized pattern that leaves out the year or the day. On
 * Hermes, `toLocaleDateString` builds a native formatter for every call, and
 * its output depends on the phone.
 */
export const PARTIAL_DATE_PATTERNS: Record<Language, PartialDatePatterns> = {
  en: { ...DAY_FIRST_PATTERNS, monthDay: 'MMM D' },
  es: { ...DAY_FIRST_PATTERNS, monthYear: 'MMMM [de] YYYY' },
  fr: DAY_FIRST_PATTERNS,
  de: ORDINAL_DAY_PATTERNS,
  pt: {
    monthDay: 'D [de] MMM',
    shortMonthYear: 'MMM [de] YYYY',
    monthYear: 'MMMM [de] YYYY',
  },
  it: DAY_FIRST_PATTERNS,
  ja: HAN_PATTERNS,
  ko: {
    monthDay: 'M월 D일',
    shortMonthYear: 'YYYY년 M월',
    monthYear: 'YYYY년 M월',
  },
  nl: DAY_FIRST_PATTERNS,
  pl: DAY_FIRST_PATTERNS,
  sv: DAY_FIRST_PATTERNS,
  nb: ORDINAL_DAY_PATTERNS,
  zh: HAN_PATTERNS,
};
