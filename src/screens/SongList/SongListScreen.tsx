import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';

import { DraftRows } from '@/components/DraftRows';
import { IconButton } from '@/components/IconButton';
import { ImportProgressSheet } from '@/components/library/ImportProgressSheet';
import { joinDetails } from '@/components/library/ListRow';
import { useLibraryMenu } from '@/components/library/useLibraryMenu';
import { RowGroupItem } from '@/components/RowGroup';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StateMessage } from '@/components/StateMessage';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useSongImport } from '@/hooks/useSongImport';
import { useLibraries } from '@/store/LibraryContext';
import { SPACING } from '@/theme/theme';
import type { LibraryStackParams } from '@/types/navigation';

import { NewSongButtons } from './NewSongButtons';
import { SongRow } from './SongRow';
import { useScrollToAddedSong } from './useScrollToAddedSong';
import { useSongMenu } from './useSongMenu';

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 14;
/** Screen heights of rows that stay mounted. The default of 21 mounts over 100 rows. */
const WINDOW_SIZE = 4;

type SongListScreenProps = NativeStackScreenProps<
  LibraryStackParams,
  'SongList'
>;

export const SongListScreen = ({
  route,
  navigation,
}: SongListScreenProps): ReactNode => {
  const { libraryId } = route.params;
  const { t } = useTranslation('library');
  const { getLibrary, listSongSummaries } = useLibraries();
  const { getLibraryName } = useMusicLabels();
  const { progress, pickAndImport } = useSongImport();
  const { openSongMenu, songSheet } = useSongMenu();
  const { openLibraryMenu, librarySheet } = useLibraryMenu(navigation.goBack);
  const isLandscape = useIsLandscape();
  const library = getLibrary(libraryId);
  const songs = useMemo(
    () => listSongSummaries(libraryId),
    [listSongSummaries, libraryId],
  );
  const scrollProps = useScrollToAddedSong(libraryId, songs.length);

  // The screen outlives its deleted library until the back transition ends.
  if (!library) {
    return <ScreenLayout />;
  }

  const hasSongs = songs.length > 0;
  const newSongButtons = library.builtIn ? null : (
    <NewSongButtons libraryId={libraryId} />
  );
  return (
    <ScreenLayout
      scrolls={false}
      footer={hasSongs && !isLandscape && newSongButtons}
      header={
        <ScreenHeader
          title={getLibraryName(library)}
          subtitle={joinDetails([
            t('songCount', { count: songs.length }),
            ...(library.builtIn ? [t('easiestFirst')] : []),
          ])}
          onBack={navigation.goBack}
          trailing={
            <>
              <IconButton
                icon={Download}
                label={t('actions.import')}
                onPress={() => pickAndImport(libraryId)}
              />
              {!library.builtIn && (
                <IconButton
                  icon={EllipsisVertical}
                  label={t('libraryActions')}
                  onPress={() => openLibraryMenu(library)}
                />
              )}
            </>
          }
        />
      }
    >
      <FlatList
        key={libraryId}
        {...scrollProps}
        data={songs}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          library.builtIn ? null : (
            <>
              {isLandscape && (
                <View style={styles.headerButtons}>{newSongButtons}</View>
              )}
              <DraftRows libraryId={libraryId} />
            </>
          )
        }
        ListEmptyComponent={
          <StateMessage
            icon={ListMusic}
            title={t('emptyLibrary.title')}
            message={t('emptyLibrary.message')}
          >
            {!isLandscape && newSongButtons}
          </StateMessage>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem index={index} rowCount={songs.length}>
            <SongRow song={item} onOpenMenu={openSongMenu} />
          </RowGroupItem>
        )}
      />
      {songSheet}
      {librarySheet}
      {progress && <ImportProgressSheet {...progress} />}
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: SPACING.xl },
  headerButtons: { paddingBottom: SPACING.md },
});
