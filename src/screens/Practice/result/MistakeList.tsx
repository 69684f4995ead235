import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ValveDots } from '@/components/ValveDots';
import { groupMistakes } from '@/domain/scoring/reviewPass';
import {
  hasMissedNotes,
  type CompletedPass,
} from '@/services/practice/completedPass';
import { SPACING } from '@/theme/theme';
import type { Mistake } from '@/types/scoring';

import { DrillRow } from '../DrillRow';
import {
  joinPhrases,
  useFormatEventName,
  useFormatMistakeKind,
  useFormatMistakeValves,
} from '../hooks/usePracticeLabels';

const COLLAPSED_ROW_COUNT = 3;
const DOTS_COLUMN_WIDTH = 66;

type MistakeRowProps = { name: string; mistakes: Mistake[] };

/** The misses of one pitch, described by the first of them. */
const MistakeRow = ({ name, mistakes }: MistakeRowProps): ReactNode => {
  const { t } = useTranslation('practice');
  const formatMistakeKind = useFormatMistakeKind();
  const formatMistakeValves = useFormatMistakeValves();
  const [mistake] = mistakes;
  const title =
    mistakes.length > 1
      ? t('mistake.repeated', { note: name, times: mistakes.length })
      : name;
  const detail = formatMistakeKind(mistake);
  return (
    <Row
      accessible
      aria-label={joinPhrases(title, detail, formatMistakeValves(mistake))}
      strong
      title={title}
      subtitle={detail}
      trailing={
        <>
          <ValveDots valveMask={mistake.expectedValveMask} tone="correct" />
          <ValveDots valveMask={mistake.heldValveMask} tone="missed" />
        </>
      }
    />
  );
};

type MistakeListProps = { pass: CompletedPass; onDrill: () => void };

export const MistakeList = ({ pass, onDrill }: MistakeListProps): ReactNode => {
  const { t } = useTranslation('practice');
  const formatEventName = useFormatEventName(pass.passage);
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = groupMistakes(pass.review.mistakes);
  const shownGroups = isExpanded
    ? groups
    : groups.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = groups.length - shownGroups.length;
  const columnLabel = { variant: 'sectionLabel', color: 'textMuted' } as const;

  return (
    <RowGroup>
      <View style={styles.header}>
        <AppText {...columnLabel} role="heading" style={styles.title}>
          {t('result.toWorkOn')}
        </AppText>
        <AppText {...columnLabel} aria-hidden style={styles.column}>
          {t('result.needs')}
        </AppText>
        <AppText {...columnLabel} aria-hidden style={styles.column}>
          {t('result.held')}
        </AppText>
      </View>
      {shownGroups.map(mistakes => (
        <MistakeRow
          key={mistakes[0].eventIndex}
          name={formatEventName(mistakes[0].eventIndex)}
          mistakes={mistakes}
        />
      ))}
      {hiddenCount > 0 && (
        <AppButton
          variant="text"
          label={t('result.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hasMissedNotes(pass) && (
        <DrillRow title={t('result.drill')} onPress={onDrill} />
      )}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1 },
  column: { minWidth: DOTS_COLUMN_WIDTH },
});
