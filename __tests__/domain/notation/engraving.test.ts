import {
  layOutMusic,
  listNotes,
  listShapeNames,
  parseMusic,
} from '../../support/notation';

const engraveNotes = (notes, musicOptions = {}, layoutOptions = {}) =>
  listNotes(layOutMusic(parseMusic(notes, musicOptions), layoutOptions));

const engraveFirstLine = (notes, musicOptions = {}, layoutOptions = {}) =>
  layOutMusic(parseMusic(notes, musicOptions), layoutOptions).lines[0];

const filterShapeNames = (shapes, pattern) =>
  listShapeNames(shapes).filter(name => pattern.test(name));

const findShape = (note, kind) =>
  note.shapes.find(shape => shape.kind === kind);

const isStemUp = note => findShape(note, 'stem').x > note.x;

describe('signatures', () => {
  it.each([
    ['C major', []],
    ['D major', [0, 1.5]],
    ['Eb major', [2, 0.5, 2.5]],
    ['F# major', [0, 1.5, -0.5, 1, 2.5, 0.5]],
  ])('places the accidentals of %s at %j', (keyName, expectedYs) => {
    const { shapes } = engraveFirstLine('G4:48', { keyName });

    expect(
      shapes
        .filter(shape => shape.glyph?.startsWith('accidental'))
        .map(shape => shape.y),
    ).toEqual(expectedYs);
  });

  it('prints the time signature on the first line only', () => {
    const { lines } = layOutMusic(
      parseMusic('G4:36 '.repeat(4), { timeSig: '6/8' }),
    );

    expect(
      lines.slice(0, 2).map(line => filterShapeNames(line.shapes, /timeSig/)),
    ).toEqual([['timeSig6', 'timeSig8'], []]);
  });

  it('omits a hidden time signature', () => {
    const { shapes } = engraveFirstLine(
      'G4:48',
      {},
      { hidesTimeSignature: true },
    );

    expect(filterShapeNames(shapes, /timeSig/)).toEqual([]);
  });
});

describe('notes', () => {
  it.each([
    ['G4:48', ['noteheadWhole']],
    ['G4:36', ['noteheadHalf', 'augmentationDot', 'stem']],
    ['G4:6', ['noteheadBlack', 'stem', 'flag8thUp']],
    ['D5:3', ['noteheadBlack', 'stem', 'flag16thDown']],
    ['r:12', ['restQuarter']],
    ['r:9', ['rest8th', 'augmentationDot']],
  ])('draws %s as %j', (notes, expectedNames) => {
    expect(listShapeNames(engraveNotes(notes)[0].shapes)).toEqual(
      expectedNames,
    );
  });

  it.each([
    ['D4', 0],
    ['C4', 1],
    ['B3', 1],
    ['F#3', 3],
    ['G5', 0],
    ['B5', 1],
    ['C6', 2],
  ])('gives %s %i ledger lines', (pitchName, expectedCount) => {
    expect(
      filterShapeNames(engraveNotes(`${pitchName}:12`)[0].shapes, /ledger/),
    ).toHaveLength(expectedCount);
  });

  it('turns stems down from the middle line up', () => {
    expect(engraveNotes('A4:12 B4:12 C5:12').map(isStemUp)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('raises the dot of a note on a line into the space above', () => {
    const dotYs = engraveNotes('G4:18 r:6 A4:18').flatMap(note =>
      note.shapes
        .filter(shape => shape.glyph === 'augmentationDot')
        .map(dot => dot.y),
    );

    expect(dotYs).toEqual([2.5, 2.5]);
  });

  it('draws a measure of silence in 3/4 as a whole rest between the barlines', () => {
    const { notes, barlines } = engraveFirstLine(
      'G4:36 r:36',
      { timeSig: '3/4' },
      { ending: 'continued' },
    );

    expect(listShapeNames(notes[1].shapes)).toEqual(['restWhole']);
    expect(notes[1].x).toBeCloseTo((barlines[0].x + barlines[1].x) / 2, 0);
  });
});

describe('accidentals', () => {
  it.each([
    [
      'lasts to the barline',
      'C major',
      'F#4:24 F#4:24 F#4:12',
      ['Sharp', '', 'Sharp'],
    ],
    ['applies to one octave', 'C major', 'F#4:12 F#5:12', ['Sharp', 'Sharp']],
    [
      'is cancelled by a natural',
      'C major',
      'Bb4:12 B4:12',
      ['Flat', 'Natural'],
    ],
    [
      'is implied by the key signature',
      'D major',
      'F#4:12 F4:12 F#4:12',
      ['', 'Natural', 'Sharp'],
    ],
    [
      'is not repeated on a tied note',
      'C major',
      'F#4:60 F#4:12',
      ['Sharp', '', 'Sharp'],
    ],
    [
      'is cancelled after a tie across the barline',
      'C major',
      'F#4:60 F4:12',
      ['Sharp', '', 'Natural'],
    ],
    ['can be a double sharp', 'G# minor', 'F##4:12', ['DoubleSharp']],
  ])('an accidental %s', (_rule, keyName, notes, expectedNames) => {
    const names = engraveNotes(notes, { keyName }).map(note =>
      filterShapeNames(note.shapes, /accidental/)
        .join()
        .replace('accidental', ''),
    );

    expect(names).toEqual(expectedNames);
  });

  it('derives accidentals after transposition', () => {
    const [note] = engraveNotes('Bb4:12', {}, { transpose: 2 });

    expect(filterShapeNames(note.shapes, /accidental/)).toEqual([
      'accidentalNatural',
    ]);
  });
});

describe('beams', () => {
  it.each([
    ['4/4', 'G4:6 '.repeat(8), 4],
    ['3/4', 'G4:6 '.repeat(6), 3],
    ['6/8', 'G4:6 '.repeat(6), 2],
    ['4/4', 'G4:6 r:6 r:6 G4:6', 0],
    ['4/4', 'G4:9 G4:3', 2],
  ])('in %s, beams %s with %i bars', (timeSig, notes, expectedCount) => {
    expect(
      filterShapeNames(engraveFirstLine(notes, { timeSig }).shapes, /beam/),
    ).toHaveLength(expectedCount);
  });

  it('points all stems of a beam away from its farthest note', () => {
    expect(engraveNotes('C4:6 C5:6 A4:6 G5:6').map(isStemUp)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  it.each([
    ['E4:3 F4:3 G4:3 A4:3', -1],
    ['A4:3 G4:3 F4:3 E4:3', 1],
    ['E4:3 A4:3 G4:3 F4:3', 0],
  ])('slopes the beam of %s with sign %i', (notes, expectedSign) => {
    expect(Math.sign(findShape(engraveFirstLine(notes), 'beam').rise)).toBe(
      expectedSign,
    );
  });
});

describe('triplets and ties', () => {
  it('numbers a beamed triplet without a bracket', () => {
    expect(
      filterShapeNames(
        engraveFirstLine('G4:4 A4:4 B4:4').shapes,
        /tuplet|bracket/,
      ),
    ).toEqual(['tuplet3']);
  });

  it('brackets a triplet that contains a rest', () => {
    expect(listShapeNames(engraveFirstLine('G4:4 r:4 B4:4').shapes)).toContain(
      'bracket',
    );
  });

  it('ties a note across the barline and labels it once', () => {
    const notes = engraveNotes('G4:60');

    expect(
      notes.map(note => [
        note.eventIndex,
        Boolean(findShape(note, 'tie')),
        note.fingering?.label.text,
      ]),
    ).toEqual([
      [0, true, '0'],
      [0, false, undefined],
    ]);
  });

  it('draws both halves of a tie across a line break', () => {
    const { lines } = layOutMusic(parseMusic('G4:48 A4:96 G4:48'));

    expect(
      [lines[0].notes[1], lines[1].notes[0]].map(note =>
        Boolean(findShape(note, 'tie')),
      ),
    ).toEqual([true, true]);
  });
});

describe('labels', () => {
  it.each([
    ['letters', ['B', 'B♭']],
    ['german', ['H', 'B']],
    ['solfege', ['Si', 'Si♭']],
  ])('names notes in %s', (noteNameStyle, expectedNames) => {
    expect(
      engraveNotes('B4:12 Bb4:12', {}, { noteNameStyle }).map(
        note => note.noteName.label.text,
      ),
    ).toEqual(expectedNames);
  });

  it('draws the sign of a note name from the music font', () => {
    const [{ noteName }] = engraveNotes('F#4:12');

    expect(noteName.label.runs.map(run => run.text ?? run.glyph)).toEqual([
      'F',
      'accidentalSharp',
    ]);
  });

  it('prints an enabled alternate fingering', () => {
    const notes = engraveNotes(
      'A4:12 E4:12',
      {},
      { selectedAlternates: { 69: 4 } },
    );

    expect(notes.map(note => note.fingering.label.text)).toEqual(['3', '12']);
  });

  it('prints no fingering for a note outside the range', () => {
    expect(engraveNotes('E6:12')[0].fingering).toBeNull();
  });

  it('prints chord symbols at transposed written pitch', () => {
    const { annotations } = engraveFirstLine(
      'G4:48 G4:48',
      { chords: ['Bb', 'F7'] },
      { transpose: 2 },
    );

    expect(annotations.map(({ label }) => label.text)).toEqual(['D', 'A7']);
  });

  it('numbers the measure that starts each line', () => {
    const { lines } = layOutMusic(parseMusic('G4:48 '.repeat(4)), {
      firstMeasureNumber: 9,
    });

    expect(
      lines.flatMap(line => line.annotations.map(({ label }) => label.text)),
    ).toEqual(['9', '11']);
  });
});
