import { buildTransitionDrill } from '@/domain/drills/buildTransitionDrill';
import { getLocalDate } from '@/domain/progress/localDate';
import { SEMITONES_PER_OCTAVE } from '@/domain/theory/pitch';
import type { Attempt } from '@/types/attempt';
import type { PassReview } from '@/types/scoring';
import type { MeasureRange, Music } from '@/types/song';
import type { Timeline } from '@/types/timeline';

/** What one pass plays: a whole song, or the `range` of it that `music` holds. */
export type Passage = {
  music: Music;
  range: MeasureRange;
  transpose: number;
  tempoBpm: number;
  timeline: Timeline;
};

export type CompletedPass = {
  /** Also the id of the attempt, which makes a repeated save harmless. */
  id: string;
  startedAt: Date;
  passage: Passage;
  review: PassReview;
};

export const buildAttempt = (
  songId: string,
  { id, startedAt, passage, review }: CompletedPass,
): Attempt => ({
  id,
  songId,
  startedAt: startedAt.toISOString(),
  localDate: getLocalDate(startedAt),
  ...passage.range,
  tempoBpm: passage.tempoBpm,
  transpose: passage.transpose,
  notesTotal: review.notesTotal,
  notesCorrect: review.notesCorrect,
  scorePct: review.scorePct,
  clean: review.clean,
  durationSec: Math.round(passage.timeline.durationMs / 1000),
});

export const hasMissedNotes = ({ review }: CompletedPass): boolean =>
  review.noteOutcomes.some(outcome => !outcome.correct);

/** A drill of the missed notes, in the key and at the tempo of the pass. */
export const buildMistakeDrill = ({ passage, review }: CompletedPass): Music =>
  buildTransitionDrill(
    review.noteOutcomes.filter(outcome => !outcome.correct),
    {
      concertKey:
        (passage.music.concertKey + passage.transpose + SEMITONES_PER_OCTAVE) %
        SEMITONES_PER_OCTAVE,
      mode: passage.music.mode,
      tempoBpm: passage.tempoBpm,
    },
  );
