import { useState, type ReactNode } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { convertWrittenToConcert, getPitchClass } from '@/domain/theory/pitch';
import type { TakeSetup } from '@/domain/transcription/take';
import { useSettings } from '@/store/SettingsContext';
import type { RootStackParams } from '@/types/navigation';

import { EmptyTakeView } from './EmptyTakeView';
import { useLeaveGuard } from './hooks/useLeaveGuard';
import { useTakeRecorder } from './hooks/useTakeRecorder';
import { LiveView } from './live/LiveView';
import { RecordingGate } from './RecordingGate';
import { ReviewView } from './review/ReviewView';
import { SetupView } from './SetupView';

const DEFAULT_SETUP: TakeSetup = {
  concertKey: getPitchClass(convertWrittenToConcert(0)),
  mode: 'major',
  tempoBpm: 80,
  timeSig: '4/4',
};

type TranscribeScreenProps = NativeStackScreenProps<
  RootStackParams,
  'Transcribe'
>;

export const TranscribeScreen = ({
  navigation,
  route,
}: TranscribeScreenProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  const { libraryId } = route.params;
  const { settings } = useSettings();
  const [setup, setSetup] = useState(DEFAULT_SETUP);
  const [metronome, setMetronome] = useState(settings.metronome);
  const recorder = useTakeRecorder(setup, metronome);
  const { state } = recorder;
  const take = state.status === 'finished' ? state.take : null;

  /** What happens once the player agrees to discard the take. */
  const [pendingDiscard, setPendingDiscard] = useState<{
    action: () => void;
  } | null>(null);
  const disableLeaveGuard = useLeaveGuard(
    state.status === 'recording' || Boolean(take?.notes.length),
    leave => {
      const unsavedTake = recorder.stop() ?? take;
      if (unsavedTake?.notes.length) {
        setPendingDiscard({ action: leave });
      } else {
        leave();
      }
    },
  );

  if (state.status === 'idle') {
    return (
      <RecordingGate>
        <SetupView
          setup={setup}
          metronome={metronome}
          onChangeSetup={setSetup}
          onChangeMetronome={setMetronome}
          onStart={recorder.start}
        />
      </RecordingGate>
    );
  }
  if (state.status === 'recording') {
    return (
      <LiveView
        setup={setup}
        reading={state.reading}
        clickRun={recorder.clickRun}
        onStop={recorder.stop}
        onCancel={() => {
          recorder.stop();
          recorder.reset();
        }}
      />
    );
  }
  if (state.take.notes.length === 0) {
    return (
      <EmptyTakeView
        endReason={state.take.endReason}
        onRetry={recorder.reset}
      />
    );
  }
  return (
    <>
      <ReviewView
        libraryId={libraryId}
        take={state.take}
        setup={setup}
        onChangeSetup={setSetup}
        onRecordAgain={() => setPendingDiscard({ action: recorder.reset })}
        onEdit={transcription => {
          disableLeaveGuard();
          navigation.replace('SongEditor', { libraryId, transcription });
        }}
        onSaved={() => {
          disableLeaveGuard();
          navigation.goBack();
        }}
      />
      {pendingDiscard && (
        <ConfirmationSheet
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.cancel')}
          destructive
          onConfirm={() => {
            setPendingDiscard(null);
            pendingDiscard.action();
          }}
          onClose={() => setPendingDiscard(null)}
        />
      )}
    </>
  );
};
