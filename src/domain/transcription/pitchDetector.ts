import { MAX_WRITTEN_MIDI, MIN_WRITTEN_MIDI } from '@/domain/limits';
import {
  convertMidiToHz,
  convertWrittenToConcert,
} from '@/domain/theory/pitch';
import { MICROPHONE_SAMPLE_RATE_HZ } from '@/types/microphone';

import { correlate, findPeaks, LAGS_PER_PASS, type Peak } from './correlation';

export const FRAME_SAMPLE_COUNT = 2048;
export const MIN_CONCERT_MIDI = convertWrittenToConcert(MIN_WRITTEN_MIDI);
export const MAX_CONCERT_MIDI = convertWrittenToConcert(MAX_WRITTEN_MIDI);

/** Lets the lowest and the highest note be out of tune. */
const RANGE_MARGIN_SEMITONES = 0.75;
const DECIMATION_FACTOR = 4;
/** Shorter than any period in range, so that a higher tone is rejected and not read an octave low. */
const MIN_COARSE_LAG = 3;
const COARSE_WINDOW_SAMPLE_COUNT = 256;
/** Full-rate lags around the coarse estimate. */
const FINE_LAG_COUNT = 2 * LAGS_PER_PASS;
const FINE_WINDOW_SAMPLE_COUNT = 512;
/** Longer than half the longest period. */
const DIVISOR_WINDOW_SAMPLE_COUNT = 160;
/** A periodic signal peaks at every multiple of its period: the first peak of this relative height wins. */
const PEAK_RATIO = 0.9;
const MIN_CLARITY = 0.5;

export type Pitch = {
  fundamentalHz: number;
  /** Normalized correlation at the period: 1 for an exactly periodic frame. */
  clarity: number;
};

/** `frame` holds `FRAME_SAMPLE_COUNT` samples at the microphone's rate. */
export type PitchDetector = (frame: Int16Array) => Pitch | null;

/** Sums groups of four samples, which also attenuates what would alias. */
const decimate = (frame: Int16Array, output: number[]): void => {
  for (let index = 0, length = output.length; index < length; index++) {
    const start = index * DECIMATION_FACTOR;
    output[index] =
      frame[start] + frame[start + 1] + frame[start + 2] + frame[start + 3];
  }
};

const selectPeriodPeak = (peaks: Peak[]): Peak | undefined => {
  const maxHeight = Math.max(...peaks.map(peak => peak.height));
  return peaks.find(peak => peak.height >= PEAK_RATIO * maxHeight);
};

/**
 * McLeod and Wyvill's method ("A Smarter Way to Find Pitch", 2005), evaluated
 * at a quarter of the sample rate for the trumpet's periods only, and then
 * refined at the full rate.
 */
export const createPitchDetector = (a4Hz: number): PitchDetector => {
  const getPeriod = (midi: number): number =>
    MICROPHONE_SAMPLE_RATE_HZ / convertMidiToHz(midi, a4Hz);
  const minPeriod = getPeriod(MAX_CONCERT_MIDI + RANGE_MARGIN_SEMITONES);
  const maxPeriod = getPeriod(MIN_CONCERT_MIDI - RANGE_MARGIN_SEMITONES);
  // A peak needs a lag on either side.
  const maxCoarseLag = Math.ceil(maxPeriod / DECIMATION_FACTOR) + 1;
  const coarseLagCount =
    Math.ceil((maxCoarseLag - MIN_COARSE_LAG + 1) / LAGS_PER_PASS) *
    LAGS_PER_PASS;

  // Hermes reads plain arrays faster than typed arrays.
  const decimated = new Array<number>(
    FRAME_SAMPLE_COUNT / DECIMATION_FACTOR,
  ).fill(0);
  const coarseCorrelations = new Array<number>(coarseLagCount).fill(0);
  const fineCorrelations = new Array<number>(FINE_LAG_COUNT).fill(0);
  const divisorCorrelations = new Array<number>(LAGS_PER_PASS).fill(0);

  /** The full-rate peak near `lag`, searched over as many lags as `output` holds. */
  const measurePeak = (
    frame: Int16Array,
    lag: number,
    windowLength: number,
    output: number[],
  ): Peak => {
    const firstLag = Math.ceil(lag) - output.length / 2;
    correlate(frame, firstLag, windowLength, output);
    return findPeaks(output, firstLag)[0] ?? { lag, height: 0 };
  };

  /**
   * A muted trumpet's peaks are narrower than a coarse lag, so the coarse
   * search can miss the period and select a multiple of it. Periods up to an
   * octave above the range are tried too, so that they can be rejected.
   */
  const findShortestPeriod = (frame: Int16Array, peak: Peak): number => {
    for (
      let divisor = Math.floor(peak.lag / (minPeriod / 2));
      divisor > 1;
      divisor--
    ) {
      const lag = peak.lag / divisor;
      const { height } = measurePeak(
        frame,
        lag,
        DIVISOR_WINDOW_SAMPLE_COUNT,
        divisorCorrelations,
      );
      if (height > PEAK_RATIO * Math.max(peak.height, MIN_CLARITY)) {
        return lag;
      }
    }
    return peak.lag;
  };

  return frame => {
    decimate(frame, decimated);
    correlate(
      decimated,
      MIN_COARSE_LAG,
      COARSE_WINDOW_SAMPLE_COUNT,
      coarseCorrelations,
    );
    const coarsePeak = selectPeriodPeak(
      findPeaks(coarseCorrelations, MIN_COARSE_LAG),
    );
    if (!coarsePeak || coarsePeak.height < MIN_CLARITY) {
      return null;
    }
    const period = findShortestPeriod(
      frame,
      measurePeak(
        frame,
        coarsePeak.lag * DECIMATION_FACTOR,
        FINE_WINDOW_SAMPLE_COUNT,
        fineCorrelations,
      ),
    );
    return period < minPeriod || period > maxPeriod
      ? null
      : {
          fundamentalHz: MICROPHONE_SAMPLE_RATE_HZ / period,
          clarity: Math.min(1, coarsePeak.height),
        };
  };
};
