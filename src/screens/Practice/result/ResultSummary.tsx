import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import type { AttemptRewards } from '@/services/history/historyRepository';
import type { CompletedPass } from '@/services/practice/completedPass';
import { useHistory } from '@/store/HistoryContext';
import { SPACING } from '@/theme/theme';
import type { PassReview } from '@/types/scoring';
import { clamp } from '@/utils/clamp';

import { ScoreRing } from './ScoreRing';
import { joinPhrases } from '../hooks/usePracticeLabels';

const NEARLY_FROM_PCT = 80;
const IMPROVING_FROM_PCT = 50;

const RING_SIZES = { min: 108, max: 144, perWindowHeight: 0.17 };

const getVerdict = ({
  isNoInput,
  clean,
  scorePct,
  uniformDelayMs,
}: PassReview) => {
  if (isNoInput) {
    return 'noInput';
  }
  if (clean) {
    return 'clean';
  }
  if (uniformDelayMs !== null) {
    return 'late';
  }
  if (scorePct >= NEARLY_FROM_PCT) {
    return 'nearly';
  }
  return scorePct >= IMPROVING_FROM_PCT ? 'improving' : 'struggling';
};

type ResultSummaryProps = {
  pass: CompletedPass;
  rewards: AttemptRewards | null;
};

export const ResultSummary = ({
  pass: { review, passage },
  rewards,
}: ResultSummaryProps): ReactNode => {
  const { t } = useTranslation(['practice', 'common']);
  const { currentStreakDays } = useHistory();
  const { height } = useWindowDimensions();
  const { min, max, perWindowHeight } = RING_SIZES;
  return (
    <View style={styles.summary}>
      <ScoreRing
        scorePct={review.scorePct}
        isClean={review.clean}
        size={clamp(height * perWindowHeight, min, max)}
      />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" centered>
          {t(`result.${getVerdict(review)}`)}
        </AppText>
        <AppText variant="secondary" color="textMuted" centered>
          {review.isNoInput
            ? t('result.noInputHint')
            : joinPhrases(
                t('result.notesCorrect', {
                  correct: review.notesCorrect,
                  count: review.notesTotal,
                }),
                t('common:bpm', { value: passage.tempoBpm }),
              )}
        </AppText>
      </View>
      {rewards && (
        <View style={styles.pills}>
          {rewards.isNewBest && (
            <Pill icon={Trophy} label={t('result.newBest')} />
          )}
          {currentStreakDays > 0 && (
            <Pill
              icon={Flame}
              label={t('result.streak', { count: currentStreakDays })}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm },
  texts: { gap: 2 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
