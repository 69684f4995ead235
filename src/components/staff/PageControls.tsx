import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { useStyles } from '@/hooks/useStyles';
import {
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type AppTheme,
} from '@/theme/theme';

import type { StaffProps } from './staffProps';
import type { StaffScroll } from './useStaffScroll';
import { AppIcon } from '../AppIcon';
import { Touchable } from '../Touchable';

const CIRCLE_SIZE_DP = 26;
const MIN_THUMB_FRACTION = 0.08;

type PageButtonProps = {
  icon: LucideIcon;
  label: string;
  top: number;
  onPress: () => void;
};

const PageButton = ({
  icon,
  label,
  top,
  onPress,
}: PageButtonProps): ReactNode => {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { top }]}
    >
      <View style={styles.circle}>
        <AppIcon icon={icon} color="accentText" size={18} />
      </View>
    </Touchable>
  );
};

const formatPercent = (fraction: number): DimensionValue =>
  `${fraction * 100}%`;

const ScrollIndicator = ({
  firstRow,
  lineCount,
  visibleLineCount,
}: StaffScroll): ReactNode => {
  const styles = useStyles(buildStyles);
  const thumbFraction = Math.max(
    MIN_THUMB_FRACTION,
    visibleLineCount / lineCount,
  );
  const topFraction =
    (firstRow / (lineCount - visibleLineCount)) * (1 - thumbFraction);
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.thumb,
          {
            top: formatPercent(topFraction),
            height: formatPercent(thumbFraction),
          },
        ]}
      />
    </View>
  );
};

type PageControlsProps = Pick<
  StaffProps,
  'onTurnPastStart' | 'onTurnPastEnd'
> & { scroll: StaffScroll; lineHeightDp: number };

/** Page buttons in the empty corners under the clefs, and a scroll indicator. */
export const PageControls = ({
  scroll,
  lineHeightDp,
  onTurnPastStart,
  onTurnPastEnd,
}: PageControlsProps): ReactNode => {
  const { t } = useTranslation('staff');
  const { firstRow, lineCount, visibleLineCount, turnPage } = scroll;
  const hiddenLineCount = lineCount - visibleLineCount;
  const turnBack = firstRow > 0 ? () => turnPage(-1) : onTurnPastStart;
  const turnForward =
    firstRow < hiddenLineCount ? () => turnPage(1) : onTurnPastEnd;
  // The position within a window says nothing about the position in the song.
  const isWholeSong = !onTurnPastStart && !onTurnPastEnd;

  return (
    <>
      {hiddenLineCount > 0 && isWholeSong && <ScrollIndicator {...scroll} />}
      {turnBack && (
        <PageButton
          icon={ChevronUp}
          label={t('previousPage')}
          top={
            visibleLineCount > 1
              ? lineHeightDp - TOUCH_TARGET_SIZE
              : -SPACING.lg
          }
          onPress={turnBack}
        />
      )}
      {turnForward && (
        <PageButton
          icon={ChevronDown}
          label={t('nextPage')}
          top={visibleLineCount * lineHeightDp - TOUCH_TARGET_SIZE}
          onPress={turnForward}
        />
      )}
    </>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      left: 0,
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      justifyContent: 'flex-end',
      padding: SPACING.xs,
    },
    circle: {
      width: CIRCLE_SIZE_DP,
      height: CIRCLE_SIZE_DP,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.accentTint,
    },
    track: {
      position: 'absolute',
      top: SPACING.md,
      bottom: SPACING.md,
      right: 2,
      width: 3,
      pointerEvents: 'none',
    },
    thumb: {
      position: 'absolute',
      width: '100%',
      borderRadius: RADII.pill,
      backgroundColor: colors.divider,
    },
  });
