export type SpelledPitchClass = {
  /** Letter index: 0 is C and 6 is B. */
  step: number;
  /** Semitones from the unaltered letter: -2 to 2. */
  alteration: number;
};

/** `octave` belongs to the letter, so C♭4 is MIDI 59. */
export type SpelledPitch = SpelledPitchClass & { octave: number };

/** Bitmask of held valves: 1 is the first, 2 the second and 4 the third. */
export type ValveMask = number;

/** Enabled alternate fingering, keyed by written MIDI number. */
export type SelectedAlternates = Readonly<Record<string, ValveMask>>;

/** Two consecutive written pitches. `fromWrittenMidi` is `null` after silence. */
export type NoteTransition = {
  fromWrittenMidi: number | null;
  toWrittenMidi: number;
};
