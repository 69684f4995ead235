import { MAX_MEASURE_COUNT } from '@/domain/limits';
import {
  buildMeasures,
  listMusicEvents,
  type MusicEvent,
} from '@/domain/music/events';
import { getTickDurationMs, METERS } from '@/domain/music/ticks';
import type { Music } from '@/types/song';

const MAX_TAKE_DURATION_MS = 5 * 60_000;

/** What the player chooses before recording. */
export type TakeSetup = Omit<Music, 'measures'>;

export const getMeasureDurationMs = ({
  timeSig,
  tempoBpm,
}: TakeSetup): number =>
  METERS[timeSig].measureTicks * getTickDurationMs(timeSig, tempoBpm);

/** Five minutes, or less where they exceed a song's measures. The last note may round into one more. */
export const getMaxTakeDurationMs = (setup: TakeSetup): number =>
  Math.min(
    MAX_TAKE_DURATION_MS,
    (MAX_MEASURE_COUNT - 1) * getMeasureDurationMs(setup),
  );

/**
 * Music that starts with the measure of the first of `notes`, which makes a
 * late entry a pickup, and that has a rest wherever two notes leave a gap.
 */
export const buildTakeMusic = (
  notes: readonly MusicEvent[],
  setup: TakeSetup,
): Music => {
  const { timeSig } = setup;
  const firstTick = notes.at(0)?.startTick ?? 0;
  const skippedTicks = firstTick - (firstTick % METERS[timeSig].measureTicks);
  const shiftedNotes = notes.map(note => ({
    ...note,
    startTick: note.startTick - skippedTicks,
  }));
  const events = listMusicEvents({
    timeSig,
    measures: buildMeasures(shiftedNotes, timeSig),
  });
  return { ...setup, measures: buildMeasures(events, timeSig) };
};
