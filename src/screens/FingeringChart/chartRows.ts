import { MIN_WRITTEN_MIDI } from '@/domain/limits';
import { convertWrittenToConcert } from '@/domain/theory/pitch';
import { spellWrittenMidi } from '@/domain/theory/spelling';
import type { Measure, Music } from '@/types/song';

export type ChartRow = { firstWrittenMidi: number; music: Music };

/** Each row ends on an open note: written C4, G4, C5, G5 and C6. */
const ROW_END_MIDIS = [60, 67, 72, 79, 84];

/** Written C major, which has no key signature. */
const CONCERT_B_FLAT = 10;

const buildWholeNoteMeasure = (
  writtenMidi: number,
  index: number,
): Measure => ({
  index,
  chord: null,
  notes: [
    {
      midi: convertWrittenToConcert(writtenMidi),
      startBeat: 0,
      durationBeats: 4,
      accidental:
        spellWrittenMidi(writtenMidi).alteration < 0 ? 'flat' : 'sharp',
    },
  ],
});

export const CHART_ROWS: ChartRow[] = ROW_END_MIDIS.map(
  (lastWrittenMidi, rowIndex) => {
    const firstWrittenMidi =
      rowIndex === 0 ? MIN_WRITTEN_MIDI : ROW_END_MIDIS[rowIndex - 1] + 1;
    const measures = Array.from(
      { length: lastWrittenMidi - firstWrittenMidi + 1 },
      (_, index) => buildWholeNoteMeasure(firstWrittenMidi + index, index),
    );
    return {
      firstWrittenMidi,
      music: {
        concertKey: CONCERT_B_FLAT,
        mode: 'major',
        tempoBpm: 60,
        timeSig: '4/4',
        measures,
      },
    };
  },
);
