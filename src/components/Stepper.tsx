import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepperProps = {
  /** Names the value in the buttons' accessibility labels. */
  label: string;
  valueText: string;
  /** Also shows `label` under the value. */
  showLabel?: boolean;
  onStep: (direction: 1 | -1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Stepper = ({
  label,
  valueText,
  showLabel,
  onStep,
  canDecrease = true,
  canIncrease = true,
  style,
}: StepperProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        variant="plain"
        label={t('decrease', { label })}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <View style={styles.texts}>
        <AppText variant="strong" centered tabular>
          {valueText}
        </AppText>
        {showLabel && (
          <AppText variant="secondary" color="textMuted" centered>
            {label}
          </AppText>
        )}
      </View>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('increase', { label })}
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
