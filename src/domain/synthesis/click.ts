import { applyFade } from './fade';
import { convertMsToSamples, SAMPLE_RATE_HZ } from './wav';

/** Both lie above the trumpet's range, so that transcription takes no click for a note. */
const DOWNBEAT_HZ = 2100;
const BEAT_HZ = 1570;
const BEAT_GAIN = 0.75;
/** The inharmonic second mode of a wood block. */
const OVERTONE_RATIO = 2.76;
const OVERTONE_GAIN = 0.25;

/** Shorter than the shortest note, so that no click crosses the end of a pass. */
const SAMPLE_COUNT = convertMsToSamples(30);
const DECAY_SAMPLE_COUNT = convertMsToSamples(7);
const FADE_SAMPLE_COUNT = convertMsToSamples(0.7);

export const renderClick = (
  isDownbeat: boolean,
  peakAmplitude: number,
): Int16Array => {
  const phaseStep =
    (2 * Math.PI * (isDownbeat ? DOWNBEAT_HZ : BEAT_HZ)) / SAMPLE_RATE_HZ;
  const amplitude = peakAmplitude * (isDownbeat ? 1 : BEAT_GAIN);
  const samples = new Int16Array(SAMPLE_COUNT);
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const phase = index * phaseStep;
    samples[index] =
      amplitude *
      Math.exp(-index / DECAY_SAMPLE_COUNT) *
      ((1 - OVERTONE_GAIN) * Math.sin(phase) +
        OVERTONE_GAIN * Math.sin(phase * OVERTONE_RATIO));
  }
  applyFade(samples, 0, FADE_SAMPLE_COUNT);
  applyFade(samples, SAMPLE_COUNT - 1, SAMPLE_COUNT - 1 - FADE_SAMPLE_COUNT);
  return samples;
};
