import type { Music } from '@/types/song';

import type { SongProblem } from './problems';
import { MAX_MEASURE_COUNT } from '../limits';
import {
  convertBeatsToTicks,
  convertTicksToBeats,
  METERS,
  TICKS_PER_QUARTER,
} from '../music/ticks';

/** 0.01 beat, plus binary rounding: 1 - 0.99 evaluates to more than 0.01. */
const GRID_TOLERANCE_BEATS = 0.01 + 1e-9;
const SIXTEENTH_TICKS = TICKS_PER_QUARTER / 4;
const TRIPLET_TICKS = TICKS_PER_QUARTER / 3;

const isOnGrid = (beats: number): boolean => {
  const ticks = convertBeatsToTicks(beats);
  return (
    Math.abs(beats - convertTicksToBeats(ticks)) <= GRID_TOLERANCE_BEATS &&
    (ticks % SIXTEENTH_TICKS === 0 || ticks % TRIPLET_TICKS === 0)
  );
};

/** Whether one tick lies inside a beat on the sixteenth grid, and the other inside the same beat on the triplet grid. */
const hasMixedGrids = (firstTick: number, secondTick: number): boolean =>
  Math.floor(firstTick / TICKS_PER_QUARTER) ===
    Math.floor(secondTick / TICKS_PER_QUARTER) &&
  firstTick % TICKS_PER_QUARTER !== 0 &&
  (firstTick % SIXTEENTH_TICKS === 0) !== (secondTick % SIXTEENTH_TICKS === 0);

/** Checks the timing of every event. Each measure's notes must be in time order. */
export const findRhythmProblem = ({
  timeSig,
  measures,
}: Music): SongProblem | null => {
  const { measureTicks } = METERS[timeSig];
  let previousEndTick = 0;

  for (const [measureIndex, { notes }] of measures.entries()) {
    const barlineTick = measureIndex * measureTicks;
    for (const { startBeat, durationBeats } of notes) {
      const endBeat = startBeat + durationBeats;
      const startTick = barlineTick + convertBeatsToTicks(startBeat);
      const endTick = barlineTick + convertBeatsToTicks(endBeat);

      if (startTick < barlineTick || startTick >= barlineTick + measureTicks) {
        return { code: 'outsideMeasure', measureIndex };
      }
      if (endTick <= startTick) {
        return { code: 'tooShort', measureIndex };
      }
      if (endTick > MAX_MEASURE_COUNT * measureTicks) {
        return { code: 'tooManyMeasures', measureIndex };
      }
      if (!isOnGrid(startBeat) || !isOnGrid(endBeat)) {
        return { code: 'offGrid', measureIndex };
      }
      if (startTick < previousEndTick) {
        return { code: 'overlap', measureIndex };
      }
      if (
        hasMixedGrids(previousEndTick, startTick) ||
        hasMixedGrids(startTick, endTick)
      ) {
        return { code: 'mixedGrids', measureIndex };
      }
      previousEndTick = endTick;
    }
  }
  return null;
};
