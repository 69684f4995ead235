import {
  evaluateTaps,
  matchTapToClick,
} from '@/domain/calibration/evaluateTaps';

const createTaps = offsetsMs =>
  offsetsMs.map((offsetMs, clickIndex) => ({ clickIndex, offsetMs }));
const createSteadyTaps = offsetMs => createTaps(Array(12).fill(offsetMs));

it.each([
  [-100, { clickIndex: 0, offsetMs: -100 }],
  [1150, { clickIndex: 1, offsetMs: 400 }],
  [1450, { clickIndex: 2, offsetMs: -50 }],
  [-400, null],
  [9000, null],
])('matches a tap at %i ms to %j', (timeMs, expectedTap) => {
  expect(matchTapToClick(timeMs)).toEqual(expectedTap);
});

it('takes the median, which two stray taps do not move', () => {
  const taps = createTaps([180, 220, 195, 205, 550, 190, 210, 170, 200, 500]);

  expect(evaluateTaps(taps)).toEqual({ status: 'measured', offsetMs: 200 });
});

it.each([
  [-40, 0],
  [430, 400],
])('limits a median of %i ms to %i ms', (medianMs, offsetMs) => {
  expect(evaluateTaps(createSteadyTaps(medianMs))).toEqual({
    status: 'measured',
    offsetMs,
  });
});

it('rejects a median far above 400 ms', () => {
  expect(evaluateTaps(createSteadyTaps(520)).status).toBe('tooLate');
});

it('rejects taps on fewer than 8 clicks', () => {
  expect(evaluateTaps(createSteadyTaps(100).slice(5)).status).toBe(
    'tooFewTaps',
  );
});

it('rejects scattered taps', () => {
  const taps = createTaps([0, 300, 90, 410, -80, 200, 20, 350, 150, 260]);

  expect(evaluateTaps(taps).status).toBe('erratic');
});

it('rejects steady tapping at double speed', () => {
  const taps = [...createSteadyTaps(50), ...createSteadyTaps(425)];

  expect(evaluateTaps(taps).status).toBe('erratic');
});
