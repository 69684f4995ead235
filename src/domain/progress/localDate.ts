import moment from 'moment';

const MS_PER_DAY = 86_400_000;

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** `YYYY-MM-DD` in the device's current time zone. */
export const getLocalDate = (date: Date): string =>
  moment(date).format(LOCAL_DATE_FORMAT);

/** Days since 1970-01-01. A date without a time parses as UTC, so every day has 24 hours. */
export const getDayNumber = (localDate: string): number =>
  Date.parse(localDate) / MS_PER_DAY;

/** `YYYY-MM`. */
export const getLocalMonth = (localDate: string): string =>
  localDate.slice(0, 'YYYY-MM'.length);

export const getMsUntilNextDay = (date: Date): number =>
  moment(date).add(1, 'day').startOf('day').diff(date);
