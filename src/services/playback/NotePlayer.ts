import { encodeChunks } from '@/domain/synthesis/audioProgram';
import { renderNote, type SoundSettings } from '@/domain/synthesis/mixer';
import { convertMsToSamples } from '@/domain/synthesis/wav';
import type { AudioOutput, AudioPlayer } from '@/types/audioOutput';

import { writeWavFile } from './writeWavFile';

const DEFAULT_NOTE_DURATION_MS = 700;
const MAX_NOTE_DURATION_MS = 12_000;
/** Android limits the number of players that an app may hold. */
const MAX_PRELOADED_NOTE_COUNT = 8;
/** Allows for a late start before the player is released. */
const RELEASE_DELAY_MS = 800;

export type NoteSound = { concertMidi: number; durationMs?: number };

/** A file and its player, for one use: iOS restarts a finished player on a route change. */
type LoadedNote = { player: Promise<AudioPlayer>; release(): void };

const getDurationMs = (note: NoteSound): number =>
  Math.round(
    Math.min(note.durationMs ?? DEFAULT_NOTE_DURATION_MS, MAX_NOTE_DURATION_MS),
  );

const getNoteKey = (note: NoteSound): string =>
  `${note.concertMidi}/${getDurationMs(note)}`;

/** Sounds one melody note at a time. */
export class NotePlayer {
  private readonly preloadedNotes = new Map<string, LoadedNote>();
  private currentNote: LoadedNote | null = null;
  private releaseTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly audioOutput: AudioOutput,
    private readonly sound: Pick<SoundSettings, 'instrument' | 'a4Hz'>,
  ) {}

  /** Holds players for the first distinct entries of `notes`, and releases all others. */
  preload(notes: readonly NoteSound[]): void {
    const requestedNotes = new Map(
      [...new Map(notes.map(note => [getNoteKey(note), note]))].slice(
        0,
        MAX_PRELOADED_NOTE_COUNT,
      ),
    );
    this.preloadedNotes.forEach((loadedNote, key) => {
      if (!requestedNotes.has(key)) {
        loadedNote.release();
        this.preloadedNotes.delete(key);
      }
    });
    requestedNotes.forEach((note, key) => {
      if (!this.preloadedNotes.has(key)) {
        this.preloadedNotes.set(key, this.loadNote(note));
      }
    });
  }

  /** Ends the previous note. Rejects if `note` cannot be written or loaded. */
  async play(note: NoteSound): Promise<void> {
    this.stop();
    const key = getNoteKey(note);
    const preloadedNote = this.preloadedNotes.get(key);
    const loadedNote = preloadedNote ?? this.loadNote(note);
    this.currentNote = loadedNote;
    if (preloadedNote) {
      this.preloadedNotes.set(key, this.loadNote(note));
    }
    try {
      const player = await loadedNote.player;
      if (loadedNote === this.currentNote) {
        this.audioOutput.setPlaybackCategory();
        player.play();
        this.releaseTimer = setTimeout(
          () => this.stop(),
          getDurationMs(note) + RELEASE_DELAY_MS,
        );
      }
    } catch (error) {
      if (loadedNote === this.currentNote) {
        this.stop();
        throw error;
      }
    }
  }

  stop(): void {
    clearTimeout(this.releaseTimer);
    this.currentNote?.release();
    this.currentNote = null;
  }

  releaseAll(): void {
    this.stop();
    this.preload([]);
  }

  private loadNote(note: NoteSound): LoadedNote {
    const durationMs = getDurationMs(note);
    const wavWrite = writeWavFile(
      this.audioOutput,
      encodeChunks(renderNote(note.concertMidi, durationMs, this.sound)),
      convertMsToSamples(durationMs),
    );
    let loadedPlayer: AudioPlayer | null = null;
    let isReleased = false;
    const player = wavWrite.file.then(async file => {
      loadedPlayer = await file.loadPlayer();
      if (isReleased) {
        loadedPlayer.release();
      }
      return loadedPlayer;
    });
    // A failure is reported by `play`, and only if the note is played.
    player.catch(() => undefined);
    return {
      player,
      release: () => {
        isReleased = true;
        loadedPlayer?.release();
        wavWrite.discard();
      },
    };
  }
}
