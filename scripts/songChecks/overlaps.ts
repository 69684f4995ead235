import { computeStaffLayout } from '@/domain/notation/computeStaffLayout';
import type {
  StaffLayout,
  StaffLayoutOptions,
} from '@/domain/notation/layoutTypes';
import { listPlayableTransposes } from '@/domain/theory/transposition';
import { NOTE_NAME_STYLES } from '@/types/settings';
import type { Music } from '@/types/song';

import { listInkBoxes, type InkBox } from './inkBoxes';

type Viewport = Pick<
  StaffLayoutOptions,
  'widthDp' | 'heightDp' | 'visibleLineCount'
>;

/** The staff's share of the Practice screen at 360×640 and 640×360. */
export const SMALL_VIEWPORTS: readonly Viewport[] = [
  { widthDp: 334, heightDp: 476, visibleLineCount: 4 },
  { widthDp: 614, heightDp: 250, visibleLineCount: 2 },
];

/** Rounding error, in staff spaces. */
const TOLERANCE = 1e-6;

const ATTACHED_PART_PATTERN = /^(notehead|flag|stem|ledger)/;
const OFF_STAFF_NAMES = ['label', 'cross', 'tuplet3', 'bracket'];
const JOINED_PAIRS = [
  'beam beam',
  'beam stem',
  'bracket bracket',
  'barline tie',
];

/** Whether notation draws the two in contact. */
const isIntendedContact = (first: InkBox, second: InkBox): boolean => {
  if (first.name === 'staff' || second.name === 'staff') {
    return (
      !OFF_STAFF_NAMES.includes(first.name) &&
      !OFF_STAFF_NAMES.includes(second.name)
    );
  }
  if (
    first.noteIndex === second.noteIndex &&
    ATTACHED_PART_PATTERN.test(first.name) &&
    ATTACHED_PART_PATTERN.test(second.name)
  ) {
    return true;
  }
  return (
    JOINED_PAIRS.includes([first.name, second.name].sort().join(' ')) ||
    (first.name.startsWith('timeSig') && second.name.startsWith('timeSig'))
  );
};

const listCollisions = (boxes: InkBox[]): string[] => {
  const collisions: string[] = [];
  boxes.sort((first, second) => first.left - second.left);
  boxes.forEach((box, index) => {
    for (
      let otherIndex = index + 1;
      otherIndex < boxes.length &&
      boxes[otherIndex].left < box.right - TOLERANCE;
      otherIndex++
    ) {
      const other = boxes[otherIndex];
      const sharedHeight =
        Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top);
      if (sharedHeight > TOLERANCE && !isIntendedContact(box, other)) {
        collisions.push(`${box.name} collides with ${other.name}`);
      }
    }
  });
  return collisions;
};

/** Describes each collision in `layout`, and each thing that leaves its line's share of `viewport`. */
export const listLayoutOverlaps = (
  { lines, spaceDp, marginDp, visibleLineCount }: StaffLayout,
  viewport: Viewport,
): string[] =>
  lines.flatMap((line, lineIndex) => {
    const boxes = listInkBoxes(line, spaceDp);
    const clippings = boxes
      .filter(
        box =>
          marginDp + box.left * spaceDp < 0 ||
          marginDp + box.right * spaceDp > viewport.widthDp ||
          line.staffTopDp + box.top * spaceDp < 0 ||
          line.staffTopDp + box.bottom * spaceDp >
            viewport.heightDp / visibleLineCount,
      )
      .map(box => `${box.name} is clipped`);
    return [...listCollisions(boxes), ...clippings].map(
      overlap => `line ${lineIndex + 1}: ${overlap}`,
    );
  });

type LayoutCase = { options: StaffLayoutOptions; layout: StaffLayout };

/** `music` on the smallest phone, in both orientations and every playable key and note-name style. */
export const listLayoutCases = (music: Music): LayoutCase[] =>
  listPlayableTransposes(music).flatMap(transpose =>
    NOTE_NAME_STYLES.flatMap(noteNameStyle =>
      SMALL_VIEWPORTS.map(viewport => {
        const options = {
          ...viewport,
          transpose,
          noteNameStyle,
          selectedAlternates: {},
          firstMeasureNumber: 1,
        };
        return { options, layout: computeStaffLayout(music, options) };
      }),
    ),
  );

export const listCaseOverlaps = ({ options, layout }: LayoutCase): string[] =>
  listLayoutOverlaps(layout, options).map(
    overlap =>
      `transpose ${options.transpose}, ${options.noteNameStyle}, ${options.widthDp} dp wide, ${overlap}`,
  );
