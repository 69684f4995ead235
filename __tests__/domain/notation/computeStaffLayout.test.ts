import fc from 'fast-check';

import { listMusicEvents } from '@/domain/music/events';
import { NOTE_NAME_STYLES } from '@/types/settings';

import {
  listLayoutOverlaps,
  SMALL_VIEWPORTS,
} from '../../../scripts/songChecks/overlaps';
import {
  LANDSCAPE_STAFF,
  layOutMusic,
  listNotes,
  parseMusic,
  PORTRAIT_STAFF,
} from '../../support/notation';
import { songContentArbitrary } from '../../support/songArbitrary';

const QUARTERS = 'D4:12 E4:12 F#4:12 G4:12 ';
const EIGHTHS = 'D4:6 E4:6 F#4:6 G4:6 '.repeat(2);
const CHROMATIC_SIXTEENTHS = 'C#4:3 C4:3 Eb4:3 E4:3 '.repeat(4);

const listLineStartTicks = ({ lines }) =>
  lines.map(line => line.playheadTicks[0]);

describe('line breaking', () => {
  it.each([
    [PORTRAIT_STAFF, [0, 96, 192, 288]],
    [LANDSCAPE_STAFF, [0, 192]],
  ])('spreads 8 measures evenly over %j', (viewport, expectedTicks) => {
    const layout = layOutMusic(parseMusic(QUARTERS.repeat(8)), viewport);

    expect(listLineStartTicks(layout)).toEqual(expectedTicks);
  });

  it('shrinks the staff to show all 8 measures', () => {
    const sparseLayout = layOutMusic(parseMusic(QUARTERS.repeat(8)));

    const denseLayout = layOutMusic(
      parseMusic(EIGHTHS.repeat(8), { keyName: 'G major' }),
      { widthDp: 380 },
    );

    expect(denseLayout.lines).toHaveLength(4);
    expect(denseLayout.spaceDp).toBeLessThan(sparseLayout.spaceDp);
  });

  it('fills the viewport with empty staves after a short song', () => {
    const { lines } = layOutMusic(parseMusic(QUARTERS));

    expect(lines.map(line => line.notes.length)).toEqual([4, 0, 0, 0]);
  });

  it('breaks a measure that is too wide at its middle', () => {
    const layout = layOutMusic(parseMusic(CHROMATIC_SIXTEENTHS.repeat(4)));

    expect(listLineStartTicks(layout)).toEqual([
      0, 24, 48, 72, 96, 120, 144, 168,
    ]);
  });

  it('draws no barline where a line ends within a measure', () => {
    const { lines } = layOutMusic(parseMusic(CHROMATIC_SIXTEENTHS.repeat(4)));

    expect(lines.slice(0, 2).map(line => line.barlines.length)).toEqual([0, 1]);
  });

  it('keeps a pickup on the line of the first measures', () => {
    const layout = layOutMusic(
      parseMusic(`G4:12 ${QUARTERS.repeat(8)}`, { startTick: 36 }),
    );

    expect(listLineStartTicks(layout)).toEqual([36, 144, 240, 336]);
  });

  it('keeps a single line unbroken', () => {
    const { lines } = layOutMusic(parseMusic('G4:48 '.repeat(6)), {
      isSingleLine: true,
      visibleLineCount: 1,
    });

    expect(lines.map(line => line.notes.length)).toEqual([6]);
  });

  it('gives a longer note more room', () => {
    const [half, quarter, eighth, last] = listNotes(
      layOutMusic(parseMusic('G4:24 G4:12 G4:6 G4:6')),
    );

    expect(quarter.x - half.x).toBeGreaterThan(eighth.x - quarter.x);
    expect(eighth.x - quarter.x).toBeGreaterThan(last.x - eighth.x);
  });
});

describe('line height', () => {
  it.each(SMALL_VIEWPORTS)(
    'fits C6 under a chord symbol and F♯3 on one line of %j',
    viewport => {
      const music = parseMusic('C6:24 F#3:24 '.repeat(8), {
        chords: Array(8).fill('Bbmaj7'),
      });

      const layout = layOutMusic(music, viewport);

      expect(layout.visibleLineCount).toBe(viewport.visibleLineCount);
      expect(listLayoutOverlaps(layout, viewport)).toEqual([]);
    },
  );

  it('shows fewer lines rather than shrink below 6 dp a space', () => {
    const layout = layOutMusic(parseMusic(QUARTERS.repeat(8)), {
      heightDp: 200,
    });

    expect(layout.visibleLineCount).toBe(2);
  });
});

describe('on a tablet', () => {
  const viewport = { widthDp: 786, heightDp: 938, visibleLineCount: 4 };
  const layout = layOutMusic(parseMusic(QUARTERS.repeat(8)), viewport);

  it('enlarges eight measures to fill four lines', () => {
    expect(layout.lines.map(line => line.notes.length)).toEqual([8, 8, 8, 8]);
  });

  it('keeps the enlarged lines inside their rows', () => {
    expect(listLayoutOverlaps(layout, viewport)).toEqual([]);
  });
});

describe('music being written', () => {
  it('engraves music without notes', () => {
    const layout = layOutMusic(parseMusic(''), { ending: 'open' });

    expect(layout.cursor).toEqual({
      lineIndex: 0,
      x: layout.lines[0].playheadXs[0],
    });
  });

  it('keeps room for the rest of an incomplete measure', () => {
    const { lines } = layOutMusic(parseMusic('G4:18'), { ending: 'open' });

    expect(lines[0].playheadTicks).toEqual([0, 18, 24, 36, 48]);
  });

  it('ends a finished song with its last event', () => {
    const { lines } = layOutMusic(parseMusic('G4:18'));

    expect(lines[0].playheadTicks).toEqual([0, 18]);
  });

  it('puts the cursor into the empty measure after a full line', () => {
    const music = parseMusic(QUARTERS.repeat(2));
    music.measures.push({ index: 2, chord: null, notes: [] });

    const layout = layOutMusic(music, { ending: 'open' });

    expect(layout.cursor).toEqual({
      lineIndex: 1,
      x: layout.lines[1].playheadXs[0],
    });
  });

  it('puts the cursor before the barline of a full last measure', () => {
    const { cursor, lines } = layOutMusic(parseMusic(QUARTERS), {
      ending: 'open',
    });

    expect(cursor.x).toBeGreaterThan(lines[0].notes[3].x);
    expect(cursor.x).toBeLessThan(lines[0].barlines[0].x);
  });
});

describe('any valid song', () => {
  const assertForAnyLayout = assertLayout =>
    fc.assert(
      fc.property(
        songContentArbitrary,
        fc.constantFrom(...SMALL_VIEWPORTS),
        fc.constantFrom(...NOTE_NAME_STYLES),
        (song, viewport, noteNameStyle) => {
          const layout = layOutMusic(song, {
            ...viewport,
            noteNameStyle,
            transpose: song.defaultTranspose,
            firstMeasureNumber: 490,
          });
          assertLayout({ song, viewport, layout });
        },
      ),
      { seed: 5, numRuns: 300 },
    );

  it('has no colliding or clipped glyph or label', () => {
    assertForAnyLayout(({ layout, viewport }) =>
      expect(listLayoutOverlaps(layout, viewport)).toEqual([]),
    );
  });

  it('starts each event once, in order', () => {
    assertForAnyLayout(({ layout, song }) => {
      const eventIndexes = listNotes(layout)
        .filter(note => note.isEventStart)
        .map(note => note.eventIndex);

      expect(eventIndexes).toEqual([...listMusicEvents(song).keys()]);
    });
  });

  it('has staff spaces of at least 6 dp and labels of at least 11 dp', () => {
    assertForAnyLayout(({ layout }) => {
      const fontSizes = layout.lines
        .flatMap(line => [
          ...line.annotations,
          ...line.notes.flatMap(note => [note.fingering, note.noteName]),
        ])
        .filter(Boolean)
        .map(label => label.fontSize);

      expect(layout.spaceDp).toBeGreaterThanOrEqual(6);
      expect(Math.min(...fontSizes) * layout.spaceDp).toBeGreaterThan(10.999);
    });
  });
});
