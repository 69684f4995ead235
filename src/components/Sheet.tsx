import { useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useStyles';
import {
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
  type AppTheme,
} from '@/theme/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { NoticeHost } from './NoticeHost';

const FADE_DURATION_MS = 150;

/**
 * With less height, as above the keyboard in landscape, a header and a fixed
 * footer would leave no room for the focused input.
 */
const COMPACT_BELOW_HEIGHT = 260;

type SheetProps = PropsWithChildren<{
  /** Called by the backdrop, the Android back button and VoiceOver's escape gesture. */
  onClose: () => void;
  title?: string;
  /** Drawn behind the content, such as a `GradientFill`. */
  background?: ReactNode;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
}>;

const SheetHeader = ({
  title,
  onClose,
}: Pick<SheetProps, 'title' | 'onClose'>): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  if (!title) {
    return <View style={styles.handle} />;
  }
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </AppText>
      <IconButton
        icon={X}
        variant="plain"
        label={t('close')}
        onPress={onClose}
      />
    </View>
  );
};

/** A modal bottom sheet, open for as long as it is mounted. */
export const Sheet = ({
  onClose,
  title,
  background,
  footer,
  children,
}: SheetProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const [isCompact, setIsCompact] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={styles.fill}
          onAccessibilityEscape={onClose}
        >
          <Pressable
            role="button"
            aria-label={t('close')}
            aria-hidden={Boolean(title) && !isCompact}
            onPress={onClose}
            style={styles.backdrop}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            <View
              testID="sheet-frame"
              onLayout={({ nativeEvent }) =>
                setIsCompact(nativeEvent.layout.height < COMPACT_BELOW_HEIGHT)
              }
              style={[
                styles.frame,
                {
                  paddingTop: insets.top + (isCompact ? 0 : SPACING.xl),
                  paddingLeft: insets.left,
                  paddingRight: insets.right,
                },
              ]}
            >
              <View
                style={[
                  styles.sheet,
                  isCompact
                    ? styles.compactSheet
                    : { paddingBottom: insets.bottom + SPACING.lg },
                ]}
              >
                {background}
                {!isCompact && <SheetHeader title={title} onClose={onClose} />}
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                  {isCompact && footer}
                </ScrollView>
                {footer && !isCompact ? (
                  <View style={styles.footer}>{footer}</View>
                ) : null}
              </View>
            </View>
          </KeyboardAvoidingView>
        </Animated.View>
        <NoticeHost />
      </GestureHandlerRootView>
    </Modal>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: colors.backdrop,
    },
    frame: {
      flex: 1,
      justifyContent: 'flex-end',
      pointerEvents: 'box-none',
    },
    sheet: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      flexShrink: 1,
      overflow: 'hidden',
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
    compactSheet: { paddingVertical: SPACING.md },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: SPACING.sm,
      paddingLeft: SPACING.lg,
    },
    title: { flex: 1, paddingVertical: SPACING.sm },
    handle: {
      width: 40,
      height: 4,
      alignSelf: 'center',
      marginVertical: SPACING.md,
      borderRadius: RADII.pill,
      backgroundColor: colors.staffLine,
    },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
    footer: {
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
    },
  });
