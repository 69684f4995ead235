import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import {
  buildTakeMusic,
  getMaxTakeDurationMs,
  type TakeSetup,
} from '@/domain/transcription/take';
import { useAccess } from '@/hooks/useAccess';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlayingEventIndex } from '@/hooks/usePlayingEventIndex';
import { useShowToast } from '@/store/ToastContext';
import { SPACING } from '@/theme/theme';
import type { SongContent } from '@/types/song';

import { EndNotice } from './EndNotice';
import { SaveSheet, type SongDetails } from './SaveSheet';
import { formatDuration } from '../formatDuration';
import type { Take } from '../hooks/useTakeRecorder';
import { useTakeReview } from '../hooks/useTakeReview';
import { KeyRow } from '../KeyRow';
import { StaffPanel } from '../StaffPanel';
import { TakeLayout } from '../TakeLayout';
import { TranscribeHeader } from '../TranscribeHeader';

type ReviewViewProps = {
  libraryId: string;
  take: Take;
  setup: TakeSetup;
  onChangeSetup: (setup: TakeSetup) => void;
  onRecordAgain: () => void;
  onEdit: (content: SongContent) => void;
  onSaved: () => void;
};

export const ReviewView = ({
  libraryId,
  take,
  setup,
  onChangeSetup,
  onRecordAgain,
  onEdit,
  onSaved,
}: ReviewViewProps): ReactNode => {
  const { t } = useTranslation(['transcribe', 'common']);
  const showToast = useShowToast();
  const { runWithAccess } = useAccess();
  const { formatWrittenKey } = useMusicLabels();
  const review = useTakeReview(take.notes, setup);
  const { keptNotes, suggestedKey } = review;
  const [details, setDetails] = useState<SongDetails>({
    title: '',
    openingKey: 'easiest',
  });
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);

  const playback = usePlayback(review.timeline, {
    onEnd: reason => {
      if (reason === 'failed') {
        showToast({ message: t('review.playbackFailed'), isError: true });
      }
    },
  });
  const isPlaying = playback.state.status !== 'stopped';
  const playingEventIndex = usePlayingEventIndex(playback.state);

  const summary = t('review.noteCount', { count: keptNotes.length });
  const endNotice =
    take.endReason === 'limitReached'
      ? t('review.limitReached', {
          time: formatDuration(getMaxTakeDurationMs(setup)),
        })
      : t('review.interrupted');
  const hasEndedByItself = take.endReason !== 'stopped';
  useAnnouncement(hasEndedByItself ? endNotice : summary);

  // Saving derives `defaultTranspose` from `openingKey`.
  const buildContent = (): SongContent => ({
    ...buildTakeMusic(keptNotes, setup),
    ...details,
    defaultTranspose: 0,
  });
  const runAction = (action: () => void): void => {
    playback.stop();
    runWithAccess('editSong', action);
  };

  return (
    <>
      <TakeLayout
        header={
          <TranscribeHeader
            setup={setup}
            trailing={
              <IconButton
                icon={RotateCcw}
                label={t('review.recordAgain')}
                onPress={onRecordAgain}
              />
            }
          />
        }
        staff={
          <StaffPanel
            music={review.music}
            marks={review.marks}
            highlightedEventIndex={playingEventIndex}
            isPlaying={isPlaying}
            onPressEvent={review.toggleNote}
          />
        }
        actions={
          <View style={styles.actions}>
            <AppButton
              label={t('review.edit')}
              variant="secondary"
              disabled={keptNotes.length === 0}
              onPress={() => runAction(() => onEdit(buildContent()))}
              style={styles.action}
            />
            <AppButton
              label={t('review.save')}
              disabled={keptNotes.length === 0}
              onPress={() => runAction(() => setIsSaveSheetOpen(true))}
              style={styles.action}
            />
          </View>
        }
      >
        {hasEndedByItself && <EndNotice message={endNotice} />}
        <RowGroup>
          <Row
            strong
            title={summary}
            subtitle={t('review.hint')}
            trailing={
              <IconButton
                icon={isPlaying ? Square : Play}
                variant="tinted"
                filled
                label={t(isPlaying ? 'common:stop' : 'common:play')}
                onPress={isPlaying ? playback.stop : playback.start}
              />
            }
          />
          <KeyRow
            value={setup}
            onChange={key => onChangeSetup({ ...setup, ...key })}
          />
          {suggestedKey && (
            <Row
              title={t('review.suggestedKey', {
                key: formatWrittenKey(suggestedKey, 0),
              })}
              trailing={<Pill label={t('review.useKey')} />}
              onPress={() => onChangeSetup({ ...setup, ...suggestedKey })}
            />
          )}
        </RowGroup>
      </TakeLayout>
      {isSaveSheetOpen && (
        <SaveSheet
          libraryId={libraryId}
          content={buildContent()}
          onChange={setDetails}
          onSaved={onSaved}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
});
