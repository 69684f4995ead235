import { useMemo } from 'react';
import type moment from 'moment';
import { useTranslation } from 'react-i18next';

import {
  createLocalizedMoment,
  PARTIAL_DATE_PATTERNS,
} from '@/i18n/momentLocales';
import { useHistory } from '@/store/HistoryContext';

import { useLanguage } from './useLanguage';

/** A local date or an ISO time. */
type DateText = string;

type DateLabels = {
  /** "Today", "Jan 3", or "Dec 3, 2025" from a year ago */
  formatDay: (date: DateText) => string;
  /** Short enough for a chart's axis: "Today", "Jan 3", or "Dec 2025" from a year ago. */
  formatAxisDay: (date: DateText) => string;
  /** "Jan 3" */
  formatMonthDay: (date: DateText) => string;
  /** "Jan 3 – Today" */
  formatDayRange: (first: DateText, last: DateText) => string;
  /** "Today, 5:42 PM" */
  formatDayAndTime: (date: DateText) => string;
  /** "Wed" */
  formatWeekday: (date: DateText) => string;
  /** "Jan" */
  formatMonth: (date: DateText) => string;
  /** "January 2027" */
  formatMonthAndYear: (date: DateText) => string;
};

export const useDateLabels = (): DateLabels => {
  const { t } = useTranslation('progress');
  const language = useLanguage();
  const { today } = useHistory();

  return useMemo(() => {
    const parse = (date: DateText): moment.Moment =>
      createLocalizedMoment(date, language);
    const patterns = PARTIAL_DATE_PATTERNS[language];
    const formatMonthDay = (date: DateText): string =>
      parse(date).format(patterns.monthDay);
    const isWithinAYear = (date: DateText): boolean =>
      parse(date).add(1, 'year').isAfter(today, 'day');

    const formatDay = (date: DateText): string => {
      if (parse(date).isSame(today, 'day')) {
        return t('dates.today');
      }
      if (parse(date).add(1, 'day').isSame(today, 'day')) {
        return t('dates.yesterday');
      }
      return isWithinAYear(date)
        ? formatMonthDay(date)
        : parse(date).format('ll');
    };

    return {
      formatDay,
      formatAxisDay: date =>
        isWithinAYear(date)
          ? formatDay(date)
          : parse(date).format(patterns.shortMonthYear),
      formatMonthDay,
      formatDayRange: (first, last) =>
        parse(first).isSame(last, 'day')
          ? formatDay(first)
          : t('range', { first: formatDay(first), last: formatDay(last) }),
      formatDayAndTime: date =>
        t('dates.dayAndTime', {
          day: formatDay(date),
          time: parse(date).format('LT'),
        }),
      formatWeekday: date => parse(date).format('ddd'),
      formatMonth: date => parse(date).format('MMM'),
      formatMonthAndYear: date => parse(date).format(patterns.monthYear),
    };
  }, [language, t, today]);
};
