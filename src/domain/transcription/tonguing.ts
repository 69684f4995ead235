import type { Frame } from './frameAnalyzer';

/** The edges of a trough lie within this many frames of its lowest one. */
const EDGE_FRAME_COUNT = 5;
/** The least depth of a gap, and its least change within two hops. */
const MIN_GAP_DB = 6;
/** Background noise fills a gap, but the pitch then breaks off as well. */
const MIN_UNPITCHED_GAP_DB = 4;
/** A steep rise of this height is an attack even without a fall before it. */
export const MIN_DISTINCT_RISE_DB = 10;
/** The least rise after a gap that reverberation fills. */
const MIN_MASKED_RISE_DB = 3;
/** The fraction of its amplitude that a stopped note loses within two hops. */
const MIN_CUTOFF_FRACTION = 0.45;
/** An attack starts off pitch, whereas interfering reflections keep the pitch. */
const MIN_ATTACK_SPREAD_SEMITONES = 0.15;

/** The largest change within two hops; `NaN` if `values` has one. */
export const measureSteepestChange = (values: readonly number[]): number =>
  Math.max(
    ...values.slice(2).map((value, index) => Math.abs(value - values[index])),
  );

const hasCutoff = (fallingEdge: readonly Frame[]): boolean => {
  const amplitudes = fallingEdge.map(frame => 10 ** (frame.levelDb / 20));
  const minLoss = MIN_CUTOFF_FRACTION * Math.max(...amplitudes);
  return amplitudes
    .slice(2)
    .some((amplitude, index) => amplitudes[index] - amplitude >= minLoss);
};

const hasPitchDisturbance = (frames: readonly Frame[]): boolean => {
  const midis = frames.flatMap(frame => frame.midi ?? []);
  return (
    midis.length < frames.length ||
    Math.max(...midis) - Math.min(...midis) >= MIN_ATTACK_SPREAD_SEMITONES
  );
};

/** Whether the tongue made the trough at `troughIndex`, after which the level rises by `riseDb`. */
export const isTonguedTrough = (
  frames: readonly Frame[],
  troughIndex: number,
  riseDb: number,
): boolean => {
  const sliceFrames = (beforeCount: number, afterCount: number): Frame[] =>
    frames.slice(
      Math.max(0, troughIndex - beforeCount),
      troughIndex + afterCount + 1,
    );
  const trough = frames[troughIndex];
  const fallDb =
    Math.max(...sliceFrames(troughIndex, 0).map(frame => frame.levelDb)) -
    trough.levelDb;
  const depthDb = Math.min(fallDb, riseDb);
  const edges = sliceFrames(EDGE_FRAME_COUNT, EDGE_FRAME_COUNT);
  const isSteep =
    measureSteepestChange(edges.map(frame => frame.levelDb)) >= MIN_GAP_DB;
  if (
    (isSteep && riseDb >= MIN_DISTINCT_RISE_DB) ||
    (trough.midi === null && depthDb >= MIN_UNPITCHED_GAP_DB)
  ) {
    return true;
  }
  // A room can produce or mask any one of these cues, so two must agree.
  const cues = [
    isSteep && depthDb >= MIN_GAP_DB,
    hasCutoff(sliceFrames(EDGE_FRAME_COUNT, 0)),
    hasPitchDisturbance(sliceFrames(2, EDGE_FRAME_COUNT)),
  ];
  return riseDb >= MIN_MASKED_RISE_DB && cues.filter(Boolean).length >= 2;
};
