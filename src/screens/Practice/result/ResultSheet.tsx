import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Headphones from 'lucide-react-native/icons/headphones';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { EarnedBadgeCard } from '@/components/EarnedBadgeCard';
import { GradientFill } from '@/components/GradientFill';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { AttemptRewards } from '@/services/history/historyRepository';
import type { CompletedPass } from '@/services/practice/completedPass';
import { SPACING } from '@/theme/theme';

import { MistakeList } from './MistakeList';
import { PassList } from './PassList';
import { ResultSummary } from './ResultSummary';

const DELAY_ROUNDING_MS = 10;

const ResultBackground = (): ReactNode => {
  const { colors } = useAppTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.card }]}>
      <View style={styles.gradient}>
        <GradientFill direction="vertical" />
      </View>
    </View>
  );
};

type CalibrationOfferProps = { delayMs: number; onPress: () => void };

const CalibrationOffer = ({
  delayMs,
  onPress,
}: CalibrationOfferProps): ReactNode => {
  const { t } = useTranslation('practice');
  return (
    <RowGroup>
      <Row
        strong
        showChevron
        title={t('result.calibrate')}
        titleColor="accentText"
        subtitle={t('result.calibrateHint', {
          delayMs: Math.round(delayMs / DELAY_ROUNDING_MS) * DELAY_ROUNDING_MS,
        })}
        leading={<AppIcon icon={Headphones} color="accentText" />}
        onPress={onPress}
      />
    </RowGroup>
  );
};

type ResultSheetProps = {
  /** At least one. */
  passes: readonly CompletedPass[];
  /** `null` in a drill. */
  rewards: AttemptRewards | null;
  onRetry: () => void;
  /** Absent in a drill, which offers `onFinishDrill` instead. */
  onOpenStats?: () => void;
  onFinishDrill: () => void;
  onDrill: (pass: CompletedPass) => void;
  onCalibrate: () => void;
  onClose: () => void;
};

export const ResultSheet = ({
  passes,
  rewards,
  onRetry,
  onOpenStats,
  onFinishDrill,
  onDrill,
  onCalibrate,
  onClose,
}: ResultSheetProps): ReactNode => {
  const { t } = useTranslation(['practice', 'common']);
  const isLandscape = useIsLandscape();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const passIndex = chosenIndex ?? passes.length - 1;
  const pass = passes[passIndex];
  const { mistakes, uniformDelayMs } = pass.review;
  const badgeIds = rewards?.unlockedBadgeIds ?? [];
  const hasDetails =
    passes.length > 1 || mistakes.length > 0 || badgeIds.length > 0;
  const hasTwoColumns = isLandscape && hasDetails;

  return (
    <Sheet
      onClose={onClose}
      background={<ResultBackground />}
      footer={
        <View style={styles.actions}>
          <AppButton
            variant="secondary"
            icon={onOpenStats && ChartLine}
            label={t(onOpenStats ? 'stats' : 'common:done')}
            onPress={onOpenStats ?? onFinishDrill}
            style={styles.action}
          />
          <AppButton
            icon={RotateCcw}
            label={t('playAgain')}
            onPress={onRetry}
            style={styles.action}
          />
        </View>
      }
    >
      <View style={[styles.content, hasTwoColumns && styles.columns]}>
        <View style={hasTwoColumns && styles.summaryColumn}>
          <ResultSummary pass={pass} rewards={rewards} />
        </View>
        {hasDetails && (
          <View style={[styles.content, hasTwoColumns && styles.detailsColumn]}>
            {passes.length > 1 && (
              <PassList
                passes={passes}
                selectedIndex={passIndex}
                onSelect={setChosenIndex}
              />
            )}
            {uniformDelayMs !== null && (
              <CalibrationOffer
                delayMs={uniformDelayMs}
                onPress={onCalibrate}
              />
            )}
            {mistakes.length > 0 && (
              <MistakeList pass={pass} onDrill={() => onDrill(pass)} />
            )}
            {badgeIds.map(badgeId => (
              <EarnedBadgeCard key={badgeId} badgeId={badgeId} />
            ))}
          </View>
        )}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  gradient: { height: 260 },
  content: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  summaryColumn: { flex: 2 },
  detailsColumn: { flex: 3, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
