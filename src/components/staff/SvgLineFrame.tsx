import { memo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { StaffLine } from '@/domain/notation/layoutTypes';
import { useAppTheme } from '@/hooks/useAppTheme';

import { buildStaffLinesPath } from './svgPaths';
import { SvgLabel, SvgShapes } from './SvgShapes';

type SvgLineFrameProps = { line: StaffLine; spaceDp: number };

/** The parts of a line that no mark or highlight changes. */
export const SvgLineFrame = memo(function SvgLineFrame({
  line,
  spaceDp,
}: SvgLineFrameProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <>
      <G transform={[spaceDp, 0, 0, spaceDp, 0, 0]}>
        <Path d={buildStaffLinesPath(line.endX)} fill={colors.staffLine} />
        <SvgShapes shapes={line.barlines} color={colors.staffLine} />
        <SvgShapes shapes={line.shapes} color={colors.text} />
      </G>
      {line.annotations.map(annotation => (
        <SvgLabel
          key={annotation.x}
          placedLabel={annotation}
          spaceDp={spaceDp}
          color={colors.textMuted}
        />
      ))}
    </>
  );
});
