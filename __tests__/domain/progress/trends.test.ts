import { addActivityEntries } from '@/domain/progress/dailyActivity';
import {
  buildTrend,
  getTrendValue,
  listTrendMonths,
} from '@/domain/progress/trends';

import { buildAttempt, buildAttempts } from '../../support/history';

const TODAY = '2027-01-13';

const listValues = (attempts, period, metric) =>
  buildTrend(addActivityEntries({}, attempts), period, TODAY, 0).map(bucket =>
    getTrendValue(bucket, metric),
  );

it('adds three 20-second attempts up to one minute', () => {
  expect(listValues(buildAttempts(3), 'day', 'minutes').at(-1)).toBe(1);
});

it('tells a day without practice from a day at 0%', () => {
  const values = listValues([buildAttempt({ scorePct: 0 })], 'day', 'accuracy');

  expect(values.slice(-2)).toEqual([null, 0]);
});

it('averages a week over its attempts, not over its days', () => {
  const attempts = [
    ...buildAttempts(3, { scorePct: 100 }),
    buildAttempt({ localDate: '2027-01-12', scorePct: 20 }),
  ];

  expect(listValues(attempts, 'week', 'accuracy').at(-1)).toBe(80);
});

it('separates the months at the turn of the year', () => {
  const attempts = [
    buildAttempt({ localDate: '2026-12-31' }),
    ...buildAttempts(2, { localDate: '2027-01-01' }),
  ];

  expect(listValues(attempts, 'month', 'attempts').slice(-2)).toEqual([1, 2]);
});

it.each([
  [0, '2027-01-10', '2027-01-16'],
  [1, '2027-01-04', '2027-01-10'],
])(
  'starts the week of a Sunday on weekday %i',
  (firstWeekday, firstDate, lastDate) => {
    const week = buildTrend({}, 'week', '2027-01-10', firstWeekday).at(-1);

    expect(week).toMatchObject({ firstDate, lastDate });
  },
);

it('lists twelve distinct months from the 31st', () => {
  const months = listTrendMonths('2027-03-31');

  expect([months[0], months.at(-2), months.at(-1)]).toEqual([
    '2026-04',
    '2027-02',
    '2027-03',
  ]);
});
