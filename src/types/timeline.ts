/** Milliseconds from the start of the pass, which is the start of its first event. */
export type TimeSpan = { startMs: number; endMs: number };

/** Both pitches are transposed, and both are `null` for a rest. */
export type TimelineEvent = TimeSpan & {
  concertMidi: number | null;
  writtenMidi: number | null;
};

export type TimelineChord = TimeSpan & {
  /** Transposed concert pitch classes; 0 is C. */
  bassPitchClass: number;
  pitchClasses: number[];
};

export type TimelineClick = { timeMs: number; isDownbeat: boolean };

/** One pass of some music at one tempo and key. Synthesis, playhead and scoring share it. */
export type Timeline = {
  /** Indexed by `eventIndex`. */
  events: TimelineEvent[];
  chords: TimelineChord[];
  /** Metronome clicks from 0 up to `loopDurationMs`. */
  clicks: TimelineClick[];
  /** Clicks before the first pass. Their times are negative. */
  countInClicks: TimelineClick[];
  /** End of the last event. */
  durationMs: number;
  /** `durationMs` padded to whole measures: the period of a loop. */
  loopDurationMs: number;
  /** The tick at time `timeMs` is `startTick + timeMs / tickDurationMs`. Above 0 with a pickup. */
  startTick: number;
  tickDurationMs: number;
};
