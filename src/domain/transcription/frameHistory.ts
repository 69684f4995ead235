import { getMedian } from '@/utils/median';

import { HOP_DURATION_MS, type Frame } from './frameAnalyzer';
import { isTonguedTrough, measureSteepestChange } from './tonguing';

const MIN_STABLE_DURATION_MS = 80;
const STABLE_FRAME_COUNT = Math.ceil(MIN_STABLE_DURATION_MS / HOP_DURATION_MS);
/** Wide enough for the crest of a vibrato. */
const MAX_SPREAD_SEMITONES = 0.7;
/** Between the two halves of the 80 ms. A scoop moves faster. */
const MAX_DRIFT_SEMITONES = 0.35;
const MIN_NOTE_CLARITY = 0.7;

/** An attack starts at this fraction of its rise in dB, and at most `ONSET_RANGE_DB` under its note. */
const ONSET_RISE_FRACTION = 0.15;
const ONSET_RANGE_DB = 20;
/** The most that a scoop or a vibrato moves within two hops. */
const MAX_GLIDE_SEMITONES = 0.6;

export type StablePitch = {
  midi: number;
  /** Highest minus lowest pitch, in semitones. */
  spread: number;
  levelDb: number;
  startMs: number;
  endMs: number;
};

/** How a stable pitch rose from the quietest point before it. */
export type Attack = {
  onsetMs: number;
  riseDb: number;
  /** The tongue made the trough, and not a vibrato or a room. */
  isTongued: boolean;
  /** The pitch arrived without the step or the break that a valve makes. */
  isGlide: boolean;
};

const computeMean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;

/** The pitch that the last 80 ms of `frames` hold, if they hold one. */
export const findStablePitch = (
  frames: readonly Frame[],
): StablePitch | null => {
  const window = frames.slice(-STABLE_FRAME_COUNT);
  const midis = window.flatMap(frame => frame.midi ?? []);
  if (midis.length < STABLE_FRAME_COUNT) {
    return null;
  }
  const spread = Math.max(...midis) - Math.min(...midis);
  const halfCount = Math.floor(STABLE_FRAME_COUNT / 2);
  const drift =
    getMedian(midis.slice(-halfCount)) - getMedian(midis.slice(0, halfCount));
  if (
    spread > MAX_SPREAD_SEMITONES ||
    Math.abs(drift) > MAX_DRIFT_SEMITONES ||
    computeMean(window.map(frame => frame.clarity)) < MIN_NOTE_CLARITY
  ) {
    return null;
  }
  return {
    midi: computeMean(midis),
    spread,
    levelDb: getMedian(window.map(frame => frame.levelDb)),
    startMs: window[0].timeMs,
    endMs: window[STABLE_FRAME_COUNT - 1].timeMs,
  };
};

/** `stablePitch` ends `frames`. Its trough is searched back to `earliestMs`. */
export const findAttack = (
  frames: readonly Frame[],
  stablePitch: StablePitch,
  earliestMs: number,
): Attack => {
  const levelsDb = frames.map(frame => frame.levelDb);
  const stableIndex = frames.length - STABLE_FRAME_COUNT;
  let troughIndex = stableIndex;
  for (let index = stableIndex; index >= 0; index--) {
    if (
      frames[index].timeMs >= earliestMs &&
      levelsDb[index] < levelsDb[troughIndex]
    ) {
      troughIndex = index;
    }
  }
  const troughDb = levelsDb[troughIndex];
  const riseDb = stablePitch.levelDb - troughDb;

  const onsetDb = Math.max(
    troughDb + ONSET_RISE_FRACTION * riseDb,
    stablePitch.levelDb - ONSET_RANGE_DB,
  );
  let onsetIndex = stableIndex;
  while (onsetIndex > troughIndex && levelsDb[onsetIndex - 1] >= onsetDb) {
    onsetIndex -= 1;
  }

  const midis = frames
    .filter(frame => frame.timeMs >= earliestMs - 2 * HOP_DURATION_MS)
    .map(frame => frame.midi ?? NaN);
  return {
    isGlide: measureSteepestChange(midis) <= MAX_GLIDE_SEMITONES,
    onsetMs: frames[onsetIndex].timeMs,
    riseDb,
    isTongued:
      stablePitch.startMs >= earliestMs &&
      isTonguedTrough(frames, troughIndex, riseDb),
  };
};
