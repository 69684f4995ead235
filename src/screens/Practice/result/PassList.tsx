import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/Pill';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import type { CompletedPass } from '@/services/practice/completedPass';
import { SPACING } from '@/theme/theme';

type PassListProps = {
  passes: readonly CompletedPass[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** The score of each pass of a loop. Selecting one shows its review. */
export const PassList = ({
  passes,
  selectedIndex,
  onSelect,
}: PassListProps): ReactNode => {
  const { t } = useTranslation('practice');
  const formatPercent = useFormatPercent();
  return (
    <Panel
      padded={false}
      role="radiogroup"
      aria-label={t('result.passes')}
      style={styles.list}
    >
      {passes.map(({ id, review }, index) => (
        <PillButton
          key={id}
          icon={review.clean ? Check : undefined}
          label={t('result.passScore', {
            number: index + 1,
            percent: formatPercent(review.scorePct),
          })}
          checked={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
