import { clamp } from '@/utils/clamp';

import { HOP_DURATION_MS, type Frame } from './frameAnalyzer';
import {
  findAttack,
  findStablePitch,
  type Attack,
  type StablePitch,
} from './frameHistory';

const HISTORY_DURATION_MS = 300;
/** More than a vibrato swings, and less than a narrow semitone. */
const MIN_INTERVAL_SEMITONES = 0.65;
/** A shorter pitch that slides into its neighbour is that neighbour's attack. */
const MAX_SCOOP_DURATION_MS = 90;
const MAX_SCOOP_SEMITONES = 1.5;
/** A sound this far under the recent peak is a release or an echo. */
const RELEASE_DB = 10;
/** Slower than a room fades, and faster than a diminuendo. */
const PEAK_DECAY_DB_PER_MS = 0.015;
/** The rise in level that tells a quiet note from the reverberation of a loud one. */
const MIN_QUIET_ATTACK_DB = 18;
/** A single reflection repeats the attack too, but within this time. */
const MAX_REFLECTION_DELAY_MS = 400;
const MAX_REFLECTED_NOTE_COUNT = 4;

export type TrackedNote = {
  /** Mean of the note's stable pitches, as fractional concert MIDI. */
  midi: number;
  startMs: number;
  endMs: number;
};

const isSamePitch = (note: TrackedNote, stablePitch: StablePitch): boolean =>
  Math.abs(stablePitch.midi - note.midi) < MIN_INTERVAL_SEMITONES;

const isScoop = (note: TrackedNote, stablePitch: StablePitch): boolean =>
  stablePitch.startMs - note.startMs < MAX_SCOOP_DURATION_MS &&
  Math.abs(stablePitch.midi - note.midi) < MAX_SCOOP_SEMITONES;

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

  private isEcho(stablePitch: StablePitch, attack: Attack): boolean {
    const isReflected = (note: TrackedNote): boolean =>
      isSamePitch(note, stablePitch) &&
      attack.onsetMs - note.startMs < MAX_REFLECTION_DELAY_MS;
    return (
      stablePitch.levelDb < this.peakDb - RELEASE_DB &&
      (attack.riseDb < MIN_QUIET_ATTACK_DB ||
        this.notes.slice(-MAX_REFLECTED_NOTE_COUNT).some(isReflected))
    );
  }

  private addStablePitch(stablePitch: StablePitch, attack: Attack): void {
    const lastNote = this.notes.at(-1);
    const isAfterSilence = this.lastStableAtMs < this.frames[0].timeMs;
    if (!lastNote || isAfterSilence || attack.isTongued) {
      this.startNote(stablePitch, attack.onsetMs);
    } else if (isSamePitch(lastNote, stablePitch)) {
      this.extendNote(lastNote, stablePitch);
    } else if (isScoop(lastNote, stablePitch)) {
      this.notes.pop();
      this.startNote(stablePitch, lastNote.startMs);
    } else {
      // A slur has no trough, so its note starts once the previous pitch ends.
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
    const lastNote = this.notes.at(-1);
    if (lastNote) {
      lastNote.endMs = Math.min(lastNote.endMs, startMs);
    }
    this.notes.push({ midi, startMs, endMs });
    this.peakDb = levelDb;
    this.confirmedAtMs = endMs;
    this.stablePitchCount = 1;
  }
}
