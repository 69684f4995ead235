import type { Music, SongContent } from '@/types/song';

import { findTitleProblem } from './names';
import type { SongProblem } from './problems';
import { findRhythmProblem } from './validateRhythm';
import {
  MAX_MEASURE_COUNT,
  MAX_TEMPO_BPM,
  MAX_WRITTEN_MIDI,
  MIN_TEMPO_BPM,
  MIN_WRITTEN_MIDI,
} from '../limits';
import { normalizeChordSymbol } from '../theory/chords';
import { convertConcertToWritten } from '../theory/pitch';
import {
  findEasiestTranspose,
  resolveSemitoneShift,
} from '../theory/transposition';

const findHeaderProblem = ({
  title,
  tempoBpm,
  measures,
}: SongContent): SongProblem | null => {
  const titleProblem = findTitleProblem(title);
  if (titleProblem) {
    return {
      code: titleProblem === 'missing' ? 'titleMissing' : 'titleTooLong',
      measureIndex: null,
    };
  }
  if (
    !Number.isInteger(tempoBpm) ||
    tempoBpm < MIN_TEMPO_BPM ||
    tempoBpm > MAX_TEMPO_BPM
  ) {
    return { code: 'tempoOutOfBounds', measureIndex: null };
  }
  if (measures.length > MAX_MEASURE_COUNT) {
    return { code: 'tooManyMeasures', measureIndex: null };
  }
  return null;
};

const findChordProblem = ({ measures }: Music): SongProblem | null => {
  for (const [measureIndex, { chord }] of measures.entries()) {
    if (chord !== null && normalizeChordSymbol(chord) === null) {
      return { code: 'unreadableChord', measureIndex, subject: chord };
    }
  }
  return null;
};

const findOutOfRangeMeasureIndex = (
  { measures }: Music,
  transpose: number,
): number | null => {
  const isOutOfRange = (concertMidi: number): boolean => {
    const writtenMidi = convertConcertToWritten(concertMidi) + transpose;
    return writtenMidi < MIN_WRITTEN_MIDI || writtenMidi > MAX_WRITTEN_MIDI;
  };
  const measureIndex = measures.findIndex(({ notes }) =>
    notes.some(({ midi }) => midi !== null && isOutOfRange(midi)),
  );
  return measureIndex === -1 ? null : measureIndex;
};

const findPitchProblem = (content: SongContent): SongProblem | null => {
  const hasPitchedNote = content.measures.some(({ notes }) =>
    notes.some(({ midi }) => midi !== null),
  );
  if (!hasPitchedNote) {
    return { code: 'noPitchedNote', measureIndex: null };
  }
  if (findEasiestTranspose(content) === null) {
    return {
      code: 'rangeTooWide',
      measureIndex: findOutOfRangeMeasureIndex(content, 0),
    };
  }
  const { openingKey, defaultTranspose } = content;
  if (
    openingKey === 'fixed' &&
    resolveSemitoneShift(content, defaultTranspose) === null
  ) {
    return {
      code: 'noteOutOfRange',
      measureIndex: findOutOfRangeMeasureIndex(content, defaultTranspose),
    };
  }
  return null;
};

/** The rules that the editor, imported files and stored songs share. Returns the first problem. */
export const findSongProblem = (content: SongContent): SongProblem | null =>
  findHeaderProblem(content) ??
  findChordProblem(content) ??
  findRhythmProblem(content) ??
  findPitchProblem(content);
