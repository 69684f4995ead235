import fc from 'fast-check';

import { createAudioClock } from '@/services/playback/audioClock';

/** A sample that is read at `clockMs` and implies `originMs`. */
const createSample = (clockMs, originMs, roundTripMs = 0) => ({
  positionMs: clockMs - originMs,
  requestedAtMs: clockMs - roundTripMs / 2,
  receivedAtMs: clockMs + roundTripMs / 2,
});

const createClockFromOrigins = originsMs => {
  const audioClock = createAudioClock(createSample(1000, originsMs[0]));
  originsMs.forEach((originMs, index) =>
    audioClock.addSample(createSample(1100 + 100 * index, originMs)),
  );
  return audioClock;
};

it('pairs a position with the midpoint of its round trip', () => {
  const audioClock = createAudioClock(createSample(1000, 450, 30));

  expect(audioClock.getOriginMs(1015)).toBe(450);
});

it('ignores an outlier', () => {
  const audioClock = createClockFromOrigins([450, 450, 450, 700]);

  expect(audioClock.getOriginMs(5000)).toBe(450);
});

it('ignores a slow round trip', () => {
  const audioClock = createAudioClock(createSample(1000, 450));

  audioClock.addSample(createSample(1200, 600, 200));

  expect(audioClock.getOriginMs(5000)).toBe(450);
});

it('follows a lasting change', () => {
  const audioClock = createClockFromOrigins([450, ...Array(9).fill(530)]);

  expect(audioClock.getOriginMs(5000)).toBe(530);
});

it('never moves the position backward', () => {
  const origins = fc.array(fc.integer({ min: 0, max: 900 }), { minLength: 5 });

  fc.assert(
    fc.property(origins, originsMs => {
      const audioClock = createAudioClock(createSample(1000, 0));
      const getPositionMs = clockMs =>
        clockMs - audioClock.getOriginMs(clockMs);

      const positionsMs = originsMs.flatMap((originMs, index) => {
        const clockMs = 1100 + 100 * index;
        const earlierPositionMs = getPositionMs(clockMs);
        audioClock.addSample(createSample(clockMs, originMs));
        return [earlierPositionMs, getPositionMs(clockMs + 1)];
      });

      expect(positionsMs).toEqual(positionsMs.toSorted((a, b) => a - b));
    }),
    { seed: 1 },
  );
});
