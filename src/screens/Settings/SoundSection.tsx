import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Slider from '@react-native-community/slider';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ControlRow } from '@/components/ControlRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { MAX_A4_HZ, MAX_CHORD_VOLUME, MIN_A4_HZ } from '@/domain/limits';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useSettings } from '@/store/SettingsContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/theme';
import type { SpelledPitch } from '@/types/pitch';

const A4: SpelledPitch = { step: 5, alteration: 0, octave: 4 };
const CHORD_VOLUME_STEP = 5;

export const SoundSection = (): ReactNode => {
  const { t } = useTranslation(['settings', 'calibration']);
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { formatPitch } = useMusicLabels();
  const { settings, updateSettings } = useSettings();
  const tuningLabel = t('tuning', { pitch: formatPitch(A4) });
  return (
    <>
      <SectionLabel title={t('sections.sound')} />
      <RowGroup>
        <ControlRow title={tuningLabel}>
          <Stepper
            label={tuningLabel}
            valueText={t('hertz', { value: settings.a4Hz })}
            canDecrease={settings.a4Hz > MIN_A4_HZ}
            canIncrease={settings.a4Hz < MAX_A4_HZ}
            onStep={direction =>
              updateSettings({ a4Hz: settings.a4Hz + direction })
            }
            style={styles.stepper}
          />
        </ControlRow>
        <SwitchRow
          title={t('metronome')}
          checked={settings.metronome}
          onChange={metronome => updateSettings({ metronome })}
        />
        <ControlRow title={t('chordVolume')}>
          <View style={styles.volume}>
            <Slider
              accessibilityLabel={t('chordVolume')}
              maximumValue={MAX_CHORD_VOLUME}
              step={CHORD_VOLUME_STEP}
              value={settings.chordVolume}
              onValueChange={chordVolume => updateSettings({ chordVolume })}
              tapToSeek
              minimumTrackTintColor={colors.accentFill}
              maximumTrackTintColor={colors.staffLine}
              thumbTintColor={colors.accentFill}
              style={styles.slider}
            />
            <AppText variant="strong" tabular style={styles.volumeValue}>
              {settings.chordVolume}
            </AppText>
          </View>
        </ControlRow>
        <Row
          title={t('calibration')}
          value={t('calibration:milliseconds', {
            value: settings.latencyOffsetsMs[settings.audioRoute],
          })}
          showChevron
          onPress={() => navigation.navigate('Calibration')}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  stepper: { marginRight: -SPACING.md },
  volume: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  volumeValue: { minWidth: 32, textAlign: 'right' },
});
