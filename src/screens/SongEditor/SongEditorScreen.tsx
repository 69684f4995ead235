import type { ReactNode } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/StateMessage';
import { convertToEditorSong } from '@/domain/editor/editorSong';
import { useSong } from '@/hooks/useSong';
import type { RootStackParams } from '@/types/navigation';

import { DraftGate } from './DraftGate';
import { Editor } from './Editor';
import { PendingScreen } from './PendingScreen';

type SongEditorScreenProps = NativeStackScreenProps<
  RootStackParams,
  'SongEditor'
>;

type StoredSongEditorProps = { libraryId: string; songId: string };

const StoredSongEditor = (destination: StoredSongEditorProps): ReactNode => {
  const { t } = useTranslation('editor');
  const songState = useSong(destination.songId);

  if (songState.status === 'loading') {
    return <PendingScreen destination={destination} />;
  }
  if (songState.status === 'error') {
    return (
      <PendingScreen destination={destination} onRetry={songState.retry} />
    );
  }
  if (songState.status === 'missing' || songState.song.source === 'builtin') {
    return (
      <PendingScreen destination={destination}>
        <StateMessage
          icon={CircleAlert}
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </PendingScreen>
    );
  }
  const { song } = songState;
  return (
    <DraftGate destination={destination} content={song} source={song.source} />
  );
};

export const SongEditorScreen = ({
  route,
}: SongEditorScreenProps): ReactNode => {
  const { libraryId, songId, transcription } = route.params;
  if (songId !== undefined) {
    return <StoredSongEditor libraryId={libraryId} songId={songId} />;
  }
  return transcription ? (
    <Editor
      destination={{ libraryId }}
      initialSong={convertToEditorSong(transcription)}
      source="transcribed"
      startsUnsaved
    />
  ) : (
    <DraftGate destination={{ libraryId }} source="user" />
  );
};
