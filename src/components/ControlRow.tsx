import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/theme';

import { AppText } from './AppText';

type ControlRowProps = PropsWithChildren<{ title: string }>;

/** A titled row whose control moves under the title when both do not fit. */
export const ControlRow = ({ title, children }: ControlRowProps): ReactNode => (
  <View style={styles.row}>
    <AppText style={styles.title}>{title}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  title: { flexShrink: 1, paddingVertical: SPACING.sm },
});
