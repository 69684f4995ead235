import { scoreAttempt } from '@/domain/scoring/scoreAttempt';
import { getFingering } from '@/domain/theory/fingerings';
import { convertConcertToWritten } from '@/domain/theory/pitch';
import {
  listPlayableTransposes,
  resolveSemitoneShift,
} from '@/domain/theory/transposition';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import type { ValveChange } from '@/types/scoring';
import type { Music, TimeSignature } from '@/types/song';

/** In quarter notes. Restated from the file format, so that the app's meter table is checked too. */
const BEAT_COUNTS: Record<TimeSignature, { measure: number; pulse: number }> = {
  '4/4': { measure: 4, pulse: 1 },
  '3/4': { measure: 3, pulse: 1 },
  '6/8': { measure: 3, pulse: 1.5 },
};

/** Shorter gaps are rounding in triplet beats such as 0.33. */
const MIN_REST_BEATS = 0.05;

/** A press at the start of each note and a release at each gap, from the stored beats alone. */
const listPerfectChanges = (
  music: Music,
  semitoneShift: number,
): ValveChange[] => {
  const { measure: measureBeats, pulse: pulseBeats } =
    BEAT_COUNTS[music.timeSig];
  const beatMs = 60_000 / music.tempoBpm / pulseBeats;
  const notes = music.measures.flatMap((measure, measureIndex) =>
    measure.notes.map(note => ({
      ...note,
      startBeat: measureIndex * measureBeats + note.startBeat,
    })),
  );
  const getTimeMs = (beat: number): number =>
    (beat - notes[0].startBeat) * beatMs;

  return notes.flatMap(({ midi, startBeat, durationBeats }, index) => {
    const valveMask =
      midi === null
        ? 0
        : getFingering(convertConcertToWritten(midi + semitoneShift)).valves;
    const press = { timeMs: getTimeMs(startBeat), valveMask };
    const endBeat = startBeat + durationBeats;
    const gapBeats = (notes[index + 1]?.startBeat ?? Infinity) - endBeat;
    return gapBeats < MIN_REST_BEATS
      ? [press]
      : [press, { timeMs: getTimeMs(endBeat), valveMask: 0 }];
  });
};

/** Whether perfect play of `music` at its own tempo is clean in every playable key. */
export const isCleanUnderPerfectPlay = (music: Music): boolean =>
  listPlayableTransposes(music).every(
    transpose =>
      scoreAttempt(
        buildTimeline(music, transpose, music.tempoBpm),
        listPerfectChanges(music, resolveSemitoneShift(music, transpose)!),
      ).clean,
  );
