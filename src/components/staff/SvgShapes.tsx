import type { ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { GLYPHS } from '@/assets/notation/glyphs';
import type {
  GlyphShape,
  PlacedLabel,
  Shape,
} from '@/domain/notation/layoutTypes';
import { FONT_FAMILIES } from '@/theme/theme';

import { buildBarPath, buildTiePath } from './svgPaths';

/** SVG text on iOS selects the face by weight, even when given a PostScript name. */
const FONT_WEIGHTS = { medium: '500', semibold: '600', bold: '700' } as const;

type SvgGlyphProps = Omit<GlyphShape, 'kind'> & { color: string };

const SvgGlyph = ({ glyph, x, y, scale, color }: SvgGlyphProps): ReactNode => (
  <Path
    d={GLYPHS[glyph].path}
    fill={color}
    transform={[scale, 0, 0, scale, x, y]}
  />
);

type SvgShapesProps = { shapes: readonly Shape[]; color: string };

/** Draws in staff spaces. Stems, beams and other outlines share one native path. */
export const SvgShapes = ({ shapes, color }: SvgShapesProps): ReactNode => {
  const outlinePath = shapes
    .filter(shape => shape.kind !== 'glyph')
    .map(shape =>
      shape.kind === 'tie' ? buildTiePath(shape) : buildBarPath(shape),
    )
    .join('');
  return (
    <>
      {outlinePath !== '' && <Path d={outlinePath} fill={color} />}
      {shapes.map(
        (shape, index) =>
          shape.kind === 'glyph' && (
            <SvgGlyph key={index} {...shape} color={color} />
          ),
      )}
    </>
  );
};

type SvgLabelProps = {
  placedLabel: PlacedLabel;
  spaceDp: number;
  color: string;
};

/** Draws in dp: scaled text is blurred or spaced unevenly on some platforms. */
export const SvgLabel = ({
  placedLabel,
  spaceDp,
  color,
}: SvgLabelProps): ReactNode => {
  const { label, x, y, fontSize } = placedLabel;
  const emDp = fontSize * spaceDp;
  return (
    <G transform={[1, 0, 0, 1, x * spaceDp, y * spaceDp]}>
      {label.runs.map(run =>
        'text' in run ? (
          <Text
            key={run.x}
            x={run.x * emDp}
            fill={color}
            fontFamily={FONT_FAMILIES[label.weight]}
            fontWeight={FONT_WEIGHTS[label.weight]}
            fontSize={emDp}
          >
            {run.text}
          </Text>
        ) : (
          <SvgGlyph
            key={run.x}
            glyph={run.glyph}
            x={run.x * emDp}
            y={run.y * emDp}
            scale={run.scale * emDp}
            color={color}
          />
        ),
      )}
    </G>
  );
};
