import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';

import { normalizeName } from '@/domain/songFile/names';
import { useAccess } from '@/hooks/useAccess';
import { readDrafts, type Draft } from '@/services/draftRepository';
import { useLibraries } from '@/store/LibraryContext';
import { useStorage } from '@/store/StorageContext';
import { SPACING } from '@/theme/theme';
import { groupItems } from '@/utils/collections';

import { IconTile } from './IconTile';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

type DraftRowsProps = { libraryId: string };

/** Leads to the unsaved work in a user library. Renders nothing when there is none. */
export const DraftRows = ({ libraryId }: DraftRowsProps): ReactNode => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { runWithAccess } = useAccess();
  const { recordStore } = useStorage();
  const { listSongSummaries } = useLibraries();
  const [drafts, setDrafts] = useState<Draft[]>([]);

  useFocusEffect(
    useCallback(() => {
      const songIds = listSongSummaries(libraryId).map(({ id }) => id);
      // After a failed read, the editor still offers the drafts when it opens.
      readDrafts(recordStore, [libraryId, ...songIds]).then(setDrafts, () =>
        setDrafts([]),
      );
    }, [libraryId, listSongSummaries, recordStore]),
  );

  if (drafts.length === 0) {
    return null;
  }
  // The editor offers the drafts of one owner in turn, so each owner has one row.
  const draftsByOwner = groupItems(drafts, ({ ownerId }) => ownerId);
  return (
    <View style={styles.container}>
      <RowGroup>
        {[...draftsByOwner].map(([ownerId, [{ song }]]) => (
          <Row
            key={ownerId}
            strong
            showChevron
            leading={<IconTile content={FilePenLine} />}
            title={t('draft.unsaved')}
            subtitle={normalizeName(song.title) || t('untitled')}
            onPress={() =>
              runWithAccess('editSong', () =>
                navigation.navigate('SongEditor', {
                  libraryId,
                  songId: ownerId === libraryId ? undefined : ownerId,
                }),
              )
            }
          />
        ))}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
});
