import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { GLYPHS, type GlyphName } from '@/assets/notation/glyphs';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ColorName } from '@/theme/theme';

/** Side of the icon in staff spaces, so that all icons of one size share a scale. */
const MIN_SIDE_SPACES = 4.2;

type MusicGlyphProps = {
  name: GlyphName;
  /** Side of the square icon, in dp. */
  size?: number;
  color?: ColorName;
};

/** One music symbol, centered in a square. */
export const MusicGlyph = ({
  name,
  size = 28,
  color = 'text',
}: MusicGlyphProps): ReactNode => {
  const { colors } = useAppTheme();
  const { left, top, right, bottom, path } = GLYPHS[name];
  const side = Math.max(MIN_SIDE_SPACES, right - left, bottom - top);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${(left + right - side) / 2} ${(top + bottom - side) / 2} ${side} ${side}`}
    >
      <Path d={path} fill={colors[color]} />
    </Svg>
  );
};
