import type { MusicEvent } from '@/domain/music/events';
import { TICKS_PER_QUARTER } from '@/domain/music/ticks';
import type { MusicKey } from '@/domain/theory/keys';
import { getPitchClass, SEMITONES_PER_OCTAVE } from '@/domain/theory/pitch';
import { KEY_MODES, type KeyMode } from '@/types/song';

/** Krumhansl and Kessler's key profiles (1982), by semitones above the tonic. */
const KEY_PROFILES: Record<KeyMode, number[]> = {
  major: [
    6.35, 2.23, 3.48, 2.33, 4.38, 4.09, 2.52, 5.19, 2.39, 3.66, 2.29, 2.88,
  ],
  minor: [
    6.33, 2.68, 3.52, 5.38, 2.6, 3.53, 2.54, 4.75, 3.98, 2.69, 3.34, 3.17,
  ],
};

const MIN_PITCH_CLASS_COUNT = 3;
/** Keeps one held note from outweighing a whole phrase. */
const MAX_WEIGHT_TICKS = TICKS_PER_QUARTER;

/** Zero mean and unit length, so that a dot product ranks as a correlation does. */
const standardizeProfile = (profile: number[]): number[] => {
  const mean = profile.reduce((sum, value) => sum + value) / profile.length;
  const deviations = profile.map(value => value - mean);
  const length = Math.hypot(...deviations);
  return deviations.map(deviation => deviation / length);
};

/** The key whose profile best fits how long each pitch sounds; `null` for too few pitches. */
export const suggestKey = (events: readonly MusicEvent[]): MusicKey | null => {
  const ticksByPitchClass = new Array<number>(SEMITONES_PER_OCTAVE).fill(0);
  for (const { concertMidi, durationTicks } of events) {
    if (concertMidi !== null) {
      ticksByPitchClass[getPitchClass(concertMidi)] += Math.min(
        durationTicks,
        MAX_WEIGHT_TICKS,
      );
    }
  }
  if (ticksByPitchClass.filter(Boolean).length < MIN_PITCH_CLASS_COUNT) {
    return null;
  }

  const candidates = KEY_MODES.flatMap(mode => {
    const weights = standardizeProfile(KEY_PROFILES[mode]);
    return ticksByPitchClass.map((_, concertKey) => ({
      key: { concertKey, mode },
      fit: weights.reduce(
        (sum, weight, interval) =>
          sum +
          weight * ticksByPitchClass[getPitchClass(concertKey + interval)],
        0,
      ),
    }));
  });
  return candidates.sort((left, right) => right.fit - left.fit)[0].key;
};
