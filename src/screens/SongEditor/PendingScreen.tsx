import type { PropsWithChildren, ReactNode } from 'react';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { LoadingState } from '@/components/LoadingState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StateMessage } from '@/components/StateMessage';
import type { SongDestination } from '@/services/library/saveDraft';
import { useLibraries } from '@/store/LibraryContext';

import { EditorHeader } from './EditorHeader';

type PendingScreenProps = PropsWithChildren<{
  destination: SongDestination;
  /** Set after a failed read. */
  onRetry?: () => void;
}>;

/** The screen before editing starts: the read error, `children`, or else a spinner. */
export const PendingScreen = ({
  destination: { libraryId, songId },
  onRetry,
  children,
}: PendingScreenProps): ReactNode => {
  const { t } = useTranslation(['editor', 'common']);
  const { getSongSummary } = useLibraries();
  const title = (songId && getSongSummary(songId)?.title) ?? '';
  return (
    <ScreenLayout header={<EditorHeader libraryId={libraryId} title={title} />}>
      {onRetry ? (
        <StateMessage
          icon={CircleAlert}
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
        >
          <AppButton label={t('common:tryAgain')} onPress={onRetry} />
        </StateMessage>
      ) : (
        (children ?? <LoadingState />)
      )}
    </ScreenLayout>
  );
};
