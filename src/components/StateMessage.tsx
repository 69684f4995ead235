import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { SPACING } from '@/theme/theme';

import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

type StateMessageProps = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  message: string;
}>;

/** An empty, error or permission state. `children` are its buttons. */
export const StateMessage = ({
  icon,
  title,
  message,
  children,
}: StateMessageProps): ReactNode => (
  <View style={styles.container}>
    <IconCircle icon={icon} variant="tinted" size={72} />
    <AppText role="heading" variant="heading" centered style={styles.title}>
      {title}
    </AppText>
    <AppText color="textMuted" centered>
      {message}
    </AppText>
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
