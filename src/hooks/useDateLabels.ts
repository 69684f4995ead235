import { useMemo } from 'react';
import type moment from 'moment';
import { useTranslation } from 'react-i18next';

import { createLocalizedMoment } from '@/i18n/momentLocales';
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
    // moment has no localized pattern that leaves out the year or the day.
    const formatParts = (
      date: DateText,
      options: Intl.DateTimeFormatOptions,
    ): string => parse(date).toDate().toLocaleDateString(language, options);
    const formatMonthDay = (date: DateText): string =>
      formatParts(date, { month: 'short', day: 'numeric' });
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
          : formatParts(date, { month: 'short', year: 'numeric' }),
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
      formatMonthAndYear: date =>
        formatParts(date, { month: 'long', year: 'numeric' }),
    };
  }, [language, t, today]);
};
