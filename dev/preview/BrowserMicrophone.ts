import { FULL_SCALE } from '@/domain/synthesis/wav';
import {
  MICROPHONE_SAMPLE_RATE_HZ,
  type Microphone,
  type SampleListener,
} from '@/types/microphone';
import { clamp } from '@/utils/clamp';
import { createTaskQueue } from '@/utils/taskQueue';

const PROCESSOR_NAME = 'microphone-chunks';
/** Posts chunks of 1,024 samples, as the iOS recorder does. */
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    samples = [];
    process([channels]) {
      this.samples.push(...(channels[0] ?? []));
      if (this.samples.length >= 1024) {
        this.port.postMessage(this.samples.splice(0));
      }
      return true;
    }
  });`;

/** Speech processing would suppress a sustained note. */
const AUDIO_CONSTRAINTS: MediaTrackConstraints = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

export class BrowserMicrophone implements Microphone {
  private readonly enqueue = createTaskQueue();
  private capture: { stream: MediaStream; context: AudioContext } | null = null;

  start(onSamples: SampleListener): Promise<void> {
    return this.enqueue(async () => {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: AUDIO_CONSTRAINTS,
      });
      const context = new AudioContext({
        sampleRate: MICROPHONE_SAMPLE_RATE_HZ,
      });
      this.capture = { stream, context };
      await context.audioWorklet.addModule(
        `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
      );
      const processor = new AudioWorkletNode(context, PROCESSOR_NAME, {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
      });
      processor.port.onmessage = ({ data }: MessageEvent<number[]>) =>
        onSamples(
          Int16Array.from(data, sample => clamp(sample, -1, 1) * FULL_SCALE),
        );
      context.createMediaStreamSource(stream).connect(processor);
    });
  }

  stop(): Promise<void> {
    return this.enqueue(async () => {
      this.capture?.stream.getTracks().forEach(track => track.stop());
      await this.capture?.context.close();
      this.capture = null;
    });
  }
}
