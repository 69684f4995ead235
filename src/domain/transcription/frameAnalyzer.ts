import { FULL_SCALE } from '@/domain/synthesis/wav';
import { convertHzToMidi } from '@/domain/theory/pitch';
import { MICROPHONE_SAMPLE_RATE_HZ } from '@/types/microphone';

import { createPitchDetector, FRAME_SAMPLE_COUNT } from './pitchDetector';

const HOP_SAMPLE_COUNT = 512;
/** The level is measured over less than a frame, to resolve the gap between tongued notes. */
const LEVEL_SAMPLE_COUNT = 1024;
const LEVEL_START_INDEX = (FRAME_SAMPLE_COUNT - LEVEL_SAMPLE_COUNT) / 2;
/** A Hann window that sums to 1. */
const LEVEL_WEIGHTS = Array.from(
  { length: LEVEL_SAMPLE_COUNT },
  (_, index) =>
    (1 - Math.cos((2 * Math.PI * index) / LEVEL_SAMPLE_COUNT)) /
    LEVEL_SAMPLE_COUNT,
);
const CLIPPED_POWER = (0.98 * FULL_SCALE) ** 2;

export const SILENCE_DB = -100;

export const convertSampleCountToMs = (sampleCount: number): number =>
  (sampleCount * 1000) / MICROPHONE_SAMPLE_RATE_HZ;

export const HOP_DURATION_MS = convertSampleCountToMs(HOP_SAMPLE_COUNT);

export type Frame = {
  /** Centre of the frame, counted from the first sample of the stream. */
  timeMs: number;
  /** Fractional concert pitch, or `null` without one. */
  midi: number | null;
  clarity: number;
  /** RMS level in dBFS, at least `SILENCE_DB`. */
  levelDb: number;
  isClipped: boolean;
};

/** `frameSamples` is valid only during the call. */
export type FrameProcessor = (frame: Frame, frameSamples: Int16Array) => Frame;

/** Takes the next chunk of the stream, of any length, and returns the frames that it completes. */
export type FrameAnalyzer = (samples: Int16Array) => Frame[];

const measureLevel = (
  samples: Int16Array,
): Pick<Frame, 'levelDb' | 'isClipped'> => {
  let mean = 0;
  let meanPower = 0;
  let isClipped = false;
  for (let index = 0; index < LEVEL_SAMPLE_COUNT; index++) {
    const sample = samples[LEVEL_START_INDEX + index];
    const weightedSample = LEVEL_WEIGHTS[index] * sample;
    mean += weightedSample;
    meanPower += weightedSample * sample;
    isClipped ||= sample * sample >= CLIPPED_POWER;
  }
  const variance = Math.max(0, meanPower - mean * mean);
  return {
    levelDb: Math.max(SILENCE_DB, 10 * Math.log10(variance / FULL_SCALE ** 2)),
    isClipped,
  };
};

/** Analyzes overlapping frames and maps each through `processFrame`. It retains one frame of audio and no more. */
export const createFrameAnalyzer = (
  a4Hz: number,
  processFrame: FrameProcessor,
): FrameAnalyzer => {
  const detectPitch = createPitchDetector(a4Hz);
  const buffer = new Int16Array(FRAME_SAMPLE_COUNT);
  // Leading silence centres the first frame on the first sample.
  let bufferedCount = FRAME_SAMPLE_COUNT / 2;
  let frameIndex = 0;

  const analyzeBuffer = (): Frame => {
    const pitch = detectPitch(buffer);
    return {
      timeMs: frameIndex * HOP_DURATION_MS,
      midi: pitch && convertHzToMidi(pitch.fundamentalHz, a4Hz),
      clarity: pitch?.clarity ?? 0,
      ...measureLevel(buffer),
    };
  };

  return samples => {
    const frames: Frame[] = [];
    let offset = 0;
    while (offset < samples.length) {
      const part = samples.subarray(
        offset,
        offset + FRAME_SAMPLE_COUNT - bufferedCount,
      );
      buffer.set(part, bufferedCount);
      bufferedCount += part.length;
      offset += part.length;
      if (bufferedCount === FRAME_SAMPLE_COUNT) {
        frames.push(processFrame(analyzeBuffer(), buffer));
        frameIndex += 1;
        buffer.copyWithin(0, HOP_SAMPLE_COUNT);
        bufferedCount -= HOP_SAMPLE_COUNT;
      }
    }
    return frames;
  };
};
