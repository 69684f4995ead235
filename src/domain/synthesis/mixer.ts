import { MAX_CHORD_VOLUME } from '@/domain/limits';
import { convertMidiToHz } from '@/domain/theory/pitch';
import type { Settings } from '@/types/settings';
import type { Timeline, TimelineClick, TimelineEvent } from '@/types/timeline';

import { renderBrassTone, writeBrassNote, type BrassTone } from './brass';
import { renderClick } from './click';
import {
  buildPianoWavetables,
  listChordMidis,
  renderPianoChord,
} from './piano';
import { convertMsToSamples, FULL_SCALE, SAMPLE_RATE_HZ } from './wav';

export type SoundSettings = Pick<
  Settings,
  'instrument' | 'a4Hz' | 'chordVolume' | 'metronome'
>;

/** The three peaks add up to less than full scale, so the mix cannot clip. */
const MELODY_PEAK = 0.32 * FULL_SCALE;
const CHORD_PEAK = 0.45 * FULL_SCALE;
const CLICK_PEAK = 0.22 * FULL_SCALE;
/** The count-in sounds alone. */
const COUNT_IN_CLICK_PEAK = 0.7 * FULL_SCALE;

/** A multiple of 3, so that a full chunk has no base64 padding and encoded chunks can be joined. */
const CHUNK_SAMPLE_COUNT = SAMPLE_RATE_HZ;
/** Bounds the cache at about 6 MB, with the longest measures. */
const MAX_CACHED_CHORD_COUNT = 24;

/** One sound. `write` receives the index at which it starts, which may be negative. */
type Voice = {
  startSample: number;
  endSample: number;
  write(output: Int16Array, startIndex: number): void;
};

export const addSamples = (
  output: Int16Array,
  samples: Int16Array,
  startIndex: number,
): void => {
  const endIndex = Math.min(output.length, startIndex + samples.length);
  for (let index = Math.max(0, startIndex); index < endIndex; index++) {
    output[index] += samples[index - startIndex];
  }
};

const listMelodyVoices = (
  events: Pick<TimelineEvent, 'startMs' | 'endMs' | 'concertMidi'>[],
  { instrument, a4Hz }: Pick<SoundSettings, 'instrument' | 'a4Hz'>,
): Voice[] => {
  const tones = new Map<number, BrassTone>();
  const getTone = (concertMidi: number): BrassTone => {
    const tone =
      tones.get(concertMidi) ??
      renderBrassTone(
        instrument,
        convertMidiToHz(concertMidi, a4Hz),
        MELODY_PEAK,
      );
    tones.set(concertMidi, tone);
    return tone;
  };

  return events.flatMap(({ startMs, endMs, concertMidi }): Voice[] => {
    if (concertMidi === null) {
      return [];
    }
    const startSample = convertMsToSamples(startMs);
    const endSample = convertMsToSamples(endMs);
    const write: Voice['write'] = (output, startIndex) =>
      writeBrassNote(
        output,
        getTone(concertMidi),
        startIndex,
        startIndex + endSample - startSample,
      );
    return [{ startSample, endSample, write }];
  });
};

const listChordVoices = (
  chords: Timeline['chords'],
  { a4Hz, chordVolume }: SoundSettings,
): Voice[] => {
  const wavetables = buildPianoWavetables();
  const peakAmplitude = (CHORD_PEAK * chordVolume) / MAX_CHORD_VOLUME;
  const cache = new Map<string, Int16Array>();
  const getSamples = (midis: number[], sampleCount: number): Int16Array => {
    const key = `${midis.join()}/${sampleCount}`;
    const samples =
      cache.get(key) ??
      renderPianoChord(
        wavetables,
        midis.map(midi => convertMidiToHz(midi, a4Hz)),
        sampleCount,
        peakAmplitude,
      );
    if (cache.size > MAX_CACHED_CHORD_COUNT) {
      cache.clear();
    }
    cache.set(key, samples);
    return samples;
  };

  return chords.map(chord => {
    const startSample = convertMsToSamples(chord.startMs);
    // Whole milliseconds give equal measures one cache key; ending early keeps chords apart.
    const sampleCount = convertMsToSamples(
      Math.round(chord.endMs - chord.startMs) - 1,
    );
    return {
      startSample,
      endSample: startSample + sampleCount,
      write: (output, startIndex) =>
        addSamples(
          output,
          getSamples(listChordMidis(chord), sampleCount),
          startIndex,
        ),
    };
  });
};

const listClickVoices = (
  clicks: TimelineClick[],
  peakAmplitude: number,
  sampleOffset: number,
): Voice[] => {
  const downbeatSamples = renderClick(true, peakAmplitude);
  const beatSamples = renderClick(false, peakAmplitude);
  return clicks.map(({ timeMs, isDownbeat }) => {
    const samples = isDownbeat ? downbeatSamples : beatSamples;
    const startSample = sampleOffset + convertMsToSamples(timeMs);
    return {
      startSample,
      endSample: startSample + samples.length,
      write: (output, startIndex) => addSamples(output, samples, startIndex),
    };
  });
};

/** Melody voices overwrite the chunk, so they must precede the others in `voices`. */
function* mixVoices(
  voices: Voice[],
  sampleCount: number,
): Generator<Int16Array> {
  for (let offset = 0; offset < sampleCount; offset += CHUNK_SAMPLE_COUNT) {
    const chunk = new Int16Array(
      Math.min(CHUNK_SAMPLE_COUNT, sampleCount - offset),
    );
    for (const voice of voices) {
      if (
        voice.endSample > offset &&
        voice.startSample < offset + chunk.length
      ) {
        voice.write(chunk, voice.startSample - offset);
      }
    }
    yield chunk;
  }
}

/**
 * Renders `sampleCount` samples of one pass, a second at a time. Every sound
 * ends inside the pass, so copies of it join without a discontinuity.
 */
export const renderPass = (
  timeline: Timeline,
  sound: SoundSettings,
  sampleCount: number,
): Iterable<Int16Array> =>
  mixVoices(
    [
      ...listMelodyVoices(timeline.events, sound),
      ...(sound.chordVolume > 0 ? listChordVoices(timeline.chords, sound) : []),
      ...(sound.metronome
        ? listClickVoices(timeline.clicks, CLICK_PEAK, 0)
        : []),
    ],
    sampleCount,
  );

/** Renders the `sampleCount` samples that precede the first pass. */
export const renderCountIn = (
  clicks: TimelineClick[],
  sampleCount: number,
): Iterable<Int16Array> =>
  mixVoices(
    listClickVoices(clicks, COUNT_IN_CLICK_PEAK, sampleCount),
    sampleCount,
  );

export const renderSilence = (sampleCount: number): Iterable<Int16Array> =>
  mixVoices([], sampleCount);

/** Renders one melody note alone. */
export const renderNote = (
  concertMidi: number,
  durationMs: number,
  sound: Pick<SoundSettings, 'instrument' | 'a4Hz'>,
): Iterable<Int16Array> =>
  mixVoices(
    listMelodyVoices([{ startMs: 0, endMs: durationMs, concertMidi }], sound),
    convertMsToSamples(durationMs),
  );
