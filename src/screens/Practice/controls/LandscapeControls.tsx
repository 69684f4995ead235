import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/store/SettingsContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/theme';

import type { BarProps } from './barProps';
import {
  LiveStatusArea,
  PassProgress,
  RunningScore,
  StatusPill,
} from './LiveStatus';
import { SetupSteppers } from './SetupSteppers';
import { TitleBlock } from './TitleBlock';
import {
  BackButton,
  LoopButton,
  OptionsButton,
  PlayButton,
  StatsButton,
} from './TransportButtons';

/** A narrower area has no Stats button, and smaller stepper text. */
const MIN_WIDE_WIDTH = 420;

/** Two rows beside the valves. */
export const LandscapeControls = ({
  title,
  subtitle,
  layout,
  controls,
  session,
  noteCard,
  onOpenStats,
}: BarProps): ReactNode => {
  const { leftHanded } = useSettings().settings;
  const { isActive } = session;
  const isWide = layout.controlsWidth >= MIN_WIDE_WIDTH;
  return (
    <View
      style={[
        styles.controls,
        { width: layout.controlsWidth },
        leftHanded && styles.atRightEdge,
      ]}
    >
      <View style={styles.row}>
        <View style={styles.buttons}>
          <BackButton session={session} />
          <PlayButton session={session} />
          <LoopButton controls={controls} />
          {!isActive && <OptionsButton session={session} />}
        </View>
        <TitleBlock title={title} subtitle={subtitle} />
        {isActive && (
          <LiveStatusArea>
            <RunningScore session={session} controls={controls} />
          </LiveStatusArea>
        )}
        {!isActive && isWide && onOpenStats && (
          <StatsButton onPress={onOpenStats} />
        )}
      </View>
      {isActive ? (
        <View style={styles.row}>
          <View style={styles.progress}>
            <PassProgress session={session} controls={controls} />
          </View>
          <LiveStatusArea style={styles.status}>
            <StatusPill session={session} />
          </LiveStatusArea>
        </View>
      ) : (
        <View style={styles.setupRow}>
          {noteCard || (
            <SetupSteppers
              controls={controls}
              arrangement={isWide ? 'inline' : 'compact'}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { flex: 1, justifyContent: 'space-around' },
  atRightEdge: { alignSelf: 'flex-end' },
  row: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  setupRow: { height: TOUCH_TARGET_SIZE, flexDirection: 'row' },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
  progress: { flex: 1 },
  // Reserved, so that the bar keeps its length when the pill disappears.
  status: { minWidth: 116, alignItems: 'flex-end' },
});
