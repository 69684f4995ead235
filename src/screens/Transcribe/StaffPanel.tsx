import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/Panel';
import { Staff } from '@/components/staff/Staff';
import type { StaffProps } from '@/components/staff/staffProps';
import { useStaffLineCount } from '@/hooks/useStaffLineCount';

const MIN_LINE_HEIGHT_DP = 118;
const MAX_LINE_COUNT = 4;

type StaffPanelProps = Omit<StaffProps, 'visibleLineCount'>;

/** Takes the remaining space, and shows as many lines as fit it. */
export const StaffPanel = memo((props: StaffPanelProps): ReactNode => {
  const { lineCount, onLayout } = useStaffLineCount(
    MIN_LINE_HEIGHT_DP,
    MAX_LINE_COUNT,
  );
  return (
    <Panel padded={false} style={styles.panel} onLayout={onLayout}>
      <Staff {...props} visibleLineCount={lineCount} />
    </Panel>
  );
});

const styles = StyleSheet.create({ panel: { flex: 1, minHeight: 150 } });
