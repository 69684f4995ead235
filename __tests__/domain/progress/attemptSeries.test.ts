import { buildAttemptSeries } from '@/domain/progress/attemptSeries';

import { buildAttempt, buildAttempts } from '../../support/history';

it.each([
  [0, 0],
  [1, 1],
  [2, 2],
  [40, 40],
  [41, 21],
  [5000, 40],
])('draws %i attempts as %i points', (attemptCount, expectedPointCount) => {
  expect(buildAttemptSeries(buildAttempts(attemptCount))).toHaveLength(
    expectedPointCount,
  );
});

it('averages the attempts that share a point', () => {
  const attempts = [
    buildAttempt({ scorePct: 100 }),
    ...buildAttempts(79, { scorePct: 50 }),
  ];

  expect(buildAttemptSeries(attempts)[0]).toMatchObject({
    averagePct: 75,
    isClean: false,
  });
});
