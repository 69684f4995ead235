import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import { ProgressBar } from '@/components/ProgressBar';
import { useFormatPercent } from '@/hooks/useFormatPercent';

import { SingleLineText } from './SingleLineText';
import type { PracticeSession } from '../hooks/usePracticeSession';
import type { SetupControls } from '../hooks/usePracticeSetup';

const MIN_SHOWN_STREAK_COUNT = 2;

type LiveStatusProps = { session: PracticeSession; controls: SetupControls };

/**
 * Takes no touches. Its children unmount during play, and on Android a thumb
 * that rested on one would then stop the events of every other finger.
 */
export const LiveStatusArea = ({ style, children }: ViewProps): ReactNode => (
  <View style={[styles.area, style]}>{children}</View>
);

/** The count-in, then the score of the notes so far. */
export const RunningScore = ({
  session,
  controls,
}: LiveStatusProps): ReactNode => {
  const { t } = useTranslation('practice');
  const formatPercent = useFormatPercent();
  const { countInNumber, results } = session.progress;
  if (countInNumber !== null) {
    return (
      <SingleLineText role="timer" variant="title" color="accentText" tabular>
        {countInNumber}
      </SingleLineText>
    );
  }
  if (results.length === 0 || controls.setup.isLearning) {
    return null;
  }
  const percent = formatPercent(
    (results.filter(Boolean).length / results.length) * 100,
  );
  return (
    <SingleLineText
      aria-label={t('live.score', { percent })}
      variant="metric"
      tabular
    >
      {percent}
    </SingleLineText>
  );
};

type StatusPillProps = {
  session: PracticeSession;
  /** Shows the notes in a row as a bare number, to leave room for the title. */
  isCompact?: boolean;
};

/** What the player is waiting for, or else the notes in a row. */
export const StatusPill = ({
  session: { preparingFraction, progress },
  isCompact,
}: StatusPillProps): ReactNode => {
  const { t } = useTranslation('practice');
  if (preparingFraction !== null) {
    return <Pill label={t('live.preparing')} tone="neutral" />;
  }
  if (progress.eventIndex === null && progress.results.length === 0) {
    return <Pill label={t('live.getReady')} tone="neutral" />;
  }
  const { streakCount } = progress;
  const streakText = t('live.inARow', { count: streakCount });
  return (
    streakCount >= MIN_SHOWN_STREAK_COUNT && (
      <View accessible aria-label={streakText}>
        <Pill icon={Zap} label={isCompact ? `${streakCount}` : streakText} />
      </View>
    )
  );
};

export const PassProgress = ({
  session: { preparingFraction, progress },
  controls,
}: LiveStatusProps): ReactNode => {
  const { t } = useTranslation('practice');
  const { events, durationMs } = controls.passage.timeline;
  const playedMs = events[progress.results.length - 1]?.endMs ?? 0;
  return (
    <ProgressBar
      label={t(preparingFraction === null ? 'live.progress' : 'live.preparing')}
      fraction={preparingFraction ?? playedMs / durationMs}
    />
  );
};

const styles = StyleSheet.create({ area: { pointerEvents: 'none' } });
