import { getEndTick, listMusicEvents } from '@/domain/music/events';
import { getTickDurationMs, METERS } from '@/domain/music/ticks';
import {
  getChordPitchClasses,
  transposeChordSymbol,
} from '@/domain/theory/chords';
import { convertConcertToWritten } from '@/domain/theory/pitch';
import { resolveSemitoneShift } from '@/domain/theory/transposition';
import type { Music, TimeSignature } from '@/types/song';
import type {
  Timeline,
  TimelineChord,
  TimelineClick,
  TimelineEvent,
} from '@/types/timeline';

/** A shorter measure is counted in twice. */
const MIN_COUNT_IN_MS = 1500;

/** The fields of a timeline that depend on meter and tempo but not on pitch. */
const buildMetricGrid = (
  timeSig: TimeSignature,
  tempoBpm: number,
  startTick: number,
  endTick: number,
): Omit<Timeline, 'events' | 'chords'> => {
  const { measureTicks, pulseTicks } = METERS[timeSig];
  const tickDurationMs = getTickDurationMs(timeSig, tempoBpm);
  const loopTicks =
    Math.ceil((endTick - startTick) / measureTicks) * measureTicks;
  const countInMeasureCount =
    Math.round(measureTicks * tickDurationMs) < MIN_COUNT_IN_MS ? 2 : 1;
  const firstClickTick =
    (Math.floor(startTick / measureTicks) - countInMeasureCount) * measureTicks;

  const clicks: TimelineClick[] = [];
  for (
    let tick = firstClickTick;
    tick < startTick + loopTicks;
    tick += pulseTicks
  ) {
    clicks.push({
      timeMs: (tick - startTick) * tickDurationMs,
      isDownbeat: tick % measureTicks === 0,
    });
  }
  return {
    clicks: clicks.filter(click => click.timeMs >= 0),
    countInClicks: clicks.filter(click => click.timeMs < 0),
    durationMs: (endTick - startTick) * tickDurationMs,
    loopDurationMs: loopTicks * tickDurationMs,
    startTick,
    tickDurationMs,
  };
};

/** Music that fits the range in no octave, such as a draft, is shifted by `transpose` alone. */
export const buildTimeline = (
  music: Music,
  transpose: number,
  tempoBpm: number,
): Timeline => {
  const musicEvents = listMusicEvents(music);
  const isEmpty = musicEvents.length === 0;
  const startTick = isEmpty ? 0 : musicEvents[0].startTick;
  const endTick = isEmpty ? 0 : getEndTick(musicEvents[musicEvents.length - 1]);
  const grid = buildMetricGrid(music.timeSig, tempoBpm, startTick, endTick);
  const getTimeMs = (tick: number): number =>
    (tick - startTick) * grid.tickDurationMs;
  const semitoneShift = resolveSemitoneShift(music, transpose) ?? transpose;

  const events = musicEvents.map((event): TimelineEvent => {
    const concertMidi =
      event.concertMidi === null ? null : event.concertMidi + semitoneShift;
    return {
      startMs: getTimeMs(event.startTick),
      endMs: getTimeMs(getEndTick(event)),
      concertMidi,
      writtenMidi:
        concertMidi === null ? null : convertConcertToWritten(concertMidi),
    };
  });

  const { measureTicks } = METERS[music.timeSig];
  const chords = music.measures.flatMap(({ chord }, index): TimelineChord[] => {
    const startMs = getTimeMs(Math.max(startTick, index * measureTicks));
    const endMs = getTimeMs(Math.min(endTick, (index + 1) * measureTicks));
    if (chord === null || endMs <= startMs) {
      return [];
    }
    const { bass, tones } = getChordPitchClasses(
      transposeChordSymbol(chord, transpose),
    );
    return [{ startMs, endMs, bassPitchClass: bass, pitchClasses: tones }];
  });

  return { ...grid, events, chords };
};

/** One measure of metronome clicks and nothing else. */
export const buildClickTimeline = (
  timeSig: TimeSignature,
  tempoBpm: number,
): Timeline => ({
  ...buildMetricGrid(timeSig, tempoBpm, 0, METERS[timeSig].measureTicks),
  events: [],
  chords: [],
});
