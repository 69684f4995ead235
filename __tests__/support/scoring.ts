import { buildMeasures } from '@/domain/music/events';
import { TICKS_PER_QUARTER } from '@/domain/music/ticks';
import { getPrintedValveMask } from '@/domain/theory/fingerings';
import { convertWrittenToConcert } from '@/domain/theory/pitch';

/** Valve changes from `[timeMs, valveMask]` pairs. */
export const buildChanges = (...pairs) =>
  pairs.map(([timeMs, valveMask]) => ({ timeMs, valveMask }));

/** Presses the printed fingering of each event `delayMs` after its start. */
export const listPerfectChanges = (timeline, delayMs = 0) =>
  timeline.events.map(({ startMs, writtenMidi }) => ({
    timeMs: startMs + delayMs,
    valveMask: writtenMidi === null ? 0 : getPrintedValveMask(writtenMidi, {}),
  }));

/** Written D4, E4, F4 and A♭4: every note needs a different, closed fingering. */
export const RUN_MIDIS = [62, 64, 65, 68];
export const RUN_FINGERINGS = ['13', '12', '1', '23'];

/** Music in written C major and 4/4, with one note of `durationBeats` for each of `writtenMidis`. */
export const buildEvenMusic = (writtenMidis, durationBeats = 1) => ({
  concertKey: 10,
  mode: 'major' as const,
  tempoBpm: 120,
  timeSig: '4/4' as const,
  measures: buildMeasures(
    writtenMidis.map((writtenMidi, index) => ({
      startTick: index * durationBeats * TICKS_PER_QUARTER,
      durationTicks: durationBeats * TICKS_PER_QUARTER,
      concertMidi: writtenMidi && convertWrittenToConcert(writtenMidi),
      accidental: 'none',
    })),
    '4/4',
  ),
});

export const repeatItems = (items, repeatCount) =>
  Array.from({ length: repeatCount }, () => items).flat();
