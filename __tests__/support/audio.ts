import { buildMeasures } from '@/domain/music/events';
import { SAMPLE_RATE_HZ } from '@/domain/synthesis/wav';
import { buildClickTimeline } from '@/domain/timeline/buildTimeline';

export const DEFAULT_SOUND = {
  instrument: 'trumpet',
  a4Hz: 440,
  chordVolume: 60,
  metronome: true,
};

/** By default 200 ms of silence, 2 s of count-in and a pass of 2 s. */
export const createProgram = overrides => ({
  timeline: buildClickTimeline('4/4', 120),
  sound: DEFAULT_SOUND,
  countIn: true,
  passCount: 1,
  preload: false,
  duringRecording: false,
  ...overrides,
});

/** Consecutive `[concertMidi, durationTicks]` pairs; a quarter note has 12 ticks. */
export const buildMelody = (
  notes,
  { timeSig = '4/4', startTick = 0, chords = [] } = {},
) => {
  let tick = startTick;
  const events = notes.map(([concertMidi, durationTicks]) => {
    tick += durationTicks;
    return {
      startTick: tick - durationTicks,
      durationTicks,
      concertMidi,
      accidental: 'none',
    };
  });
  return {
    concertKey: 10,
    mode: 'major',
    tempoBpm: 120,
    timeSig,
    measures: buildMeasures(events, timeSig, chords),
  };
};

export const listQuarterNotes = noteCount =>
  Array.from({ length: noteCount }, (_, index) => [58 + (index % 12), 12]);

export const joinChunks = chunks =>
  Int16Array.from([...chunks].flatMap(chunk => [...chunk]));

export const sliceSamples = (samples, startMs, endMs) =>
  samples.subarray(
    Math.round((startMs * SAMPLE_RATE_HZ) / 1000),
    Math.round((endMs * SAMPLE_RATE_HZ) / 1000),
  );

export const measurePeak = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** Amplitude of the component at `frequencyHz`, through a Hann window. */
export const measureAmplitude = (samples, frequencyHz) => {
  const { cos, sin, PI } = Math;
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const windowed = sample * (1 - cos((2 * PI * index) / samples.length));
    const phase = (2 * PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    real += windowed * cos(phase);
    imaginary += windowed * sin(phase);
  });
  return (2 * Math.hypot(real, imaginary)) / samples.length;
};

/** The strongest frequency from `minHz` to `maxHz`, to 0.1 Hz. */
export const findPeakHz = (samples, minHz, maxHz) => {
  let peak = { frequencyHz: minHz, amplitude: 0 };
  for (let frequencyHz = minHz; frequencyHz <= maxHz; frequencyHz += 0.1) {
    const amplitude = measureAmplitude(samples, frequencyHz);
    peak = amplitude > peak.amplitude ? { frequencyHz, amplitude } : peak;
  }
  return peak.frequencyHz;
};

/** Times at which sound starts after at least 20 ms of silence. */
export const listOnsetsMs = samples => {
  const minGapSampleCount = 0.02 * SAMPLE_RATE_HZ;
  const onsetsMs = [];
  let lastSoundIndex = -Infinity;
  samples.forEach((sample, index) => {
    if (sample !== 0) {
      if (index - lastSoundIndex > minGapSampleCount) {
        onsetsMs.push((index / SAMPLE_RATE_HZ) * 1000);
      }
      lastSoundIndex = index;
    }
  });
  return onsetsMs;
};
