import {
  MICROPHONE_SAMPLE_RATE_HZ,
  type Microphone,
  type SampleListener,
} from '@/types/microphone';

const CHUNK_DURATION_MS = 20;
const CHUNK_SAMPLE_COUNT =
  (CHUNK_DURATION_MS * MICROPHONE_SAMPLE_RATE_HZ) / 1000;

/** Delivers the samples passed to `play` in real time, and silence otherwise. */
export class FakeMicrophone implements Microphone {
  startCount = 0;
  failsStart = false;
  /** Set to `false` for a device that does not open, or for an interruption. */
  deliversChunks = true;
  private pendingSamples: Int16Array = new Int16Array(0);
  private timer: ReturnType<typeof setInterval> | null = null;

  get isCapturing(): boolean {
    return this.timer !== null;
  }

  /** `samples` start with the next chunk. */
  play(samples: Int16Array): void {
    this.pendingSamples = samples;
  }

  async start(onSamples: SampleListener): Promise<void> {
    this.startCount += 1;
    if (this.failsStart) {
      throw new Error('FakeMicrophone.failsStart is true');
    }
    this.timer = setInterval(() => {
      const chunk = new Int16Array(CHUNK_SAMPLE_COUNT);
      chunk.set(this.pendingSamples.subarray(0, CHUNK_SAMPLE_COUNT));
      this.pendingSamples = this.pendingSamples.subarray(CHUNK_SAMPLE_COUNT);
      if (this.deliversChunks) {
        onSamples(chunk);
      }
    }, CHUNK_DURATION_MS);
  }

  async stop(): Promise<void> {
    if (this.timer !== null) {
      clearInterval(this.timer);
      this.timer = null;
    }
  }
}
