import { MAX_MEASURE_COUNT } from '@/domain/limits';
import {
  buildMeasures,
  listMusicEvents,
  type MusicEvent,
} from '@/domain/music/events';
import { getTickDurationMs, METERS } from '@/domain/music/ticks';
import type { Music, TimeSignature } from '@/types/song';

const MAX_TAKE_DURATION_MS = 5 * 60_000;
const BLOCK_MEASURE_COUNT = 12;

/** What the player chooses before recording. */
export type TakeSetup = Omit<Music, 'measures'>;

const getMeasureDurationMs = ({ timeSig, tempoBpm }: TakeSetup): number =>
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

/** The notes of the last two blocks of measures, which bounds the cost of engraving a long take. */
export const listRecentNotes = (
  notes: readonly MusicEvent[],
  timeSig: TimeSignature,
): MusicEvent[] => {
  const blockTicks = BLOCK_MEASURE_COUNT * METERS[timeSig].measureTicks;
  const lastBlockIndex = Math.floor(
    (notes.at(-1)?.startTick ?? 0) / blockTicks,
  );
  return notes.filter(
    note => note.startTick >= (lastBlockIndex - 1) * blockTicks,
  );
};
