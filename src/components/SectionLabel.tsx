import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/theme';

import { AppText } from './AppText';

type SectionLabelProps = { title: string; detail?: string };

export const SectionLabel = ({
  title,
  detail,
}: SectionLabelProps): ReactNode => (
  <View style={styles.row}>
    <AppText
      role="heading"
      variant="sectionLabel"
      color="textMuted"
      style={styles.title}
    >
      {title}
    </AppText>
    {detail ? (
      <AppText variant="secondary" color="textMuted">
        {detail}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  title: { flex: 1 },
});
