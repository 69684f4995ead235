import { clamp } from '@/utils/clamp';

import { HOP_DURATION_MS, type Frame } from './frameAnalyzer';
import {
  findAttack,
  findStablePitch,
  type Attack,
  type StablePitch,
} from './frameHistory';
import { MIN_DISTINCT_RISE_DB } from './tonguing';

const HISTORY_DURATION_MS = 300;
/** More than a vibrato swings, and less than a narrow semitone. */
const MIN_INTERVAL_SEMITONES = 0.65;
/** Until then a note's mean can still be its scoop, or one crest of its vibrato. */
const SETTLING_DURATION_MS = 300;
const MAX_SETTLING_SEMITONES = 1.25;
/** A flatter pitch is held, and so is no crest of a vibrato. */
const MIN_SETTLING_SPREAD_SEMITONES = 0.12;
/** A shorter pitch that slides on is the attack of the next one. */
const MAX_SCOOP_DURATION_MS = 90;
/** A sound this far under the recent peak is a release or an echo. */
const RELEASE_DB = 10;
/** The same for a weak attack on the last note's pitch, which its own tail can produce. */
const REPEAT_RELEASE_DB = 6;
/** Slower than a room fades, and faster than a diminuendo. */
const PEAK_DECAY_DB_PER_MS = 0.015;
/** The rise in level that tells a quiet note from the reverberation of a loud one. */
const MIN_QUIET_ATTACK_DB = 6;
/** The same for the pitch of a recent note, whose reverberation swells by itself. */
const MIN_QUIET_REPEAT_DB = 18;
/** A single reflection repeats the attack too, but within this time. */
const MAX_REFLECTION_DELAY_MS = 400;
const ECHO_SOURCE_NOTE_COUNT = 4;

export type TrackedNote = {
  /** Mean of the note's stable pitches, as fractional concert MIDI. */
  midi: number;
  startMs: number;
  endMs: number;
};

const isSamePitch = (note: TrackedNote, stablePitch: StablePitch): boolean =>
  Math.abs(stablePitch.midi - note.midi) < MIN_INTERVAL_SEMITONES;

const isSettling = (note: TrackedNote, stablePitch: StablePitch): boolean =>
  stablePitch.startMs - note.startMs < SETTLING_DURATION_MS &&
  stablePitch.spread >= MIN_SETTLING_SPREAD_SEMITONES &&
  Math.abs(stablePitch.midi - note.midi) < MAX_SETTLING_SEMITONES;

const isScoop = (note: TrackedNote): boolean =>
  note.endMs - note.startMs < MAX_SCOOP_DURATION_MS;

/** Segments a stream of frames into notes. Only the last note still changes. */
export class NoteTracker {
  readonly notes: TrackedNote[] = [];
  private readonly frames: Frame[] = [];
  /** Decaying maximum of the last note's level. */
  private peakDb = -Infinity;
  /** When the last note had first been stable for 80 ms. */
  private confirmedAtMs = -Infinity;
  /** When any pitch, an echo included, was last stable. */
  private lastStableAtMs = -Infinity;
  /** The number of pitches in the last note's mean. */
  private stablePitchCount = 0;

  addFrame(frame: Frame): void {
    this.frames.push(frame);
    if (frame.timeMs - this.frames[0].timeMs > HISTORY_DURATION_MS) {
      this.frames.shift();
    }
    this.peakDb -= PEAK_DECAY_DB_PER_MS * HOP_DURATION_MS;

    const stablePitch = findStablePitch(this.frames);
    if (!stablePitch) {
      return;
    }
    const attack = findAttack(this.frames, stablePitch, this.confirmedAtMs);
    if (!this.isEcho(stablePitch, attack)) {
      this.addStablePitch(stablePitch, attack);
    }
    this.lastStableAtMs = frame.timeMs;
  }

  private get lastNote(): TrackedNote | undefined {
    return this.notes[this.notes.length - 1];
  }

  private isEcho(stablePitch: StablePitch, attack: Attack): boolean {
    if (stablePitch.levelDb >= this.peakDb - RELEASE_DB) {
      return false;
    }
    const sourceNote = this.notes
      .slice(-ECHO_SOURCE_NOTE_COUNT)
      .filter(note => isSamePitch(note, stablePitch))
      .pop();
    return sourceNote
      ? attack.riseDb < MIN_QUIET_REPEAT_DB ||
          attack.onsetMs - sourceNote.startMs < MAX_REFLECTION_DELAY_MS
      : attack.riseDb < MIN_QUIET_ATTACK_DB;
  }

  private isTailSwell(
    note: TrackedNote,
    stablePitch: StablePitch,
    attack: Attack,
  ): boolean {
    return (
      isSamePitch(note, stablePitch) &&
      attack.riseDb < MIN_DISTINCT_RISE_DB &&
      stablePitch.levelDb < this.peakDb - REPEAT_RELEASE_DB
    );
  }

  private addStablePitch(stablePitch: StablePitch, attack: Attack): void {
    const { lastNote } = this;
    const isAfterSilence = this.lastStableAtMs < this.frames[0].timeMs;
    if (
      !lastNote ||
      isAfterSilence ||
      (attack.isTongued && !this.isTailSwell(lastNote, stablePitch, attack))
    ) {
      this.startNote(stablePitch, attack.onsetMs);
    } else if (
      isSamePitch(lastNote, stablePitch) ||
      (attack.isGlide && isSettling(lastNote, stablePitch))
    ) {
      this.extendNote(lastNote, stablePitch);
    } else if (attack.isGlide && isScoop(lastNote)) {
      this.notes.pop();
      this.startNote(stablePitch, lastNote.startMs);
    } else if (attack.riseDb < MIN_QUIET_ATTACK_DB) {
      // A slur has no attack and reverberation masks one, so the note starts where the previous pitch ends.
      this.startNote(
        stablePitch,
        Math.min(lastNote.endMs, stablePitch.startMs),
      );
    } else {
      this.startNote(
        stablePitch,
        clamp(attack.onsetMs, lastNote.endMs, stablePitch.startMs),
      );
    }
  }

  private extendNote(note: TrackedNote, stablePitch: StablePitch): void {
    this.stablePitchCount += 1;
    note.midi += (stablePitch.midi - note.midi) / this.stablePitchCount;
    note.endMs = stablePitch.endMs;
    this.peakDb = Math.max(this.peakDb, stablePitch.levelDb);
  }

  private startNote(stablePitch: StablePitch, startMs: number): void {
    const { midi, levelDb, endMs } = stablePitch;
    const { lastNote } = this;
    if (lastNote) {
      lastNote.endMs = Math.min(lastNote.endMs, startMs);
    }
    this.notes.push({ midi, startMs, endMs });
    this.peakDb = levelDb;
    this.confirmedAtMs = endMs;
    this.stablePitchCount = 1;
  }
}
