import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useStyles } from '@/hooks/useStyles';
import { useSaveFailures } from '@/store/SaveFailureContext';
import { useToastHost, type Toast } from '@/store/ToastContext';
import {
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type AppTheme,
} from '@/theme/theme';

import { AppButton } from './AppButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

const FADE_DURATION_MS = 120;

const ToastView = ({ message, detail, isError }: Toast): ReactNode => {
  const styles = useStyles(buildStyles);
  const isLandscape = useIsLandscape();
  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[
        styles.notice,
        styles.toast,
        !isLandscape && !isError && styles.headerToast,
      ]}
    >
      {isError && (
        <View>
          <AppIcon icon={CircleAlert} color="onToast" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="strong" color="onToast">
          {message}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color="onToast">
            {detail}
          </AppText>
        ) : null}
      </View>
    </Animated.View>
  );
};

const SaveFailureBanner = ({ onRetry }: { onRetry: () => void }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  useAnnouncement(t('saveFailed'));
  return (
    <View role="alert" style={styles.notice}>
      <AppText variant="secondaryStrong" color="onToast" style={styles.texts}>
        {t('saveFailed')}
      </AppText>
      <AppButton label={t('retry')} onPress={onRetry} />
    </View>
  );
};

/**
 * Shows the current toast and the save-failure banner. A confirmation overlays
 * the header, so the content that it confirms stays visible. An error sits under it.
 */
export const NoticeHost = (): ReactNode => {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { toast, isTopHost } = useToastHost();
  const { hasFailedSaves, retryFailedSaves } = useSaveFailures();
  if (!isTopHost) {
    return null;
  }
  const hasError = hasFailedSaves || toast?.isError;
  const topOffset = hasError ? TOUCH_TARGET_SIZE + SPACING.md : SPACING.xs;
  return (
    <View style={[styles.host, { top: insets.top + topOffset }]}>
      {hasFailedSaves && <SaveFailureBanner onRetry={retryFailedSaves} />}
      {toast && <ToastView {...toast} />}
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    host: {
      position: 'absolute',
      left: SPACING.xl,
      right: SPACING.xl,
      alignItems: 'center',
      gap: SPACING.sm,
      pointerEvents: 'box-none',
    },
    notice: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADII.card,
      backgroundColor: colors.toast,
    },
    toast: {
      minHeight: TOUCH_TARGET_SIZE,
      justifyContent: 'center',
      paddingVertical: SPACING.sm,
      pointerEvents: 'none',
    },
    // Covers the header's title and leaves the Back button visible.
    headerToast: { width: '72%', paddingHorizontal: SPACING.md },
    texts: { flexShrink: 1 },
  });
