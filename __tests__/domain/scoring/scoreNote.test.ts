import { computeCredit, scoreNote } from '@/domain/scoring/scoreNote';

import { buildChanges } from '../../support/scoring';

const buildTarget = (endMs, acceptedValveMasks = [5]) => ({
  startMs: 0,
  endMs,
  acceptedValveMasks,
});

/** Holds mask 5 between each pair of `edgesMs`. */
const buildHolds = edgesMs =>
  edgesMs.map((timeMs, index) => ({ timeMs, valveMask: index % 2 ? 0 : 5 }));

it.each([
  [500, [50, 450], 1, true],
  [500, [210, 500], 0.6, true],
  [500, [211, 500], 0.5975, false],
  [500, [50, 170, 330, 450], 0.6, true],
  [500, [0, 50, 450, 500], 0, false],
  [125, [40, 165], 1, true],
  [62.5, [35, 97.5], 0.32, false],
])(
  'gives a %d ms note held during %j a credit of %d',
  (durationMs, edgesMs, credit, correct) => {
    expect(scoreNote(buildTarget(durationMs), buildHolds(edgesMs))).toEqual({
      credit: expect.closeTo(credit, 6),
      correct,
    });
  },
);

it('keeps exactly 60% correct at a fractional start time', () => {
  const startMs = 86_400_000.1;
  const target = { startMs, endMs: startMs + 500, acceptedValveMasks: [5] };

  expect(scoreNote(target, buildHolds([startMs + 210])).correct).toBe(true);
});

it('gives no credit for an extra valve', () => {
  expect(computeCredit(buildTarget(500), buildChanges([0, 7]))).toBe(0);
});

it('adds up the time of every accepted mask', () => {
  const changes = buildChanges([0, 3], [250, 4]);

  expect(computeCredit(buildTarget(500, [3, 4]), changes)).toBe(1);
});

it('counts only the time up to untilMs', () => {
  expect(computeCredit(buildTarget(500), buildHolds([0]), 150)).toBe(0.25);
});
