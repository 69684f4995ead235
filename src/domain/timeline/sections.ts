import {
  buildMeasures,
  getEndTick,
  listMusicEvents,
  type MusicEvent,
} from '@/domain/music/events';
import { METERS, TICKS_PER_QUARTER } from '@/domain/music/ticks';
import type { MeasureRange, Music } from '@/types/song';

const SECTION_MEASURE_COUNT = 8;
const MIN_SECTION_MEASURE_COUNT = 3;
const SIXTEENTH_TICKS = TICKS_PER_QUARTER / 4;
const TRIPLET_TICKS = TICKS_PER_QUARTER / 3;

/**
 * Splits `music` into consecutive sections of 8 measures. A pickup measure
 * belongs to the first section and is not counted.
 */
export const listLoopSections = (music: Music): MeasureRange[] => {
  const events = listMusicEvents(music);
  if (events.length === 0) {
    return [];
  }
  const { measureTicks } = METERS[music.timeSig];
  const firstFullIndex = Math.ceil(events[0].startTick / measureTicks);
  const measureCount = Math.ceil(
    getEndTick(events[events.length - 1]) / measureTicks,
  );

  const firstIndexes = [0];
  for (
    let index = firstFullIndex + SECTION_MEASURE_COUNT;
    measureCount - index >= MIN_SECTION_MEASURE_COUNT;
    index += SECTION_MEASURE_COUNT
  ) {
    firstIndexes.push(index);
  }
  return firstIndexes.map((firstMeasureIndex, sectionIndex) => ({
    firstMeasureIndex,
    lastMeasureIndex: (firstIndexes[sectionIndex + 1] ?? measureCount) - 1,
  }));
};

/**
 * A cut on the sixteenth grid inside a triplet beat, or the reverse, would leave
 * durations that have no notation, so it moves to the start of that beat.
 */
const alignBoundaryTick = (events: MusicEvent[], tick: number): number => {
  const beatStartTick = tick - (tick % TICKS_PER_QUARTER);
  const gridTicks =
    tick % SIXTEENTH_TICKS === 0 ? SIXTEENTH_TICKS : TRIPLET_TICKS;
  const mixesGrids = events.some(
    ({ startTick }) =>
      startTick > beatStartTick &&
      startTick < beatStartTick + TICKS_PER_QUARTER &&
      startTick % gridTicks !== 0,
  );
  return mixesGrids ? beatStartTick : tick;
};

/**
 * Returns the measures of `range` as music of their own. With a pickup, each
 * inner boundary moves earlier by the pickup's length. A tie is split at a boundary.
 */
export const sliceMusic = (music: Music, range: MeasureRange): Music => {
  const events = listMusicEvents(music);
  if (events.length === 0) {
    return music;
  }
  const { concertKey, mode, tempoBpm, timeSig } = music;
  const { measureTicks } = METERS[timeSig];
  const musicStartTick = events[0].startTick;
  const musicEndTick = getEndTick(events[events.length - 1]);
  const pickupTicks =
    Math.ceil(musicStartTick / measureTicks) * measureTicks - musicStartTick;
  const getBoundaryTick = (barlineTick: number): number =>
    Math.max(
      musicStartTick,
      alignBoundaryTick(events, barlineTick - pickupTicks),
    );

  const startTick = getBoundaryTick(range.firstMeasureIndex * measureTicks);
  const lastBarlineTick = (range.lastMeasureIndex + 1) * measureTicks;
  const isPickupOnly = lastBarlineTick - pickupTicks === musicStartTick;
  const endTick =
    isPickupOnly || lastBarlineTick >= musicEndTick
      ? lastBarlineTick
      : getBoundaryTick(lastBarlineTick);

  const firstMeasureIndex = Math.floor(startTick / measureTicks);
  const slicedEvents = events
    .filter(event => getEndTick(event) > startTick && event.startTick < endTick)
    .map(event => {
      const clippedStartTick = Math.max(event.startTick, startTick);
      return {
        ...event,
        startTick: clippedStartTick - firstMeasureIndex * measureTicks,
        durationTicks: Math.min(getEndTick(event), endTick) - clippedStartTick,
      };
    });
  const chords = music.measures
    .slice(firstMeasureIndex)
    .map(measure => measure.chord);
  const measures = buildMeasures(slicedEvents, timeSig, chords);
  return { concertKey, mode, tempoBpm, timeSig, measures };
};
