import fc from 'fast-check';

import {
  buildClickTimeline,
  buildTimeline,
} from '@/domain/timeline/buildTimeline';
import { systemClock } from '@/platform/systemClock';
import { PlaybackController } from '@/services/playback/PlaybackController';

import { FakeAudioOutput } from '../../../dev/fakes/FakeAudioOutput';
import { FakeKeepAwake } from '../../../dev/fakes/FakeKeepAwake';
import {
  buildMelody,
  createProgram,
  listOnsetsMs,
  listQuarterNotes,
} from '../../support/audio';

const FIVE_MINUTES_MS = 300_000;

const advanceTimers = durationMs => jest.advanceTimersByTimeAsync(durationMs);

/** For minutes of polling: `advanceTimersByTimeAsync` waits for a real timer at every step. */
const advancePolling = async durationMs => {
  const endMs = performance.now() + durationMs;
  while (performance.now() < endMs - 1000) {
    jest.advanceTimersToNextTimer();
    await new Promise(jest.requireActual('node:timers').setImmediate);
  }
  await advanceTimers(endMs - performance.now());
};

const createPlayback = (programOverrides = {}, outputOverrides = {}) => {
  const audioOutput = Object.assign(new FakeAudioOutput(), outputOverrides);
  const keepAwake = new FakeKeepAwake();
  const states = [{ status: 'stopped' }];
  const endReasons = [];
  const controller = new PlaybackController(
    { audioOutput, keepAwake, clock: systemClock },
    state => states.push(state),
    reason => endReasons.push(reason),
  );
  controller.setProgram(createProgram(programOverrides));
  const getState = () => states.at(-1);
  return { audioOutput, keepAwake, controller, states, endReasons, getState };
};

const startPlayback = async (programOverrides, outputOverrides) => {
  const playback = createPlayback(programOverrides, outputOverrides);
  playback.controller.start();
  await advanceTimers(1000);
  return playback;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('synchronization', () => {
  it('follows audio that starts 450 ms late', async () => {
    const { getState } = await startPlayback({}, { startDelayMs: 450 });

    const requestMs = performance.now() - 1000;

    expect(getState().run.getPassStartMs(0)).toBeCloseTo(requestMs + 2650);
  });

  it('maps a clock time to a pass and a time within it', async () => {
    const { run } = (await startPlayback({ passCount: 3 })).getState();

    const position = run.getPosition(run.getPassStartMs(0) + 4300);

    expect(position).toEqual({ passIndex: 2, timeMs: expect.closeTo(300) });
  });

  it('keeps the last pass of a five-minute loop within 5 ms of its audio', async () => {
    const inputs = fc.record({
      tempoBpm: fc.integer({ min: 40, max: 240 }),
      timeSig: fc.constantFrom('4/4', '3/4', '6/8'),
      startDelayMs: fc.integer({ min: 0, max: 450 }),
      positionDelayMs: fc.integer({ min: 0, max: 6 }),
      driftPpm: fc.integer({ min: -300, max: 300 }),
    });
    const expectLastPassInSync = async input => {
      const playbackRate = 1 + input.driftPpm / 1e6;
      const timeline = buildClickTimeline(input.timeSig, input.tempoBpm);
      const { audioOutput, controller, getState } = await startPlayback(
        { timeline, passCount: 'loop' },
        { ...input, playbackRate },
      );
      const { run } = getState();
      const { audioStartMs, file } = audioOutput.activePlayer;
      const lastPassOnsetMs = listOnsetsMs(file.getSamples()).at(
        -timeline.clicks.length,
      );
      const expectedStartMs = audioStartMs + lastPassOnsetMs / playbackRate;

      await advancePolling(expectedStartMs - performance.now());
      controller.stop();

      expect(lastPassOnsetMs).toBeGreaterThan(FIVE_MINUTES_MS - 12_000);
      expect(
        Math.abs(run.getPassStartMs(run.passCount - 1) - expectedStartMs),
      ).toBeLessThan(5);
    };

    await fc.assert(fc.asyncProperty(inputs, expectLastPassInSync), {
      seed: 1,
      numRuns: 5,
    });
  });

  it('counts in again after five minutes of looping', async () => {
    const { endReasons, getState } = await startPlayback({ passCount: 'loop' });
    const firstRun = getState().run;

    await advancePolling(FIVE_MINUTES_MS + 3000);

    expect(getState().run).not.toBe(firstRun);
    expect(getState().run.getPassStartMs(0)).toBeGreaterThan(performance.now());
    expect(endReasons).toEqual([]);
  });
});

describe('ending', () => {
  it('finishes only after late touches for the last note can have arrived', async () => {
    const { endReasons, getState } = await startPlayback();
    const passEndMs = getState().run.getPassStartMs(1);

    await advanceTimers(passEndMs + 700 - performance.now());
    const earlyReasons = [...endReasons];
    await advanceTimers(200);

    expect([earlyReasons, endReasons]).toEqual([[], ['finished']]);
  });

  it.each(['interrupt', 'stall'])(
    'reports an interruption and releases the player after %s',
    async fault => {
      const { audioOutput, endReasons } = await startPlayback();

      audioOutput.activePlayer[fault]();
      await advanceTimers(900);

      expect(endReasons).toEqual(['interrupted']);
      expect(audioOutput.loadedPlayers.size).toBe(0);
    },
  );

  it.each([
    { failsWrites: true },
    { failsLoads: true },
    { startDelayMs: Infinity },
  ])('reports a failure with %o', async fault => {
    const { endReasons } = await startPlayback({}, fault);

    await advanceTimers(4000);

    expect(endReasons).toEqual(['failed']);
  });

  it('reports no reason for a requested stop', async () => {
    const { controller, endReasons } = await startPlayback();

    controller.stop();
    await advanceTimers(10_000);

    expect(endReasons).toEqual([]);
  });

  it('releases a player that loads after the stop, without playing it', async () => {
    const { audioOutput, controller } = createPlayback(
      {},
      { loadDelayMs: 200 },
    );
    controller.start();
    await advanceTimers(100);

    controller.stop();
    await advanceTimers(200);

    expect(audioOutput.startedPlayers).toEqual([]);
    expect(audioOutput.loadedPlayers.size).toBe(0);
  });

  it('keeps the screen awake until the end', async () => {
    const { keepAwake } = await startPlayback();
    const wasActive = keepAwake.isActive;

    await advanceTimers(5000);

    expect([wasActive, keepAwake.isActive]).toEqual([true, false]);
  });
});

describe('preparation', () => {
  const longTimeline = buildTimeline(buildMelody(listQuarterNotes(80)), 0, 120);

  it('starts a preloaded program without writing again', async () => {
    const { audioOutput, controller } = createPlayback({ preload: true });
    await advanceTimers(0);
    audioOutput.failsWrites = true;

    controller.start();
    await advanceTimers(0);

    expect(audioOutput.activePlayer).toBeDefined();
  });

  it('renders again after a failed preload', async () => {
    const { audioOutput, controller } = createPlayback(
      { preload: true },
      { failsWrites: true },
    );
    await advanceTimers(0);
    audioOutput.failsWrites = false;

    controller.start();
    await advanceTimers(0);

    expect(audioOutput.activePlayer).toBeDefined();
  });

  it('renders again when the system has emptied the cache', async () => {
    const { audioOutput, controller, endReasons } = createPlayback({
      preload: true,
    });
    await advanceTimers(0);
    audioOutput.files.clear();

    controller.start();
    await advanceTimers(0);

    expect(audioOutput.activePlayer).toBeDefined();
    expect(endReasons).toEqual([]);
  });

  it('restarts once, with the last of several quick changes', async () => {
    const { audioOutput, controller, getState } = await startPlayback();

    for (const tempoBpm of [125, 130, 150]) {
      const timeline = buildClickTimeline('4/4', tempoBpm);
      controller.setProgram(createProgram({ timeline }));
      await advanceTimers(200);
    }
    await advanceTimers(200);

    expect(audioOutput.startedPlayers).toHaveLength(2);
    expect(getState().run.passDurationMs).toBe(1600);
  });

  it('reports the progress of a slow write', async () => {
    const { getState } = await startPlayback(
      { timeline: longTimeline },
      { writeDelayMs: 45 },
    );

    expect(getState()).toEqual({
      status: 'preparing',
      progress: expect.closeTo(0.4, 1),
    });
  });

  it('shows no preparing state for a quick write', async () => {
    const { states } = await startPlayback({}, { writeDelayMs: 10 });

    expect(states.map(state => state.status)).not.toContain('preparing');
  });

  it('deletes the partial file when preparation is cancelled', async () => {
    const { audioOutput, controller } = await startPlayback(
      { timeline: longTimeline },
      { writeDelayMs: 45 },
    );

    controller.stop();
    await advanceTimers(100);

    expect(audioOutput.files.size).toBe(0);
  });

  it('deletes the file of a replaced program', async () => {
    const { audioOutput, controller } = await startPlayback();

    controller.setProgram(null);
    await advanceTimers(0);

    expect(audioOutput.files.size).toBe(0);
  });
});

it.each([
  [false, 1],
  [true, 0],
])(
  'with duringRecording %s sets the audio category %i times',
  async (duringRecording, expectedCount) => {
    const { audioOutput } = await startPlayback({ duringRecording });

    expect(audioOutput.categoryChangeCount).toBe(expectedCount);
  },
);
