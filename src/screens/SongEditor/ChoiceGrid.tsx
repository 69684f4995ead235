import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEY_INSET_DP, KeypadKey, type KeypadKeyProps } from './KeypadKey';

export type Choice = Omit<KeypadKeyProps, 'width' | 'role'>;

type ChoiceGridProps = {
  /** Accessibility label of the group. */
  label: string;
  columnCount: number;
  choices: Choice[];
};

/** Exclusive choices drawn as keys. */
export const ChoiceGrid = ({
  label,
  columnCount,
  choices,
}: ChoiceGridProps): ReactNode => (
  <View role="radiogroup" aria-label={label} style={styles.grid}>
    {choices.map((choice, index) => (
      <KeypadKey
        key={index}
        role="radio"
        // Rounded down, so that a full row never wraps.
        width={`${Math.floor(1000 / columnCount) / 10}%`}
        {...choice}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_INSET_DP },
});
