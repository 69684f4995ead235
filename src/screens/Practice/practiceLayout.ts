import type { EdgeInsets } from 'react-native-safe-area-context';

import type { StaffSize } from '@/components/staff/staffProps';
import type { ValveHitArea } from '@/domain/scoring/valveHitTest';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/theme';
import type { ButtonSize } from '@/types/settings';

const SHORT_PORTRAIT_HEIGHT = 720;
const SHORT_LANDSCAPE_HEIGHT = 380;
const DOCK_HEIGHTS = { short: 96, landscape: 104, portrait: 156 };
/** The strip under the portrait header that holds the progress bar. */
const PROGRESS_HEIGHTS = { short: 6, regular: SPACING.md };
const STAFF_BORDER_WIDTH = 1;

/** Distance between valve centers at the large size. */
const MAX_VALVE_PITCH = 136;
/** Share of a landscape screen's width that the three valves may take. */
const MAX_LANDSCAPE_VALVE_SHARE = 0.48;
const VALVE_SCALES: Record<ButtonSize, number> = {
  small: 0.76,
  medium: 0.89,
  large: 1,
};

type PracticeLayoutInput = {
  width: number;
  height: number;
  insets: EdgeInsets;
  buttonSize: ButtonSize;
  leftHanded: boolean;
};

export type PracticeLayout = {
  isLandscape: boolean;
  isShort: boolean;
  /** The staff needs that height for its four or two lines. */
  hidesStatusBar: boolean;
  padding: EdgeInsets;
  /** The buttons and the progress bar above the staff; 0 in landscape. */
  headerHeight: number;
  staffSize: StaffSize;
  /** Between the staff and the dock. */
  gap: number;
  /** The strip under the staff that holds the controls and the valves. */
  dockHeight: number;
  /** The part of the dock that the controls use. */
  controlsWidth: number;
  valveSize: number;
  /** From left to right. They touch each other and reach the bottom edge. */
  valveHitAreas: ValveHitArea[];
};

/**
 * Positions the valves in page coordinates. The drawing and the hit test share
 * the result, so neither waits for a measurement after a rotation.
 */
export const computePracticeLayout = ({
  width,
  height,
  insets,
  buttonSize,
  leftHanded,
}: PracticeLayoutInput): PracticeLayout => {
  const isLandscape = width > height;
  // The top inset is left out, since it changes with `hidesStatusBar`.
  const isShort = isLandscape
    ? height < SHORT_LANDSCAPE_HEIGHT
    : height - insets.bottom < SHORT_PORTRAIT_HEIGHT;
  const orientation = isLandscape ? 'landscape' : 'portrait';
  const dockHeight = DOCK_HEIGHTS[isShort ? 'short' : orientation];
  const sideMargin = isShort ? SPACING.md : SPACING.lg;
  const gap = isShort ? SPACING.xs : SPACING.sm;
  const padding = {
    top: insets.top + gap,
    bottom: Math.max(insets.bottom, gap),
    left: Math.max(insets.left, sideMargin),
    right: Math.max(insets.right, sideMargin),
  };
  const contentWidth = width - padding.left - padding.right;

  const maxValvesWidth = isLandscape
    ? contentWidth * MAX_LANDSCAPE_VALVE_SHARE
    : width;
  const maxPitch = Math.min(maxValvesWidth / 3, MAX_VALVE_PITCH);
  const valvePitch = maxPitch * VALVE_SCALES[buttonSize];
  const valvesWidth = valvePitch * 3;
  const landscapeLeft = leftHanded
    ? padding.left
    : width - padding.right - valvesWidth;
  const valvesLeft = isLandscape ? landscapeLeft : (width - valvesWidth) / 2;
  const dockTop = height - padding.bottom - dockHeight;
  const headerHeight = isLandscape
    ? 0
    : TOUCH_TARGET_SIZE + PROGRESS_HEIGHTS[isShort ? 'short' : 'regular'];

  return {
    isLandscape,
    isShort,
    hidesStatusBar: isShort || isLandscape,
    padding,
    headerHeight,
    staffSize: {
      width: contentWidth - 2 * STAFF_BORDER_WIDTH,
      height:
        dockTop - gap - headerHeight - padding.top - 2 * STAFF_BORDER_WIDTH,
    },
    gap,
    dockHeight,
    controlsWidth: isLandscape
      ? contentWidth - valvesWidth - SPACING.sm
      : contentWidth,
    valveSize:
      Math.min(maxPitch - SPACING.md, dockHeight - SPACING.xs) *
      VALVE_SCALES[buttonSize],
    valveHitAreas: (leftHanded ? [3, 2, 1] : [1, 2, 3]).map(
      (valveNumber, index) => ({
        valveNumber,
        left: valvesLeft + index * valvePitch,
        top: dockTop,
        width: valvePitch,
        height: height - dockTop,
      }),
    ),
  };
};
