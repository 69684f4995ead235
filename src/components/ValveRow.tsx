import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listValveNumbers } from '@/domain/theory/fingerings';
import { SPACING } from '@/theme/theme';
import type { ValveMask } from '@/types/pitch';

import { Valve } from './Valve';

type ValveRowProps = { valveMask: ValveMask; size: number };

/** A decorative picture of the three valves, with those in `valveMask` pressed. */
export const ValveRow = ({ valveMask, size }: ValveRowProps): ReactNode => (
  <View aria-hidden style={styles.row}>
    {[1, 2, 3].map(valveNumber => (
      <Valve
        key={valveNumber}
        valveNumber={valveNumber}
        isPressed={listValveNumbers(valveMask).includes(valveNumber)}
        size={size}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
});
