import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

const PLAY_BUTTON_SIZE = 72;
const LABELLED_STEPPER_HEIGHT = 60;

export const PortraitHeader = ({
  title,
  subtitle,
  layout,
  controls,
  session,
  noteCard,
  onOpenStats,
}: BarProps): ReactNode => (
  <View style={{ height: layout.headerHeight }}>
    {session.isActive ? (
      <View style={styles.header}>
        <PlayButton session={session} />
        <TitleBlock title={title} subtitle={subtitle} />
        <LiveStatusArea style={styles.status}>
          <StatusPill
            session={session}
            isCompact={layout.isShort || controls.setup.isLooping}
          />
          <RunningScore session={session} controls={controls} />
        </LiveStatusArea>
      </View>
    ) : (
      <View style={styles.header}>
        <BackButton session={session} />
        {noteCard || <TitleBlock title={title} subtitle={subtitle} />}
        {!noteCard && onOpenStats && <StatsButton onPress={onOpenStats} />}
      </View>
    )}
    <View style={styles.progress}>
      {session.isActive && (
        <PassProgress session={session} controls={controls} />
      )}
    </View>
  </View>
);

/** Shown while stopped; during play the valves take this area. */
export const PortraitControls = ({
  layout,
  controls,
  session,
}: BarProps): ReactNode =>
  layout.isShort ? (
    <View style={styles.shortControls}>
      <SetupSteppers controls={controls} arrangement="stacked" />
      <View>
        <LoopButton controls={controls} />
        <OptionsButton session={session} />
      </View>
      <View style={styles.centered}>
        <PlayButton session={session} size={PLAY_BUTTON_SIZE} />
      </View>
    </View>
  ) : (
    <>
      <View style={styles.steppers}>
        <SetupSteppers controls={controls} arrangement="labelled" />
      </View>
      <View style={styles.transport}>
        <LoopButton controls={controls} />
        <PlayButton session={session} size={PLAY_BUTTON_SIZE} />
        <OptionsButton session={session} />
      </View>
    </>
  );

const styles = StyleSheet.create({
  header: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progress: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  shortControls: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  centered: { justifyContent: 'center' },
  steppers: { height: LABELLED_STEPPER_HEIGHT, marginTop: SPACING.xs },
  transport: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
  },
});
