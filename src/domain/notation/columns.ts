import type { GlyphName } from '@/assets/notation/glyphs';
import type { SpelledPitch, ValveMask } from '@/types/pitch';
import type { Music } from '@/types/song';

import { createAccidentalResolver } from './accidentals';
import { getLabel } from './labels';
import type { Label, StaffLayoutOptions } from './layoutTypes';
import { MIDDLE_LINE_Y } from './metrics';
import { chooseNoteValue, findTripletQuarters, type NoteValue } from './rhythm';
import { getPitchY } from './staffPosition';
import { MAX_WRITTEN_MIDI, MIN_WRITTEN_MIDI } from '../limits';
import { getEndTick, listMusicEvents } from '../music/events';
import { METERS, type Meter } from '../music/ticks';
import { formatWrittenChord } from '../theory/chords';
import { formatValveDigits, getPrintedValveMask } from '../theory/fingerings';
import type { Key } from '../theory/keys';
import { formatNoteName } from '../theory/noteNames';
import { getPitchMidi } from '../theory/pitch';
import { spellEvents } from '../theory/spelling';
import { resolveSemitoneShift } from '../theory/transposition';

type NoteHead = {
  pitch: SpelledPitch;
  y: number;
  /** `null` outside the instrument's range. */
  valveMask: ValveMask | null;
  fingering: Label | null;
  noteName: Label;
};

/** One horizontal position: a notehead, a rest, or time that no event covers. */
export type Column = {
  startTick: number;
  ticks: number;
  startsMeasure: boolean;
  /** `null` where no event covers the time; `eventIndex` is then -1. */
  value: NoteValue | null;
  eventIndex: number;
  isEventStart: boolean;
  head: NoteHead | null;
  accidental: GlyphName | null;
  isTiedToNext: boolean;
  isStemUp: boolean;
  /** The columns that share this one's beam, itself included. */
  beamGroup: Column[] | null;
  chord: Label | null;
};

const createColumn = (
  startTick: number,
  ticks: number,
  meter: Meter,
): Column => ({
  startTick,
  ticks,
  startsMeasure: startTick % meter.measureTicks === 0,
  value: null,
  eventIndex: -1,
  isEventStart: false,
  head: null,
  accidental: null,
  isTiedToNext: false,
  isStemUp: false,
  beamGroup: null,
  chord: null,
});

const listBlankColumns = (
  startTick: number,
  endTick: number,
  meter: Meter,
): Column[] => {
  const columns: Column[] = [];
  for (let tick = startTick; tick < endTick;) {
    const ticks = Math.min(
      meter.pulseTicks - (tick % meter.pulseTicks),
      endTick - tick,
    );
    columns.push(createColumn(tick, ticks, meter));
    tick += ticks;
  }
  return columns;
};

/** Songs repeat few pitches, so each is described once. */
const createHeadFactory = (
  options: StaffLayoutOptions,
): ((pitch: SpelledPitch) => NoteHead) => {
  const heads = new Map<number, NoteHead>();
  return pitch => {
    const cacheKey = pitch.octave * 100 + pitch.step * 10 + pitch.alteration;
    let head = heads.get(cacheKey);
    if (!head) {
      const writtenMidi = getPitchMidi(pitch);
      const isInRange =
        writtenMidi >= MIN_WRITTEN_MIDI && writtenMidi <= MAX_WRITTEN_MIDI;
      const valveMask = isInRange
        ? getPrintedValveMask(writtenMidi, options.selectedAlternates)
        : null;
      head = {
        pitch,
        y: getPitchY(pitch),
        valveMask,
        fingering:
          valveMask === null
            ? null
            : getLabel(formatValveDigits(valveMask), 'bold'),
        noteName: getLabel(
          formatNoteName(pitch, options.noteNameStyle),
          'medium',
        ),
      };
      heads.set(cacheKey, head);
    }
    return head;
  };
};

const listEventColumns = (
  music: Music,
  key: Key,
  options: StaffLayoutOptions,
): Column[] => {
  const { transpose } = options;
  const meter = METERS[music.timeSig];
  const events = listMusicEvents(music);
  const semitoneShift =
    transpose === undefined
      ? 0
      : (resolveSemitoneShift(music, transpose) ?? transpose);
  const pitches = spellEvents(music, events, semitoneShift);
  const tripletQuarters = findTripletQuarters(events);
  const resolveAccidental = createAccidentalResolver(key);
  const getHead = createHeadFactory(options);

  const columns: Column[] = [];
  events.forEach((event, eventIndex) => {
    const pitch = pitches[eventIndex];
    const endTick = getEndTick(event);
    for (let tick = event.startTick; tick < endTick;) {
      const value = chooseNoteValue(
        tick,
        endTick,
        !pitch,
        meter,
        tripletQuarters,
      );
      const column = createColumn(tick, value.ticks, meter);
      column.value = value;
      column.eventIndex = eventIndex;
      column.isEventStart = tick === event.startTick;
      if (pitch) {
        const measureIndex = Math.floor(tick / meter.measureTicks);
        column.head = getHead(pitch);
        column.accidental = resolveAccidental(
          pitch,
          measureIndex,
          !column.isEventStart,
        );
        column.isTiedToNext = tick + value.ticks < endTick;
        column.isStemUp = column.head.y > MIDDLE_LINE_Y;
      }
      columns.push(column);
      tick += value.ticks;
    }
  });
  return columns;
};

/** Adds the time before and after the events, except what precedes a pickup. */
const addBlankColumns = (
  columns: Column[],
  music: Music,
  isOpenEnded: boolean,
): Column[] => {
  const meter = METERS[music.timeSig];
  const { measureTicks } = meter;
  const startTick = columns.length > 0 ? columns[0].startTick : 0;
  const lastColumn = columns[columns.length - 1];
  const endTick = lastColumn ? lastColumn.startTick + lastColumn.ticks : 0;
  const usedMeasureCount = Math.ceil(endTick / measureTicks);
  const measureCount = Math.max(1, music.measures.length, usedMeasureCount);
  const fillsLastMeasure = isOpenEnded || measureCount > usedMeasureCount;
  return listBlankColumns(
    0,
    startTick < measureTicks ? 0 : startTick,
    meter,
  ).concat(
    columns,
    listBlankColumns(
      endTick,
      fillsLastMeasure ? measureCount * measureTicks : 0,
      meter,
    ),
  );
};

const attachChords = (
  columns: Column[],
  music: Music,
  options: StaffLayoutOptions,
): void => {
  const { measureTicks } = METERS[music.timeSig];
  const labels = new Map<string, Label>();
  columns.forEach((column, index) => {
    const symbol =
      (column.startsMeasure || index === 0) &&
      music.measures[Math.floor(column.startTick / measureTicks)]?.chord;
    if (symbol) {
      column.chord =
        labels.get(symbol) ??
        getLabel(
          formatWrittenChord(
            symbol,
            music,
            options.transpose ?? 0,
            options.noteNameStyle,
          ),
          'semibold',
        );
      labels.set(symbol, column.chord);
    }
  });
};

/** The columns of `music` in time order; there is at least one. */
export const buildColumns = (
  music: Music,
  key: Key,
  options: StaffLayoutOptions,
): Column[] => {
  const columns = addBlankColumns(
    listEventColumns(music, key, options),
    music,
    options.ending === 'open',
  );
  attachChords(columns, music, options);
  return columns;
};
