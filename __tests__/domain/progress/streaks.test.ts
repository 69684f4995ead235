import {
  addPracticeDay,
  getCurrentStreakDays,
  NO_STREAKS,
} from '@/domain/progress/streaks';

const buildStreaks = dates => dates.reduce(addPracticeDay, NO_STREAKS);

it.each([
  ['is 0 without practice', [], '2027-01-13', 0],
  ['counts a day once', ['2027-01-13', '2027-01-13'], '2027-01-13', 1],
  ['stands on the next day', ['2027-01-11', '2027-01-12'], '2027-01-13', 2],
  ['resets after a missed day', ['2027-01-10', '2027-01-11'], '2027-01-13', 0],
  [
    'restarts after a gap',
    ['2027-01-10', '2027-01-11', '2027-01-13'],
    '2027-01-13',
    1,
  ],
  [
    'crosses the turn of the year',
    ['2026-12-31', '2027-01-01'],
    '2027-01-01',
    2,
  ],
  [
    'crosses a leap day',
    ['2028-02-28', '2028-02-29', '2028-03-01'],
    '2028-03-01',
    3,
  ],
  [
    'crosses the start of daylight saving',
    ['2027-03-13', '2027-03-14', '2027-03-15'],
    '2027-03-15',
    3,
  ],
  [
    'crosses the end of daylight saving',
    ['2027-10-30', '2027-10-31', '2027-11-01'],
    '2027-11-01',
    3,
  ],
  [
    'stands when travelling west moves the date back',
    ['2027-01-12', '2027-01-13'],
    '2027-01-12',
    2,
  ],
  [
    'joins across a gap filled after travelling west',
    ['2027-01-11', '2027-01-13', '2027-01-12'],
    '2027-01-13',
    3,
  ],
  [
    'ignores a day recorded with the clock set years ahead',
    ['2027-01-12', '2031-05-05', '2027-01-13'],
    '2027-01-13',
    2,
  ],
])('the current streak %s', (_title, dates, today, expectedDays) => {
  expect(getCurrentStreakDays(buildStreaks(dates), today)).toBe(expectedDays);
});

describe('after a 3-day streak and 24 single days', () => {
  const singleDates = ['02', '03'].flatMap(month =>
    Array.from(
      { length: 12 },
      (_, index) => `2027-${month}-${String(2 * index + 1).padStart(2, '0')}`,
    ),
  );
  const streaks = buildStreaks([
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
    ...singleDates,
  ]);

  it('keeps the longest streak', () => {
    expect(streaks.longestDays).toBe(3);
  });

  it('keeps a bounded list of streaks', () => {
    expect(streaks.recent).toHaveLength(10);
  });
});
