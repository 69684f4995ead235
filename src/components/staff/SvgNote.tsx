import { memo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { EngravedNote } from '@/domain/notation/layoutTypes';
import { CROSS_SIZE_DP } from '@/domain/notation/metrics';
import { useAppTheme } from '@/hooks/useAppTheme';

import {
  getNoteColor,
  getNoteNameColor,
  type NoteAppearance,
} from './noteAppearance';
import { buildCrossPath } from './svgPaths';
import { SvgLabel, SvgShapes } from './SvgShapes';

const CROSS_STROKE_DP = 1.6;
/** On a larger staff, as on a tablet, the cross grows in proportion. */
const MAX_UNZOOMED_SPACE_DP = 9;

type SvgNoteProps = NoteAppearance & {
  note: EngravedNote;
  spaceDp: number;
  hidesNoteName: boolean;
};

/** A note or rest with its labels and mark. Draws in dp from the top staff line. */
export const SvgNote = memo(function SvgNote({
  note,
  spaceDp,
  hidesNoteName,
  ...appearance
}: SvgNoteProps): ReactNode {
  const { colors } = useAppTheme();
  const color = colors[getNoteColor(appearance)];
  const crossScale = Math.max(1, spaceDp / MAX_UNZOOMED_SPACE_DP);
  return (
    <>
      <G transform={[spaceDp, 0, 0, spaceDp, 0, 0]}>
        <SvgShapes shapes={note.shapes} color={color} />
      </G>
      {note.fingering && !appearance.isFingeringHidden && (
        <SvgLabel
          placedLabel={note.fingering}
          spaceDp={spaceDp}
          color={color}
        />
      )}
      {note.noteName && !hidesNoteName && (
        <SvgLabel
          placedLabel={note.noteName}
          spaceDp={spaceDp}
          color={colors[getNoteNameColor(appearance)]}
        />
      )}
      {appearance.mark === 'missed' && note.isEventStart && (
        <Path
          d={buildCrossPath(
            note.x * spaceDp,
            note.crossY * spaceDp,
            (CROSS_SIZE_DP - CROSS_STROKE_DP) * crossScale,
          )}
          stroke={color}
          strokeWidth={CROSS_STROKE_DP * crossScale}
          strokeLinecap="round"
        />
      )}
    </>
  );
});
