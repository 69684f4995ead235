import { useEffect, useMemo, useState, type ReactNode } from 'react';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { StateMessage } from '@/components/StateMessage';
import { convertToEditorSong, EMPTY_SONG } from '@/domain/editor/editorSong';
import { normalizeName } from '@/domain/songFile/names';
import {
  readDrafts,
  removeDraft,
  type Draft,
} from '@/services/draftRepository';
import {
  getDraftOwnerId,
  type SongDestination,
} from '@/services/library/saveDraft';
import { useRetryableSave } from '@/store/SaveFailureContext';
import { useStorage } from '@/store/StorageContext';
import type { SongContent, SongSource } from '@/types/song';

import { Editor } from './Editor';
import { PendingScreen } from './PendingScreen';

type GateState =
  | { status: 'loading' }
  | { status: 'error' }
  | { status: 'loaded'; drafts: Draft[] }
  | { status: 'resumed'; draft: Draft };

type DraftGateProps = {
  destination: SongDestination;
  /** Absent for a new song. */
  content?: SongContent;
  source: SongSource;
};

/** Offers each draft that was left for `destination`, then opens the editor. */
export const DraftGate = ({
  destination,
  content,
  source,
}: DraftGateProps): ReactNode => {
  const { t } = useTranslation('editor');
  const { recordStore } = useStorage();
  const runSave = useRetryableSave();
  const [state, setState] = useState<GateState>({ status: 'loading' });
  const ownerId = getDraftOwnerId(destination);
  const storedSong = useMemo(
    () => (content ? convertToEditorSong(content) : EMPTY_SONG),
    [content],
  );

  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (isLoading) {
      readDrafts(recordStore, [ownerId]).then(
        drafts => setState({ status: 'loaded', drafts }),
        () => setState({ status: 'error' }),
      );
    }
  }, [isLoading, ownerId, recordStore]);

  if (state.status === 'loading') {
    return <PendingScreen destination={destination} />;
  }
  if (state.status === 'error') {
    return (
      <PendingScreen
        destination={destination}
        onRetry={() => setState({ status: 'loading' })}
      />
    );
  }
  if (state.status === 'resumed') {
    return (
      <Editor
        destination={destination}
        draftId={state.draft.id}
        initialSong={state.draft.song}
        source={state.draft.source}
        startsUnsaved
      />
    );
  }
  if (state.drafts.length === 0) {
    return (
      <Editor
        destination={destination}
        initialSong={storedSong}
        source={source}
      />
    );
  }

  const [draft, ...otherDrafts] = state.drafts;
  const discardDraft = (): void => {
    runSave(() =>
      recordStore.runTransaction(transaction =>
        removeDraft(transaction, draft),
      ),
    );
    setState({ status: 'loaded', drafts: otherDrafts });
  };
  return (
    <PendingScreen destination={destination}>
      <StateMessage
        icon={FilePenLine}
        title={t('draft.title')}
        message={t('draft.message', {
          title: normalizeName(draft.song.title) || t('untitled'),
        })}
      >
        <AppButton
          label={t('draft.continue')}
          onPress={() => setState({ status: 'resumed', draft })}
        />
        <AppButton
          label={t('draft.discard')}
          variant="secondary"
          onPress={discardDraft}
        />
      </StateMessage>
    </PendingScreen>
  );
};
