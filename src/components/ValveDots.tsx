import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  formatValveDigits,
  listValveNumbers,
} from '@/domain/theory/fingerings';
import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII, type ColorName } from '@/theme/theme';
import type { ValveMask } from '@/types/pitch';

import { AppText } from './AppText';

const VALVE_NUMBERS = [1, 2, 3];

const DOT_COLORS = {
  accent: { fill: 'accentFill', digit: 'onAccentFill' },
  correct: { fill: 'correct', digit: 'onStatusFill' },
  missed: { fill: 'missed', digit: 'onStatusFill' },
} as const satisfies Record<string, Record<string, ColorName>>;

type ValveDotsProps = {
  valveMask: ValveMask;
  tone?: keyof typeof DOT_COLORS;
  size?: number;
};

/** Three numbered circles, filled for the valves in `valveMask`. */
export const ValveDots = ({
  valveMask,
  tone = 'accent',
  size = 20,
}: ValveDotsProps): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fill, digit } = DOT_COLORS[tone];
  const heldNumbers = listValveNumbers(valveMask);
  return (
    <View
      accessible
      role="img"
      aria-label={t('valves', { digits: formatValveDigits(valveMask) })}
      style={styles.row}
    >
      {VALVE_NUMBERS.map(valveNumber => {
        const isHeld = heldNumbers.includes(valveNumber);
        return (
          <View
            key={valveNumber}
            style={[
              styles.dot,
              {
                width: size,
                height: size,
                borderColor: colors[isHeld ? fill : 'staffLine'],
              },
              isHeld && { backgroundColor: colors[fill] },
            ]}
          >
            <AppText
              variant="small"
              color={isHeld ? digit : 'textMuted'}
              allowFontScaling={false}
              style={{ fontSize: size * 0.55, lineHeight: size * 0.7 }}
            >
              {valveNumber}
            </AppText>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3 },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
