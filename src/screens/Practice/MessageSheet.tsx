import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { Sheet } from '@/components/Sheet';
import { SPACING } from '@/theme/theme';

type MessageSheetProps = PropsWithChildren<{
  icon: LucideIcon;
  title: string;
  message: string;
  onClose: () => void;
}>;

/** `children` are its buttons. */
export const MessageSheet = ({
  icon,
  title,
  message,
  onClose,
  children,
}: MessageSheetProps): ReactNode => (
  <Sheet onClose={onClose} footer={children}>
    <View style={styles.content}>
      <IconCircle icon={icon} variant="tinted" size={56} />
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      <AppText color="textMuted" centered>
        {message}
      </AppText>
    </View>
  </Sheet>
);

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});
