import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import type { CalibrationTap } from '@/domain/calibration/evaluateTaps';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { SPACING } from '@/theme/theme';

import { TapPlot } from './TapPlot';
import type { CalibrationOutcome } from './useCalibration';

type OutcomeSummaryProps = {
  outcome: CalibrationOutcome;
  taps: readonly CalibrationTap[];
};

export const OutcomeSummary = ({
  outcome,
  taps,
}: OutcomeSummaryProps): ReactNode => {
  const { t } = useTranslation('calibration');
  const isMeasured = outcome.status === 'measured';
  const showsPlot =
    isMeasured || outcome.status === 'erratic' || outcome.status === 'tooLate';
  const title = isMeasured
    ? t('milliseconds', { value: outcome.offsetMs })
    : t(`problem.${outcome.status}.title`);
  const message = isMeasured
    ? t(`saved.${outcome.audioRoute}`)
    : t(`problem.${outcome.status}.message`);

  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.summary}>
      {!showsPlot && (
        <IconCircle icon={CircleAlert} variant="tinted" size={64} />
      )}
      <View style={styles.texts}>
        <AppText
          role="heading"
          variant={isMeasured ? 'display' : 'heading'}
          centered
        >
          {title}
        </AppText>
        <AppText
          variant={isMeasured ? 'strong' : 'body'}
          color={isMeasured ? 'correct' : 'textMuted'}
          centered
        >
          {message}
        </AppText>
      </View>
      {showsPlot && (
        <TapPlot
          taps={taps}
          measuredOffsetMs={isMeasured ? outcome.offsetMs : null}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
