import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Ear from 'lucide-react-native/icons/ear';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { ValveDots } from '@/components/ValveDots';
import { getPrintedValveMask } from '@/domain/theory/fingerings';
import {
  getConcertKey,
  getWrittenKey,
  type MusicKey,
} from '@/domain/theory/keys';
import { convertConcertToWritten } from '@/domain/theory/pitch';
import { spellWrittenMidi } from '@/domain/theory/spelling';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import type { InputWarning } from '@/services/transcription/liveReading';
import { useSettings } from '@/store/SettingsContext';
import { SPACING } from '@/theme/theme';

const SYMBOL_HEIGHTS = { portrait: 68, landscape: 44 };
const SYMBOL_FONT_RATIO = 0.88;
/** A smaller deviation is inaudible. */
const IN_TUNE_CENTS = 3;

type NoteReadoutProps = {
  musicKey: MusicKey;
  /** `beatNumber` is `null` until the first click. */
  countIn: { beatNumber: number | null } | null;
  /** The sounding note, or else the last one. */
  concertMidi: number | undefined;
  /** `null` while no note sounds. */
  cents: number | null;
  warning: InputWarning | null;
};

/** The count-in's beat, or the written note with its concert pitch and valves. */
export const NoteReadout = ({
  musicKey,
  countIn,
  concertMidi,
  cents,
  warning,
}: NoteReadoutProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  const { selectedAlternates } = useSettings().settings;
  const { formatNote } = useMusicLabels();
  const height = SYMBOL_HEIGHTS[useIsLandscape() ? 'landscape' : 'portrait'];
  const writtenMidi =
    countIn || concertMidi === undefined
      ? null
      : convertConcertToWritten(concertMidi);

  const getCaption = (): string => {
    if (countIn) {
      return t(countIn.beatNumber === null ? 'live.preparing' : 'live.countIn');
    }
    if (warning) {
      return t(`live.${warning}`);
    }
    if (concertMidi === undefined || cents === null) {
      return t('live.listening');
    }
    const note = formatNote(
      spellWrittenMidi(concertMidi, getConcertKey(musicKey, 0)),
    );
    return Math.abs(cents) <= IN_TUNE_CENTS
      ? t('live.inTune', { note })
      : t(cents > 0 ? 'live.sharp' : 'live.flat', {
          note,
          count: Math.abs(cents),
        });
  };

  const pitch =
    writtenMidi === null
      ? null
      : spellWrittenMidi(writtenMidi, getWrittenKey(musicKey, 0));
  const symbol = pitch ? formatNote(pitch) : countIn?.beatNumber;
  const color = countIn || cents !== null ? 'accentText' : 'textMuted';
  return (
    <View style={styles.readout}>
      <View style={[styles.symbolFrame, { height }]}>
        {symbol ? (
          <AppText
            variant="display"
            color={color}
            allowFontScaling={false}
            style={{ fontSize: SYMBOL_FONT_RATIO * height, lineHeight: height }}
          >
            {symbol}
            {pitch && (
              <AppText
                variant="metric"
                color={color}
                style={{ lineHeight: height }}
                allowFontScaling={false}
              >
                {pitch.octave}
              </AppText>
            )}
          </AppText>
        ) : (
          <AppIcon icon={Ear} color="textMuted" size={40} />
        )}
      </View>
      <AppText
        variant={warning ? 'secondaryStrong' : 'secondary'}
        color={warning ? 'missed' : 'textMuted'}
        centered
        tabular={cents !== null}
        // A caption that wraps at some readings would shift the staff.
        maxFontSizeMultiplier={1.4}
      >
        {getCaption()}
      </AppText>
      <View
        aria-hidden={writtenMidi === null}
        style={writtenMidi === null && styles.hidden}
      >
        <ValveDots
          size={22}
          valveMask={
            writtenMidi === null
              ? 0
              : getPrintedValveMask(writtenMidi, selectedAlternates)
          }
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { alignItems: 'center', gap: SPACING.sm },
  symbolFrame: { justifyContent: 'center' },
  hidden: { opacity: 0 },
});
