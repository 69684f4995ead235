import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/Panel';
import { Staff } from '@/components/staff/Staff';
import type { StaffProps } from '@/components/staff/staffProps';
import { clamp } from '@/utils/clamp';

const MIN_LINE_HEIGHT = 118;
const MAX_LINE_COUNT = 4;

type StaffPanelProps = Omit<StaffProps, 'visibleLineCount'>;

/** Takes the remaining space, and shows as many lines as fit it. */
export const StaffPanel = memo((props: StaffPanelProps): ReactNode => {
  const [lineCount, setLineCount] = useState(MAX_LINE_COUNT);
  return (
    <Panel
      padded={false}
      style={styles.panel}
      onLayout={({ nativeEvent }) =>
        setLineCount(
          clamp(
            Math.floor(nativeEvent.layout.height / MIN_LINE_HEIGHT),
            1,
            MAX_LINE_COUNT,
          ),
        )
      }
    >
      <Staff {...props} visibleLineCount={lineCount} />
    </Panel>
  );
});

const styles = StyleSheet.create({ panel: { flex: 1, minHeight: 150 } });
