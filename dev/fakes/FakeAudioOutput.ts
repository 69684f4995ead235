import type {
  AudioFile,
  AudioOutput,
  AudioPlayer,
  PlayerPosition,
} from '@/types/audioOutput';

const WAV_HEADER_BYTE_COUNT = 44;
const WAV_BYTE_RATE_OFFSET = 28;

const waitMs = async (delayMs: number): Promise<void> => {
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
};

class FakeAudioFile implements AudioFile {
  private readonly chunks: Buffer[] = [];

  constructor(private readonly output: FakeAudioOutput) {}

  async append(base64: string): Promise<void> {
    await waitMs(this.output.writeDelayMs);
    if (this.output.failsWrites) {
      throw new Error(
        'FakeAudioOutput rejected the write: failsWrites is true',
      );
    }
    this.chunks.push(Buffer.from(base64, 'base64'));
  }

  async loadPlayer(): Promise<AudioPlayer> {
    await waitMs(this.output.loadDelayMs);
    if (this.output.failsLoads || !this.output.files.has(this)) {
      throw new Error(
        'FakeAudioOutput rejected the load: failsLoads is true or the file is deleted',
      );
    }
    const player = new FakeAudioPlayer(this.output, this);
    this.output.loadedPlayers.add(player);
    return player;
  }

  async delete(): Promise<void> {
    this.output.files.delete(this);
  }

  getBytes(): Buffer {
    return Buffer.concat(this.chunks);
  }

  getSamples(): Int16Array {
    const data = this.getBytes().subarray(WAV_HEADER_BYTE_COUNT);
    return new Int16Array(new Uint8Array(data).buffer);
  }

  getDurationMs(): number {
    const byteCount = this.chunks.reduce((sum, { length }) => sum + length, 0);
    const byteRate = this.chunks[0].readUInt32LE(WAV_BYTE_RATE_OFFSET);
    return ((byteCount - WAV_HEADER_BYTE_COUNT) / byteRate) * 1000;
  }
}

class FakeAudioPlayer implements AudioPlayer {
  /** `performance.now()` at which the first sample sounds. */
  audioStartMs = Infinity;
  private frozenAtMs = Infinity;
  private isPlaying = false;

  constructor(
    private readonly output: FakeAudioOutput,
    readonly file: FakeAudioFile,
  ) {}

  play(): void {
    this.isPlaying = true;
    this.audioStartMs = performance.now() + this.output.startDelayMs;
    this.output.startedPlayers.push(this);
  }

  async getPosition(): Promise<PlayerPosition> {
    const elapsedMs =
      Math.min(performance.now(), this.frozenAtMs) - this.audioStartMs;
    const positionMs = Math.max(0, elapsedMs * this.output.playbackRate);
    // Like iOS, a player that has finished reports position 0.
    const position =
      positionMs < this.file.getDurationMs()
        ? { positionMs, isPlaying: this.isPlaying }
        : { positionMs: 0, isPlaying: false };
    await waitMs(this.output.positionDelayMs);
    return position;
  }

  release(): void {
    this.output.loadedPlayers.delete(this);
  }

  /** Freezes the position while the player still claims to play. */
  stall(): void {
    this.frozenAtMs = performance.now();
  }

  /** Pauses, as a phone call or unplugged headphones do. */
  interrupt(): void {
    this.stall();
    this.isPlaying = false;
  }
}

/** Silent audio output that keeps the written bytes and runs on Jest's fake timers. */
export class FakeAudioOutput implements AudioOutput {
  /** Files that are not deleted. */
  readonly files = new Set<FakeAudioFile>();
  /** Players that are not released. */
  readonly loadedPlayers = new Set<FakeAudioPlayer>();
  /** Every player that was started, in order. */
  readonly startedPlayers: FakeAudioPlayer[] = [];
  categoryChangeCount = 0;

  /** Time from `play` to the first sample. `Infinity` never starts. */
  startDelayMs = 0;
  writeDelayMs = 0;
  loadDelayMs = 0;
  /** Time from reading a position to delivering it. */
  positionDelayMs = 0;
  /** Speed of the audio clock relative to `performance.now()`. */
  playbackRate = 1;
  failsWrites = false;
  failsLoads = false;

  /** The player that was started last, unless it is released. */
  get activePlayer(): FakeAudioPlayer | undefined {
    const player = this.startedPlayers.at(-1);
    return player && this.loadedPlayers.has(player) ? player : undefined;
  }

  async createFile(headerBase64: string): Promise<AudioFile> {
    const file = new FakeAudioFile(this);
    await file.append(headerBase64);
    this.files.add(file);
    return file;
  }

  setPlaybackCategory(): void {
    this.categoryChangeCount += 1;
  }
}
