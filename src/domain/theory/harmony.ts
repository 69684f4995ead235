import { convertBeatsToTicks, METERS } from '@/domain/music/ticks';
import type { KeyMode, Measure, Music } from '@/types/song';

import { getChordPitchClasses, transposeChordSymbol } from './chords';
import { getPitchClass } from './pitch';

/** The triads of C major and C minor, in order of preference. */
const TRIADS_IN_C: Record<KeyMode, string[]> = {
  major: ['C', 'G', 'F', 'Am', 'Dm', 'Em'],
  minor: ['Cm', 'G', 'Fm', 'Ab', 'Eb', 'Bb'],
};

const chooseChord = (
  measure: Measure,
  candidates: readonly string[],
  pulseTicks: number,
): string | null => {
  const accentedPitchClasses = measure.notes.flatMap(({ midi, startBeat }) =>
    midi !== null && convertBeatsToTicks(startBeat) % pulseTicks === 0
      ? [getPitchClass(midi)]
      : [],
  );
  const matchCounts = candidates.map(symbol => {
    const { tones } = getChordPitchClasses(symbol);
    return accentedPitchClasses.filter(tone => tones.includes(tone)).length;
  });
  const maxMatchCount = Math.max(...matchCounts);
  return maxMatchCount > 0
    ? candidates[matchCounts.indexOf(maxMatchCount)]
    : null;
};

/**
 * Gives each measure the triad of the key that contains most of its on-beat
 * notes, or no chord if no triad contains any.
 */
export const harmonizeMusic = (music: Music): Music => {
  const candidates = TRIADS_IN_C[music.mode].map(symbol =>
    transposeChordSymbol(symbol, music.concertKey),
  );
  const { pulseTicks } = METERS[music.timeSig];
  return {
    ...music,
    measures: music.measures.map(measure => ({
      ...measure,
      chord: chooseChord(measure, candidates, pulseTicks),
    })),
  };
};
