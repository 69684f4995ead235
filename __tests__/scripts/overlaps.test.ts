import { GLYPHS } from '@/assets/notation/glyphs';

import { listLayoutOverlaps } from '../../scripts/songChecks/overlaps';
import { layOutMusic, parseMusic, PORTRAIT_STAFF } from '../support/notation';

const arrangeLayout = () => {
  const layout = layOutMusic(parseMusic('G4:48 G#4:48', { chords: ['Bb'] }));
  const [line] = layout.lines;
  return {
    line,
    notes: line.notes,
    listOverlaps: () => listLayoutOverlaps(layout, PORTRAIT_STAFF),
  };
};

it.each([
  [0.01, []],
  [-0.01, ['line 1: noteheadWhole collides with accidentalSharp']],
])(
  'judges an accidental %d spaces from the previous notehead by its outline',
  (gap, expectedOverlaps) => {
    const { notes, listOverlaps } = arrangeLayout();

    notes[1].shapes.find(shape => shape.glyph === 'accidentalSharp').x =
      notes[0].shapes[0].x + GLYPHS.noteheadWhole.right + gap;

    expect(listOverlaps()).toEqual(expectedOverlaps);
  },
);

it('detects two colliding labels', () => {
  const { notes, listOverlaps } = arrangeLayout();

  notes[1].fingering.x = notes[0].fingering.x + 0.5;

  expect(listOverlaps()).toEqual(['line 1: label collides with label']);
});

it('detects a label on the staff', () => {
  const { line, listOverlaps } = arrangeLayout();

  line.annotations[0].y = 1.5;

  expect(listOverlaps()).toEqual(['line 1: staff collides with label']);
});

it.each([
  ['x', 100],
  ['y', -100],
])('detects a label clipped at %s = %i', (axis, position) => {
  const { line, listOverlaps } = arrangeLayout();

  line.annotations[0][axis] = position;

  expect(listOverlaps()).toEqual(['line 1: label is clipped']);
});
