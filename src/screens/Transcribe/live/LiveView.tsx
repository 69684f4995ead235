import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { Panel } from '@/components/Panel';
import { listMusicEvents } from '@/domain/music/events';
import { METERS } from '@/domain/music/ticks';
import { computeModulo } from '@/domain/theory/pitch';
import { SILENCE_DB } from '@/domain/transcription/frameAnalyzer';
import type { TakeSetup } from '@/domain/transcription/take';
import { roundToPlayableMidi } from '@/domain/transcription/tuning';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { PlaybackRun } from '@/services/playback/playbackRun';
import type { LiveReading } from '@/services/transcription/liveReading';
import { SPACING } from '@/theme/theme';

import { BeatDots } from './BeatDots';
import { CentsMeter } from './CentsMeter';
import { ElapsedTime } from './ElapsedTime';
import { LevelMeter } from './LevelMeter';
import { NoteReadout } from './NoteReadout';
import { useBeatIndex } from '../hooks/useBeatIndex';
import { useLiveMusic } from '../hooks/useLiveMusic';
import { StaffPanel } from '../StaffPanel';
import { TakeLayout } from '../TakeLayout';
import { TranscribeHeader } from '../TranscribeHeader';

const SILENT_READING: LiveReading = {
  elapsedMs: 0,
  midi: null,
  levelDb: SILENCE_DB,
  warning: null,
  notes: [],
};

type LiveViewProps = {
  setup: TakeSetup;
  reading: LiveReading | null;
  clickRun: PlaybackRun | null;
  onStop: () => void;
  onCancel: () => void;
};

/** The count-in and the recording. */
export const LiveView = ({
  setup,
  reading,
  clickRun,
  onStop,
  onCancel,
}: LiveViewProps): ReactNode => {
  const { t } = useTranslation(['transcribe', 'common']);
  const { elapsedMs, midi, levelDb, warning, notes } =
    reading ?? SILENT_READING;
  const isLandscape = useIsLandscape();
  const music = useLiveMusic(notes, setup);
  const eventCount = useMemo(() => listMusicEvents(music).length, [music]);

  const beatIndex = useBeatIndex(clickRun);
  const { measureTicks, pulseTicks } = METERS[setup.timeSig];
  const beatCount = measureTicks / pulseTicks;
  const beatNumber =
    beatIndex === null ? null : computeModulo(beatIndex, beatCount) + 1;
  const isCountingIn = beatIndex === null || beatIndex < 0;

  const cents =
    midi === null || isCountingIn
      ? null
      : Math.round(100 * (midi - roundToPlayableMidi(midi)));
  const concertMidi =
    midi === null ? notes.at(-1)?.concertMidi : roundToPlayableMidi(midi);

  return (
    <TakeLayout
      header={
        <TranscribeHeader
          setup={setup}
          trailing={!isCountingIn && <ElapsedTime elapsedMs={elapsedMs} />}
        />
      }
      staff={
        <StaffPanel
          music={music}
          ending="open"
          isPlaying
          highlightedEventIndex={eventCount > 0 ? eventCount - 1 : null}
        />
      }
      actions={
        isCountingIn ? (
          <AppButton
            label={t('common:cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        ) : (
          <AppButton
            label={t('live.stop')}
            icon={CircleStop}
            onPress={onStop}
          />
        )
      }
    >
      <Panel style={[styles.panel, isLandscape && styles.landscapePanel]}>
        <NoteReadout
          musicKey={setup}
          countIn={isCountingIn ? { beatNumber } : null}
          concertMidi={concertMidi}
          cents={cents}
          warning={warning}
        />
        <CentsMeter cents={cents} />
        <View style={styles.meters}>
          <LevelMeter levelDb={levelDb} isTooLoud={warning === 'tooLoud'} />
          <BeatDots beatCount={beatCount} beatNumber={beatNumber} />
        </View>
      </Panel>
    </TakeLayout>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, paddingVertical: SPACING.md },
  landscapePanel: { flexGrow: 1, justifyContent: 'space-evenly' },
  meters: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
