import { Note } from 'tonal';

import { buildMeasures } from '@/domain/music/events';
import { computeStaffLayout } from '@/domain/notation/computeStaffLayout';

import { parseWrittenKey } from './theory';
import { SMALL_VIEWPORTS } from '../../scripts/songChecks/overlaps';

export const [PORTRAIT_STAFF, LANDSCAPE_STAFF] = SMALL_VIEWPORTS;

const STORED_ACCIDENTALS = { '#': 'sharp', b: 'flat', '': 'natural' };

/** `notes` is like 'C4:12 r:6 F#4:6': written pitches or rests, with durations in ticks. */
export const parseMusic = (
  notes,
  { keyName = 'C major', timeSig = '4/4', startTick = 0, chords = [] } = {},
) => {
  let endTick = startTick;
  const events = notes
    .split(' ')
    .filter(Boolean)
    .map(token => {
      const [name, ticks] = token.split(':');
      const durationTicks = Number(ticks);
      endTick += durationTicks;
      return {
        startTick: endTick - durationTicks,
        durationTicks,
        concertMidi: name === 'r' ? null : Note.midi(name) - 2,
        accidental: STORED_ACCIDENTALS[Note.accidentals(name)],
      };
    });
  return {
    ...parseWrittenKey(keyName),
    tempoBpm: 90,
    timeSig,
    measures: buildMeasures(events, timeSig, chords),
  };
};

export const layOutMusic = (music, options = {}) =>
  computeStaffLayout(music, {
    ...PORTRAIT_STAFF,
    noteNameStyle: 'letters',
    selectedAlternates: {},
    ...options,
  });

export const listNotes = layout => layout.lines.flatMap(line => line.notes);

/** The glyph name or kind of each shape. */
export const listShapeNames = shapes =>
  shapes.map(shape => shape.glyph ?? shape.kind);
