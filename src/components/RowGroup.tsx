import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';

type RowGroupItemProps = PropsWithChildren<{ index: number; rowCount: number }>;

/** One row's part of a card, for rows that a `FlatList` renders separately. */
export const RowGroupItem = ({
  index,
  rowCount,
  children,
}: RowGroupItemProps): ReactNode => {
  const styles = useStyles(buildStyles);
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
};

/** A card of rows with dividers between them. */
export const RowGroup = ({ children }: PropsWithChildren): ReactNode => {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <RowGroupItem index={index} rowCount={rows.length}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    item: {
      backgroundColor: colors.card,
      borderColor: colors.divider,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    divider: {
      height: 1,
      marginHorizontal: SPACING.lg,
      backgroundColor: colors.divider,
    },
  });
