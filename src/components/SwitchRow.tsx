import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { RADII, type AppTheme } from '@/theme/theme';

import { Row } from './Row';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch's touch target. */
export const SwitchRow = ({
  checked,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode => {
  const styles = useStyles(buildStyles);
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View style={[styles.track, checked && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    track: {
      width: 48,
      padding: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.staffLine,
    },
    checkedTrack: {
      alignItems: 'flex-end',
      backgroundColor: colors.accentFill,
    },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: RADII.pill,
      backgroundColor: colors.switchThumb,
    },
  });
