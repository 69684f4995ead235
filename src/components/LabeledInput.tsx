import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from '@/theme/theme';

import { AppText } from './AppText';

type LabeledInputProps = TextInputProps & { label: string; error?: string };

export const LabeledInput = ({
  label,
  error,
  ...inputProps
}: LabeledInputProps): ReactNode => {
  const { colors, isDark } = useAppTheme();
  useAnnouncement(error ?? null);
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentFill}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        disableFullscreenUI
        {...inputProps}
        style={[
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.missed : colors.staffLine,
          },
        ]}
      />
      {error ? (
        <AppText role="alert" variant="secondary" color="missed">
          {error}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
    outlineWidth: 0,
  },
});
