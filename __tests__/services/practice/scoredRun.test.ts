import fc from 'fast-check';

import { scoreAttempt } from '@/domain/scoring/scoreAttempt';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { systemClock } from '@/platform/systemClock';
import { PlaybackController } from '@/services/playback/PlaybackController';
import { startScoredRun } from '@/services/practice/scoredRun';
import { createValveLog } from '@/services/practice/valveLog';

import { FakeAudioOutput } from '../../../dev/fakes/FakeAudioOutput';
import { FakeKeepAwake } from '../../../dev/fakes/FakeKeepAwake';
import { DEFAULT_SOUND } from '../../support/audio';
import {
  buildChanges,
  buildEvenMusic,
  listPerfectChanges,
  RUN_MIDIS,
} from '../../support/scoring';

/** Four notes of 500 ms, after a count-in of 2 s. */
const TIMELINE = buildTimeline(buildEvenMusic(RUN_MIDIS), 0, 120);
const PASS_MS = 2000;
const PERFECT_CHANGES = listPerfectChanges(TIMELINE);

/** Times given to the returned functions count from `firstNoteMs`. */
const startRun = ({
  passCount = 1,
  firstNoteMs = performance.now() + 2000,
  ...overrides
} = {}) => {
  const valveLog = createValveLog();
  const listener = {
    onProgress: jest.fn(),
    onPlayheadRamp: jest.fn(),
    onCreditRamp: jest.fn(),
    onPassComplete: jest.fn(),
    onEnd: jest.fn(),
  };
  valveLog.recordTouch(performance.now(), 0);
  const stop = startScoredRun({
    timeline: TIMELINE,
    playback: {
      passCount,
      getPassStartMs: passIndex => firstNoteMs + passIndex * PASS_MS,
    },
    isLooping: passCount > 1,
    latencyOffsetMs: 0,
    selectedAlternates: {},
    valveLog,
    clock: systemClock,
    ...listener,
    ...overrides,
  });
  return {
    ...listener,
    stop,
    valveLog,
    getProgress: () => listener.onProgress.mock.lastCall[0],
    listReviews: () => listener.onPassComplete.mock.calls.map(call => call[0]),
    advanceTo: timeMs =>
      jest.advanceTimersByTime(firstNoteMs + timeMs - performance.now()),
    scheduleChanges: (changes, { offsetMs = 0, deliveryDelayMs = 0 } = {}) =>
      changes.forEach(({ timeMs, valveMask }) => {
        const timestamp = firstNoteMs + offsetMs + timeMs;
        setTimeout(
          () => valveLog.recordTouch(timestamp, valveMask),
          timestamp + deliveryDelayMs - performance.now(),
        );
      }),
  };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('live feedback', () => {
  it('counts down the clicks of the count-in', () => {
    const run = startRun();

    run.advanceTo(0);

    expect(
      run.onProgress.mock.calls.map(([progress]) => progress.countInNumber),
    ).toEqual([4, 3, 2, 1, null]);
  });

  it('marks each note as it ends and highlights the next', () => {
    const run = startRun();
    run.scheduleChanges(buildChanges([0, 5]));

    run.advanceTo(1001);

    expect(run.getProgress()).toMatchObject({
      eventIndex: 2,
      results: [true, false],
      streakCount: 0,
    });
  });

  it('corrects a provisional miss when its event is delivered late', () => {
    const run = startRun();
    run.scheduleChanges(buildChanges([205, 5]), { deliveryDelayMs: 300 });
    run.advanceTo(501);
    expect(run.getProgress().results).toEqual([false]);

    run.advanceTo(600);

    expect(run.getProgress().results).toEqual([true]);
  });

  it('fills the credit meter from the moment that the right valves are held', () => {
    const run = startRun();
    run.scheduleChanges(buildChanges([150, 5]));

    run.advanceTo(150);

    expect(run.onCreditRamp).toHaveBeenLastCalledWith({
      from: 0,
      to: 0.75,
      durationMs: 300,
    });
  });

  it('holds the credit meter when the valves are released', () => {
    const run = startRun();
    run.scheduleChanges(buildChanges([0, 5], [250, 0]));

    run.advanceTo(250);

    expect(run.onCreditRamp.mock.lastCall[0]).toMatchObject({
      from: 0.5,
      to: 0.5,
    });
  });

  it('delays the playhead by the latency offset', () => {
    const run = startRun({ latencyOffsetMs: 200 });

    run.advanceTo(200);

    expect(run.onPlayheadRamp).toHaveBeenLastCalledWith({
      from: 0,
      to: 48,
      durationMs: 2000,
    });
  });
});

it('reports a pass 300 ms plus the latency offset after its end', () => {
  const run = startRun({ latencyOffsetMs: 200 });
  run.scheduleChanges(PERFECT_CHANGES, { offsetMs: 200 });
  run.advanceTo(PASS_MS + 499);
  expect(run.listReviews()).toEqual([]);

  run.advanceTo(PASS_MS + 550);

  expect(run.listReviews()).toMatchObject([{ clean: true }]);
});

it.each([
  ['discards a pass that is stopped before its end', PASS_MS - 1, 0],
  ['keeps a pass that is stopped just after its end', PASS_MS + 1, 1],
  ['reports a pass once although it is stopped later', PASS_MS + 400, 1],
])('%s', (_title, stopMs, reviewCount) => {
  const run = startRun();
  run.scheduleChanges(PERFECT_CHANGES);
  run.advanceTo(stopMs);

  run.stop();
  run.stop();
  run.advanceTo(10_000);

  expect(run.listReviews()).toHaveLength(reviewCount);
});

describe('a loop', () => {
  const startPerfectLoop = (passCount, playedPassCount = passCount) => {
    const run = startRun({ passCount });
    for (let index = 0; index < playedPassCount; index++) {
      run.scheduleChanges(PERFECT_CHANGES, { offsetMs: index * PASS_MS });
    }
    return run;
  };

  it('scores every pass of five minutes', () => {
    const run = startPerfectLoop(150);

    run.advanceTo(150 * PASS_MS + 400);

    expect(run.listReviews().filter(review => review.clean)).toHaveLength(150);
  });

  it('keeps only recent valve changes in memory', () => {
    const run = startPerfectLoop(50);

    run.advanceTo(50 * PASS_MS);

    expect(run.valveLog.getChanges().length).toBeLessThan(12);
  });

  it('continues the notes in a row into the next pass', () => {
    const run = startPerfectLoop(2);

    run.advanceTo(PASS_MS + 501);

    expect(run.getProgress()).toMatchObject({
      results: [true],
      streakCount: 5,
    });
  });

  it('ends after a pass without input', () => {
    const run = startRun({ passCount: 5 });

    run.advanceTo(5 * PASS_MS);

    expect(run.listReviews()).toHaveLength(1);
    expect(run.onEnd.mock.calls).toEqual([['noInput']]);
  });

  it('ends after five minutes without a touch', () => {
    const run = startRun({ passCount: 200 });
    run.scheduleChanges(buildChanges([0, 5]));
    run.advanceTo(299_000);
    expect(run.onEnd).not.toHaveBeenCalled();

    run.advanceTo(300_100);

    expect(run.onEnd.mock.calls).toEqual([['idle']]);
  });
});

describe('for any performance', () => {
  /** Each note is pressed up to 400 ms late, and some with other valves. */
  const changesArbitrary = fc.tuple(
    ...PERFECT_CHANGES.map(({ timeMs, valveMask }) =>
      fc.record({
        timeMs: fc.integer({ min: timeMs, max: timeMs + 400 }),
        valveMask: fc.constantFrom(valveMask, valveMask, 7),
      }),
    ),
  );

  const listResults = score => score.notes.map(note => note.correct);

  it('gives the same result when events are delivered 300 ms late', () => {
    const expectSameResult = changes => {
      const run = startRun();
      run.scheduleChanges(changes, { deliveryDelayMs: 300 });

      run.advanceTo(PASS_MS + 400);

      expect(run.listReviews().map(listResults)).toEqual([
        listResults(scoreAttempt(TIMELINE, changes)),
      ]);
    };

    fc.assert(fc.property(changesArbitrary, expectSameResult), {
      seed: 20270110,
    });
  });

  it('gives the same result when the audio starts 450 ms late', async () => {
    const expectSameResult = async changes => {
      const audioOutput = new FakeAudioOutput();
      audioOutput.startDelayMs = 450;
      const onStateChange = jest.fn();
      const controller = new PlaybackController(
        { audioOutput, keepAwake: new FakeKeepAwake(), clock: systemClock },
        onStateChange,
        jest.fn(),
      );
      controller.setProgram({
        timeline: TIMELINE,
        sound: DEFAULT_SOUND,
        countIn: true,
        passCount: 1,
      });
      controller.start();
      await jest.advanceTimersByTimeAsync(1000);
      const run = startRun({
        playback: onStateChange.mock.lastCall[0].run,
        firstNoteMs: audioOutput.activePlayer.audioStartMs + 2200,
      });
      run.scheduleChanges(changes);

      await jest.advanceTimersByTimeAsync(5000);

      expect(run.listReviews().map(listResults)).toEqual([
        listResults(scoreAttempt(TIMELINE, changes)),
      ]);
    };

    await fc.assert(fc.asyncProperty(changesArbitrary, expectSameResult), {
      seed: 20270110,
      numRuns: 15,
    });
  });
});
