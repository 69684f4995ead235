import {
  getDayNumber,
  getLocalDate,
  getMsUntilNextDay,
} from '@/domain/progress/localDate';

it.each([
  [new Date(2026, 11, 31, 23, 59, 59, 999), '2026-12-31'],
  [new Date(2027, 0, 1, 0, 0, 0, 0), '2027-01-01'],
])('changes the local date at local midnight: %s', (date, expectedDate) => {
  expect(getLocalDate(date)).toBe(expectedDate);
});

it('numbers days from 1970', () => {
  expect(getDayNumber('1970-01-02')).toBe(1);
});

it('measures the time until local midnight', () => {
  expect(getMsUntilNextDay(new Date(2027, 0, 13, 23, 59))).toBe(60_000);
});
