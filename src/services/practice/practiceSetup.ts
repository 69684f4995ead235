import { MAX_TEMPO_BPM, MIN_TEMPO_BPM, TEMPO_STEP_BPM } from '@/domain/limits';
import { SEMITONES_PER_OCTAVE } from '@/domain/theory/pitch';
import {
  listPlayableTransposes,
  resolveSemitoneShift,
} from '@/domain/theory/transposition';
import { sliceMusic } from '@/domain/timeline/sections';
import type { MeasureRange, Music } from '@/types/song';
import { clamp } from '@/utils/clamp';

/** The player's choices on one Practice screen. */
export type PracticeSetup = {
  tempoBpm: number;
  transpose: number;
  isLooping: boolean;
  /** The loop section, as an index into `listLoopSections`. */
  sectionIndex: number;
  isLearning: boolean;
  raisesTempoWhenClean: boolean;
  changesKeyWhenClean: boolean;
};

export const createPracticeSetup = (
  tempoBpm: number,
  transpose: number,
): PracticeSetup => ({
  tempoBpm,
  transpose,
  isLooping: false,
  sectionIndex: 0,
  isLearning: false,
  raisesTempoWhenClean: false,
  changesKeyWhenClean: false,
});

export const stepTempo = (tempoBpm: number, direction: 1 | -1): number =>
  clamp(tempoBpm + direction * TEMPO_STEP_BPM, MIN_TEMPO_BPM, MAX_TEMPO_BPM);

/** Wraps around, and skips from +6 past -6, which is the same key. */
const findNextTranspose = (music: Music, transpose: number): number => {
  const otherKeys = listPlayableTransposes(music).filter(
    candidate => (candidate - transpose) % SEMITONES_PER_OCTAVE !== 0,
  );
  return (
    otherKeys.find(candidate => candidate > transpose) ??
    otherKeys.at(0) ??
    transpose
  );
};

/** The tempo and key with which a loop continues after a clean pass. */
export const advanceAfterCleanPass = (
  music: Music,
  setup: PracticeSetup,
): Pick<PracticeSetup, 'tempoBpm' | 'transpose'> => ({
  tempoBpm: setup.raisesTempoWhenClean
    ? stepTempo(setup.tempoBpm, 1)
    : setup.tempoBpm,
  transpose: setup.changesKeyWhenClean
    ? findNextTranspose(music, setup.transpose)
    : setup.transpose,
});

/**
 * The measures of `range`, in the octave that they have in the whole of `music`
 * at `transpose`. On their own they might fit the range in another octave.
 */
export const extractExcerpt = (
  music: Music,
  range: MeasureRange,
  transpose: number,
): Music => {
  const octaveShift =
    (resolveSemitoneShift(music, transpose) ?? transpose) - transpose;
  const excerpt = sliceMusic(music, range);
  return {
    ...excerpt,
    measures: excerpt.measures.map(measure => ({
      ...measure,
      notes: measure.notes.map(note => ({
        ...note,
        midi: note.midi === null ? null : note.midi + octaveShift,
      })),
    })),
  };
};
