import { buildMeasures, type MusicEvent } from '@/domain/music/events';
import { METERS } from '@/domain/music/ticks';
import { harmonizeMusic } from '@/domain/theory/harmony';
import {
  convertWrittenToConcert,
  getPitchClass,
  getPitchMidi,
} from '@/domain/theory/pitch';
import type { Music } from '@/types/song';

import { parsePitchClass, type Exercise } from './exercise';
import { parsePitch } from './pattern';

const RHYTHMS = [
  { id: 'eighths', titleSuffix: 'Eighths', noteTicks: 6, tempoBpm: 70 },
  { id: 'triplets', titleSuffix: 'Triplets', noteTicks: 4, tempoBpm: 65 },
  { id: 'sixteenths', titleSuffix: 'Sixteenths', noteTicks: 3, tempoBpm: 60 },
] as const;

/** A run passes through the written `turningPitches` and returns to the first. */
const RUNS = [
  { id: 'fifth-c', titleInfix: 'Fifth', turningPitches: ['C4', 'G4'] },
  { id: 'fifth-g', titleInfix: 'Fifth', turningPitches: ['G4', 'D5'] },
  { id: 'octave-c', titleInfix: 'Octave', turningPitches: ['C4', 'C5'] },
  { id: 'octave-g', titleInfix: 'Octave', turningPitches: ['G3', 'G4'] },
  {
    id: 'two-octaves-g',
    titleInfix: 'TwoOctaves',
    turningPitches: ['G3', 'G5'],
  },
  {
    id: 'two-octaves-c',
    titleInfix: 'TwoOctaves',
    turningPitches: ['C4', 'C6'],
  },
  {
    id: 'full-range',
    titleInfix: 'FullRange',
    turningPitches: ['C4', 'F#3', 'C6'],
  },
] as const;

const TIME_SIGNATURE = '4/4';
const MEASURE_TICKS = METERS[TIME_SIGNATURE].measureTicks;
/** A phrase of at most this length is played twice. */
const SHORT_PHRASE_TICKS = 4 * MEASURE_TICKS;
/** Written C major, so that the staff has no key signature. */
const CONCERT_KEY = getPitchClass(convertWrittenToConcert(0));

/** Concert pitches of one run, without the closing repeat of the first. */
const listRunMidis = (turningPitches: readonly string[]): number[] => {
  const turningMidis = turningPitches.map(name =>
    convertWrittenToConcert(getPitchMidi(parsePitch(name))),
  );
  return turningMidis.flatMap((fromMidi, index) => {
    const distance = turningMidis[(index + 1) % turningMidis.length] - fromMidi;
    return Array.from(
      { length: Math.abs(distance) },
      (_, offset) => fromMidi + offset * Math.sign(distance),
    );
  });
};

/** Repeats the run as often as a short phrase allows, then holds its first note. */
const buildPhrase = (runMidis: number[], noteTicks: number): MusicEvent[] => {
  const runTicks = runMidis.length * noteTicks;
  const runCount = Math.max(1, Math.ceil(SHORT_PHRASE_TICKS / runTicks) - 1);
  const lastIndex = runCount * runMidis.length;
  const heldTicks = MEASURE_TICKS - ((runCount * runTicks) % MEASURE_TICKS);
  return Array.from({ length: lastIndex + 1 }, (_, index) => ({
    startTick: index * noteTicks,
    durationTicks: index === lastIndex ? heldTicks : noteTicks,
    concertMidi: runMidis[index % runMidis.length],
    accidental: 'none',
  }));
};

const buildChromaticMusic = (
  turningPitches: readonly string[],
  { noteTicks, tempoBpm }: (typeof RHYTHMS)[number],
): Music => {
  const phrase = buildPhrase(listRunMidis(turningPitches), noteTicks);
  const phraseTicks = phrase.reduce(
    (total, event) => total + event.durationTicks,
    0,
  );
  const repeat =
    phraseTicks <= SHORT_PHRASE_TICKS
      ? phrase.map(event => ({
          ...event,
          startTick: event.startTick + phraseTicks,
        }))
      : [];
  return harmonizeMusic({
    concertKey: CONCERT_KEY,
    mode: 'major',
    tempoBpm,
    timeSig: TIME_SIGNATURE,
    measures: buildMeasures([...phrase, ...repeat], TIME_SIGNATURE),
  });
};

export const CHROMATICS = RUNS.flatMap(run =>
  RHYTHMS.map((rhythm): Exercise => ({
    id: `chromatic-${run.id}-${rhythm.id}`,
    titleTemplate: {
      key: `chromatic${run.titleInfix}${rhythm.titleSuffix}`,
      tonic: parsePitchClass(run.turningPitches[0]),
    },
    buildMusic: () => buildChromaticMusic(run.turningPitches, rhythm),
  })),
);
