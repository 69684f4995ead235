import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import {
  findFocusedRoute,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';

import { ImportProgressSheet } from '@/components/library/ImportProgressSheet';
import { useAccess } from '@/hooks/useAccess';
import { useSongImport } from '@/hooks/useSongImport';
import { useServices } from '@/store/ServicesContext';
import type { FileHandle } from '@/types/files';
import type { LibraryStackParams } from '@/types/navigation';

/**
 * Imports a file that another app opens in Trivalve. On the free tier it opens
 * the Paywall, and imports the file if the user returns with a purchase.
 */
export const IncomingFileHandler = (): ReactNode => {
  const { files } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { canUse, runWithAccess } = useAccess();
  const { progress, importFile } = useSongImport();
  const pendingFile = useRef<FileHandle | null>(null);

  const getOpenLibraryId = (): string | null => {
    const state = navigation.getState();
    const route = state && findFocusedRoute(state);
    return route?.name === 'SongList'
      ? (route.params as LibraryStackParams['SongList']).libraryId
      : null;
  };

  const receiveFile = useEffectEvent((file: FileHandle) => {
    pendingFile.current = canUse('importFile') ? null : file;
    runWithAccess('importFile', () => importFile(file, getOpenLibraryId()));
  });

  const resumePendingImport = useEffectEvent(() => {
    const file = pendingFile.current;
    pendingFile.current = null;
    if (file && canUse('importFile')) {
      importFile(file, getOpenLibraryId());
    }
  });

  useEffect(() => {
    if (isFocused) {
      resumePendingImport();
    }
  }, [isFocused]);

  useEffect(
    () => files.subscribeToIncomingFiles(file => receiveFile(file)),
    [files],
  );

  return progress && <ImportProgressSheet {...progress} />;
};
