import type { ReactNode } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { useMusicLabels } from '@/hooks/useMusicLabels';
import { createPracticeSetup } from '@/services/practice/practiceSetup';
import type { RootStackParams } from '@/types/navigation';

import { useRememberedTempo } from './hooks/useRememberedTempo';
import { PracticeView } from './PracticeView';
import { SongGate } from './SongGate';

const SongPractice = ({ songId }: { songId: string }): ReactNode => {
  const { getSongTitle } = useMusicLabels();
  const { storedTempoBpm, rememberTempo } = useRememberedTempo(songId);
  return (
    <SongGate songId={songId} isLoading={storedTempoBpm === undefined}>
      {song => (
        <PracticeView
          key={song.updatedAt}
          title={getSongTitle(song)}
          music={song}
          initialSetup={createPracticeSetup(
            storedTempoBpm ?? song.tempoBpm,
            song.defaultTranspose,
          )}
          songId={songId}
          sourceSongId={songId}
          onTempoChange={rememberTempo}
        />
      )}
    </SongGate>
  );
};

type PracticeScreenProps = NativeStackScreenProps<RootStackParams, 'Practice'>;

export const PracticeScreen = ({ route }: PracticeScreenProps): ReactNode => (
  <SongPractice key={route.params.songId} songId={route.params.songId} />
);
