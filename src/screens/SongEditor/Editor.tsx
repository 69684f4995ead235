import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { SongTitleSheet } from '@/components/library/SongTitleSheet';
import { KeySheet } from '@/components/music/KeySheet';
import {
  convertToSongContent,
  type EditorSong,
} from '@/domain/editor/editorSong';
import { selectMeasure } from '@/domain/editor/editorState';
import { setKey } from '@/domain/editor/songEdits';
import { findSongProblem } from '@/domain/songFile/validateSong';
import { useAccess } from '@/hooks/useAccess';
import { useDescribeSongProblem } from '@/hooks/useDescribeSongProblem';
import {
  getDraftOwnerId,
  type SongDestination,
} from '@/services/library/saveDraft';
import { useShowToast } from '@/store/ToastContext';
import type { SongSource } from '@/types/song';
import { runAfterSheetCloses } from '@/utils/runAfterSheetCloses';

import { ChordSheet } from './ChordSheet';
import { DetailsSheet } from './DetailsSheet';
import { EditorLayout, type SheetName } from './EditorLayout';
import { GoToMeasureSheet } from './GoToMeasureSheet';
import { LeaveSheet } from './LeaveSheet';
import { MeasureSheet } from './MeasureSheet';
import { useEditor } from './useEditor';
import { useEditorExit } from './useEditorExit';

/** `initialSong` and `draftId` are read on the first render only. */
type EditorProps = {
  destination: SongDestination;
  initialSong: EditorSong;
  source: SongSource;
  /** Set when continuing a stored draft. */
  draftId?: string;
  /** `initialSong` itself is not in a library yet. */
  startsUnsaved?: boolean;
};

export const Editor = (props: EditorProps): ReactNode => {
  const { destination, source, startsUnsaved = false } = props;
  const { t } = useTranslation('editor');
  const describeSongProblem = useDescribeSongProblem();
  const showToast = useShowToast();
  const { runWithAccess } = useAccess();
  const [initialSong] = useState(props.initialSong);
  const [draftId] = useState(() => props.draftId ?? createUuid());
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const editor = useEditor(initialSong);
  const { song } = editor.state;
  const exit = useEditorExit({
    draft: { id: draftId, ownerId: getDraftOwnerId(destination), source, song },
    destination,
    hasChanges: startsUnsaved || song !== initialSong,
    onBlocked: () => setSheetName('leave'),
  });

  const closeSheet = (): void => {
    setSheetName(null);
    exit.cancelExit();
  };

  const saveSong = (): void => {
    const problem = findSongProblem(convertToSongContent(song));
    if (problem?.code === 'titleMissing' || problem?.code === 'titleTooLong') {
      setSheetName('title');
    } else if (problem) {
      const { measureIndex } = problem;
      closeSheet();
      showToast({ message: describeSongProblem(problem), isError: true });
      if (measureIndex !== null) {
        editor.edit(state => selectMeasure(state, measureIndex));
      }
    } else {
      setSheetName(null);
      runWithAccess('editSong', exit.saveAndExit);
    }
  };

  const sheetProps = { editor, onClose: closeSheet };
  return (
    <>
      <EditorLayout
        editor={editor}
        libraryId={destination.libraryId}
        isSaving={exit.isSaving}
        onSave={saveSong}
        onOpenSheet={setSheetName}
      />
      {sheetName === 'details' && <DetailsSheet {...sheetProps} />}
      {sheetName === 'chord' && <ChordSheet {...sheetProps} />}
      {sheetName === 'goTo' && <GoToMeasureSheet {...sheetProps} />}
      {sheetName === 'measure' && (
        <MeasureSheet {...sheetProps} onGoTo={() => setSheetName('goTo')} />
      )}
      {sheetName === 'title' && (
        <SongTitleSheet
          title={song.title}
          saveLabel={t('saveSong')}
          onChangeTitle={editor.setTitle}
          onSave={saveSong}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'key' && (
        <KeySheet
          value={song}
          onChange={key => editor.edit(state => setKey(state, key))}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'leave' && (
        <LeaveSheet
          onSave={() => {
            setSheetName(null);
            runAfterSheetCloses(saveSong);
          }}
          onDiscard={() => {
            setSheetName(null);
            exit.discardAndExit();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
