import { buildMeasures, type MusicEvent } from '@/domain/music/events';
import { METERS } from '@/domain/music/ticks';
import { harmonizeMusic } from '@/domain/theory/harmony';
import { getWrittenKey, type Key } from '@/domain/theory/keys';
import { convertWrittenToConcert } from '@/domain/theory/pitch';
import {
  getStoredAccidental,
  spellWrittenMidi,
} from '@/domain/theory/spelling';
import type { NoteTransition } from '@/types/pitch';
import type { Music } from '@/types/song';

/** The written pitches of one measure, equal in duration; `null` is a rest. */
type DrillMeasure = (number | null)[];

const TIME_SIGNATURE = '4/4';
/** Followed by one measure that holds the last note. */
const BODY_MEASURE_COUNT = 7;
const TRANSITIONS_PER_MEASURE = 2;

/** Distinct transitions, the most frequent first and otherwise in input order. */
const rankTransitions = (
  transitions: readonly NoteTransition[],
): NoteTransition[] => {
  const tallies = new Map<
    string,
    { transition: NoteTransition; count: number }
  >();
  for (const transition of transitions) {
    const id = `${transition.fromWrittenMidi}>${transition.toWrittenMidi}`;
    tallies.set(id, { transition, count: (tallies.get(id)?.count ?? 0) + 1 });
  }
  return [...tallies.values()]
    .sort((left, right) => right.count - left.count)
    .map(({ transition }) => transition);
};

const listPitches = (transition: NoteTransition): DrillMeasure => [
  transition.fromWrittenMidi,
  transition.toWrittenMidi,
];

/** A transition with several measures starts slowly, in half notes. */
const planRepeatedMeasures = (
  transitions: readonly NoteTransition[],
): DrillMeasure[] =>
  transitions.flatMap((transition, index) => {
    const measureCount = Math.ceil(
      (BODY_MEASURE_COUNT - index) / transitions.length,
    );
    const pitches = listPitches(transition);
    return Array.from({ length: measureCount }, (_, measureIndex) =>
      measureIndex === 0 && measureCount > 1
        ? pitches
        : [...pitches, ...pitches],
    );
  });

const planSharedMeasures = (
  transitions: readonly NoteTransition[],
): DrillMeasure[] =>
  Array.from({ length: BODY_MEASURE_COUNT }, (_, measureIndex) => {
    const firstIndex = measureIndex * TRANSITIONS_PER_MEASURE;
    return [firstIndex, firstIndex + 1].flatMap(index =>
      listPitches(transitions[index % transitions.length]),
    );
  });

const listMeasureEvents = (
  pitches: DrillMeasure,
  measureIndex: number,
  key: Key,
): MusicEvent[] => {
  const { measureTicks } = METERS[TIME_SIGNATURE];
  const durationTicks = measureTicks / pitches.length;
  return pitches.map((writtenMidi, index) => ({
    startTick: measureIndex * measureTicks + index * durationTicks,
    durationTicks,
    concertMidi:
      writtenMidi === null ? null : convertWrittenToConcert(writtenMidi),
    // Stored explicitly, so that a pitch is spelled alike in every repetition.
    accidental:
      writtenMidi === null
        ? 'none'
        : getStoredAccidental(spellWrittenMidi(writtenMidi, key), key),
  }));
};

/**
 * Builds eight measures that repeat `transitions`, to be played at transpose 0.
 * They hold at most 14 distinct transitions; the most frequent ones are kept.
 */
export const buildTransitionDrill = (
  transitions: readonly NoteTransition[],
  {
    concertKey,
    mode,
    tempoBpm,
  }: Pick<Music, 'concertKey' | 'mode' | 'tempoBpm'>,
): Music => {
  if (transitions.length === 0) {
    throw new RangeError('transitions must not be empty');
  }
  const rankedTransitions = rankTransitions(transitions);
  const bodyMeasures =
    rankedTransitions.length <= BODY_MEASURE_COUNT
      ? planRepeatedMeasures(rankedTransitions)
      : planSharedMeasures(rankedTransitions);
  const finalMeasure = bodyMeasures[BODY_MEASURE_COUNT - 1].slice(-1);
  const key = getWrittenKey({ concertKey, mode }, 0);
  const events = [...bodyMeasures, finalMeasure].flatMap(
    (pitches, measureIndex) => listMeasureEvents(pitches, measureIndex, key),
  );
  return harmonizeMusic({
    concertKey,
    mode,
    tempoBpm,
    timeSig: TIME_SIGNATURE,
    measures: buildMeasures(events, TIME_SIGNATURE),
  });
};
