import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenLayout } from '@/components/ScreenLayout';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { SPACING } from '@/theme/theme';

type TakeLayoutProps = PropsWithChildren<{
  header: ReactNode;
  staff: ReactNode;
  actions: ReactNode;
}>;

/** `children` and `actions` surround the staff in portrait, and stand beside it in landscape. */
export const TakeLayout = ({
  header,
  staff,
  actions,
  children,
}: TakeLayoutProps): ReactNode =>
  useIsLandscape() ? (
    <ScreenLayout header={header} scrolls={false} fullWidth>
      <View style={styles.columns}>
        <View style={styles.sideColumn}>
          <ScrollView contentContainerStyle={styles.stack}>
            {children}
          </ScrollView>
          {actions}
        </View>
        {staff}
      </View>
    </ScreenLayout>
  ) : (
    <ScreenLayout header={header} scrolls={false} footer={actions}>
      <ScrollView contentContainerStyle={styles.stack}>
        {children}
        {staff}
      </ScrollView>
    </ScreenLayout>
  );

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  sideColumn: { width: 320, maxWidth: '52%', gap: SPACING.sm },
  stack: { flexGrow: 1, gap: SPACING.md },
});
