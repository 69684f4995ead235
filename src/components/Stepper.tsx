import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const COMPACT_TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

type StepperProps = {
  /** Names the value in the buttons' accessibility labels. */
  label: string;
  valueText: string;
  /** Also shows `label` under the value. */
  showLabel?: boolean;
  /** For a container of fixed size: smaller text that scales less. */
  compact?: boolean;
  onStep: (direction: 1 | -1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Stepper = ({
  label,
  valueText,
  showLabel,
  compact,
  onStep,
  canDecrease = true,
  canIncrease = true,
  style,
}: StepperProps): ReactNode => {
  const { t } = useTranslation();
  const textProps = compact ? COMPACT_TEXT_PROPS : {};
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        variant="plain"
        label={t('decrease', { label })}
        valueText={valueText}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <View style={styles.texts}>
        <AppText
          variant={compact ? 'secondaryStrong' : 'strong'}
          centered
          tabular
          {...textProps}
        >
          {valueText}
        </AppText>
        {showLabel && (
          <AppText
            variant="secondary"
            color="textMuted"
            centered
            {...textProps}
          >
            {label}
          </AppText>
        )}
      </View>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('increase', { label })}
        valueText={valueText}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1 },
});
