import { GLYPHS, type GlyphName } from '@/assets/notation/glyphs';
import type {
  BarShape,
  PlacedLabel,
  Shape,
  StaffLine,
} from '@/domain/notation/layoutTypes';
import {
  CROSS_SIZE_DP,
  STAFF_HEIGHT,
  TIE_THICKNESS,
} from '@/domain/notation/metrics';

import { loadLabelFonts } from '../fontFiles';

type Bounds = { left: number; top: number; right: number; bottom: number };

/** The bounds of one drawn thing, in staff spaces. */
export type InkBox = Bounds & {
  /** A glyph name, a shape kind, `label`, `cross` or `staff`. */
  name: string;
  /** Index of the note that it belongs to, or -1. */
  noteIndex: number;
};

/** A slanted beam is cut into slices of this width, whose boxes follow it closely. */
const BEAM_SLICE_WIDTH = 0.5;

const labelFonts = loadLabelFonts();
const labelBoundsCache = new Map<PlacedLabel['label'], Bounds>();

const transformBounds = (
  bounds: Bounds,
  x: number,
  y: number,
  scale: number,
): Bounds => ({
  left: x + bounds.left * scale,
  top: y + bounds.top * scale,
  right: x + bounds.right * scale,
  bottom: y + bounds.bottom * scale,
});

const getGlyphBounds = (
  glyph: GlyphName,
  x: number,
  y: number,
  scale: number,
): Bounds => transformBounds(GLYPHS[glyph], x, y, scale);

/** In em, from the outlines in the font file and not from the layout's own widths. */
const measureLabel = ({ runs, weight }: PlacedLabel['label']): Bounds => {
  const font = labelFonts[weight];
  const parts = runs.flatMap(run => {
    if ('glyph' in run) {
      return getGlyphBounds(run.glyph, run.x, run.y, run.scale);
    }
    let { x } = run;
    return [...run.text].map(character => {
      const glyph = font.charToGlyph(character);
      const { x1, y1, x2, y2 } = glyph.getPath(x, 0, 1).getBoundingBox();
      x += glyph.advanceWidth! / font.unitsPerEm;
      return { left: x1, top: y1, right: x2, bottom: y2 };
    });
  });
  return {
    left: Math.min(...parts.map(part => part.left)),
    top: Math.min(...parts.map(part => part.top)),
    right: Math.max(...parts.map(part => part.right)),
    bottom: Math.max(...parts.map(part => part.bottom)),
  };
};

const getLabelBounds = ({ label, x, y, fontSize }: PlacedLabel): Bounds => {
  const bounds = labelBoundsCache.get(label) ?? measureLabel(label);
  labelBoundsCache.set(label, bounds);
  return transformBounds(bounds, x, y, fontSize);
};

const listBarBounds = ({ x, y, width, height, rise }: BarShape): Bounds[] => {
  const sliceCount = rise === 0 ? 1 : Math.ceil(width / BEAM_SLICE_WIDTH);
  const slices: Bounds[] = [];
  for (let index = 0; index < sliceCount; index++) {
    const top = y + Math.min(rise * index, rise * (index + 1)) / sliceCount;
    slices.push({
      left: x + (width * index) / sliceCount,
      top,
      right: x + (width * (index + 1)) / sliceCount,
      bottom: top + height + Math.abs(rise) / sliceCount,
    });
  }
  return slices;
};

const listShapeBounds = (shape: Shape): Bounds[] => {
  if (shape.kind === 'glyph') {
    return [getGlyphBounds(shape.glyph, shape.x, shape.y, shape.scale)];
  }
  if (shape.kind !== 'tie') {
    return listBarBounds(shape);
  }
  const { x, y, width, bulge } = shape;
  const innerY = y - (Math.sign(bulge) * TIE_THICKNESS) / 3;
  return [
    {
      left: x,
      top: Math.min(innerY, y + bulge),
      right: x + width,
      bottom: Math.max(innerY, y + bulge),
    },
  ];
};

/** Everything that `line` can draw, with every note marked as missed. */
export const listInkBoxes = (line: StaffLine, spaceDp: number): InkBox[] => {
  const boxes: InkBox[] = [];
  const addBox = (
    name: string,
    { left, top, right, bottom }: Bounds,
    noteIndex = -1,
  ): void => {
    boxes.push({ name, noteIndex, left, top, right, bottom });
  };
  const addShape = (shape: Shape, noteIndex = -1): void =>
    listShapeBounds(shape).forEach(bounds =>
      addBox(
        shape.kind === 'glyph' ? shape.glyph : shape.kind,
        bounds,
        noteIndex,
      ),
    );

  addBox('staff', { left: 0, top: 0, right: line.endX, bottom: STAFF_HEIGHT });
  line.shapes.concat(line.barlines).forEach(shape => addShape(shape));
  line.annotations.forEach(label => addBox('label', getLabelBounds(label)));
  line.notes.forEach((note, noteIndex) => {
    note.shapes.forEach(shape => addShape(shape, noteIndex));
    [note.fingering, note.noteName].forEach(
      label => label && addBox('label', getLabelBounds(label), noteIndex),
    );
    if (note.isEventStart) {
      const unitSquare = { left: -0.5, top: -0.5, right: 0.5, bottom: 0.5 };
      addBox(
        'cross',
        transformBounds(
          unitSquare,
          note.x,
          note.crossY,
          CROSS_SIZE_DP / spaceDp,
        ),
        noteIndex,
      );
    }
  });
  return boxes;
};
