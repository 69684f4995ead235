import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { getWrittenKey, type MusicKey } from '@/domain/theory/keys';
import {
  convertWrittenToConcert,
  getPitchClass,
  SEMITONES_PER_OCTAVE,
} from '@/domain/theory/pitch';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useStyles } from '@/hooks/useStyles';
import {
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type AppTheme,
} from '@/theme/theme';
import { KEY_MODES } from '@/types/song';

/** Ascending from written C. */
const CONCERT_KEYS = Array.from({ length: SEMITONES_PER_OCTAVE }, (_, index) =>
  getPitchClass(convertWrittenToConcert(index)),
);

type KeySheetProps = {
  value: MusicKey;
  onChange: (key: MusicKey) => void;
  onClose: () => void;
};

/** Selects a key by its written name, then closes. */
export const KeySheet = ({
  value,
  onChange,
  onClose,
}: KeySheetProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  const styles = useStyles(buildStyles);
  const { formatNote, formatWrittenKey, formatConcertKey } = useMusicLabels();
  const isLandscape = useIsLandscape();
  const [mode, setMode] = useState(value.mode);
  return (
    <Sheet title={t('pickers.key')} onClose={onClose}>
      <SegmentedControl
        label={t('pickers.mode')}
        options={KEY_MODES.map(option => ({
          value: option,
          label: t(`pickers.${option}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <View role="radiogroup" aria-label={t('pickers.key')} style={styles.grid}>
        {CONCERT_KEYS.map(concertKey => {
          const key = { concertKey, mode };
          const isChecked =
            concertKey === value.concertKey && mode === value.mode;
          return (
            <Touchable
              key={concertKey}
              role="radio"
              aria-checked={isChecked}
              aria-label={formatWrittenKey(key, 0)}
              onPress={() => {
                onChange(key);
                onClose();
              }}
              style={[
                styles.option,
                isLandscape && styles.landscapeOption,
                isChecked && styles.checkedOption,
              ]}
            >
              <AppText
                variant="heading"
                color={isChecked ? 'onAccentFill' : 'text'}
              >
                {formatNote(getWrittenKey(key, 0).tonic)}
              </AppText>
              <AppText
                variant="secondary"
                color={isChecked ? 'onAccentFill' : 'textMuted'}
                centered
              >
                {formatConcertKey(key, 0)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    option: {
      flexBasis: '30%',
      flexGrow: 1,
      minHeight: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      padding: SPACING.sm,
      borderRadius: RADII.control,
      backgroundColor: colors.control,
    },
    landscapeOption: { flexBasis: '15%' },
    checkedOption: { backgroundColor: colors.accentFill },
  });
