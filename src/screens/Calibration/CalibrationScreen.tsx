import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { countTappedClicks } from '@/domain/calibration/evaluateTaps';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { SPACING } from '@/theme/theme';

import { OffsetSettings } from './OffsetSettings';
import { OutcomeSummary } from './OutcomeSummary';
import { TapPad } from './TapPad';
import { useCalibration, type Calibration } from './useCalibration';

type CalibrationProps = { calibration: Calibration };

const CalibrationButtons = ({ calibration }: CalibrationProps): ReactNode => {
  const { t } = useTranslation(['calibration', 'common']);
  const navigation = useNavigation();
  const { isRunning, outcome, start, stop } = calibration;

  if (isRunning) {
    return (
      <AppButton
        label={t('common:stop')}
        icon={Square}
        variant="secondary"
        onPress={stop}
      />
    );
  }
  if (outcome?.status === 'measured') {
    return (
      <View style={styles.buttonRow}>
        <AppButton
          label={t('measureAgain')}
          variant="secondary"
          onPress={start}
          style={styles.rowButton}
        />
        <AppButton
          label={t('common:done')}
          onPress={navigation.goBack}
          style={styles.rowButton}
        />
      </View>
    );
  }
  return (
    <AppButton
      label={t(outcome ? 'common:tryAgain' : 'start')}
      icon={outcome ? RotateCcw : Play}
      onPress={start}
    />
  );
};

const MeasurementPanel = ({ calibration }: CalibrationProps): ReactNode => {
  const { isRunning, outcome, taps, recordTap } = calibration;
  return (
    <Panel padded={false} style={styles.panel}>
      {outcome ? (
        <OutcomeSummary outcome={outcome} taps={taps} />
      ) : (
        <TapPad
          isRunning={isRunning}
          tappedClickCount={countTappedClicks(taps)}
          onTap={recordTap}
        />
      )}
    </Panel>
  );
};

export const CalibrationScreen = (): ReactNode => {
  const { t } = useTranslation('calibration');
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const calibration = useCalibration();

  const buttons = <CalibrationButtons calibration={calibration} />;
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('title')} onBack={navigation.goBack} />}
      footer={!isLandscape && buttons}
      fullWidth={isLandscape}
    >
      <View style={[styles.content, isLandscape && styles.columns]}>
        <View style={[styles.controls, isLandscape && styles.column]}>
          <AppText variant="secondary" color="textMuted">
            {t('explanation')}
          </AppText>
          <OffsetSettings />
          {isLandscape && <View style={styles.columnFooter}>{buttons}</View>}
        </View>
        <View style={isLandscape ? styles.column : styles.panel}>
          <MeasurementPanel calibration={calibration} />
        </View>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  columnFooter: { marginTop: 'auto' },
  controls: { gap: SPACING.md },
  panel: { flexGrow: 1 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  rowButton: { flexGrow: 1 },
});
