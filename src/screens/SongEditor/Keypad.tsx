import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/theme';

import { KeypadKey } from './KeypadKey';
import type { EditorControls } from './useEditor';
import { useKeypadRows } from './useKeypadRows';

const COLUMN_COUNT = 7;
/** The touch targets reach this far into the margins, so that they keep their size at 360 dp. */
const OVERHANG_DP = 4;
export const KEYPAD_MIN_WIDTH_DP =
  COLUMN_COUNT * TOUCH_TARGET_SIZE - 2 * OVERHANG_DP;

const TALL_WINDOW_HEIGHT_DP = 800;
const TALL_ROW_HEIGHT_DP = 54;

type KeypadProps = { editor: EditorControls };

export const Keypad = ({ editor }: KeypadProps): ReactNode => {
  const rows = useKeypadRows(editor);
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT_DP;
  return (
    <View style={styles.keypad}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, isTall && styles.tallRow]}>
          {keys.map(({ span = 1, ...keyProps }, keyIndex) => (
            <KeypadKey
              key={keyIndex}
              width={`${(100 * span) / COLUMN_COUNT}%`}
              {...keyProps}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, marginHorizontal: -OVERHANG_DP },
  row: { flexGrow: 1, flexDirection: 'row', maxHeight: 72 },
  tallRow: { minHeight: TALL_ROW_HEIGHT_DP },
});
