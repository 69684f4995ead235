import { parseSongFile } from '@/domain/songFile/parseSongFile';
import { runLibraryEdit } from '@/services/library/libraryEdits';
import { readLibraryIndex } from '@/services/library/libraryRepository';
import { storeSongFile } from '@/services/library/songImport';
import { createRecordStore } from '@/services/storage/recordStore';

import { FakeStorage } from '../../dev/fakes/FakeStorage';

/** The library services over in-memory storage, without the UI. */
export const createLibraryStore = (storage = new FakeStorage()) => {
  const recordStore = createRecordStore(storage);
  const runEdit = async edit =>
    (await runLibraryEdit(recordStore, new Date(0), edit)).result;
  const storeFile = (file, openLibraryId = null) =>
    runEdit(context =>
      storeSongFile(context, file, {
        openLibraryId,
        importedLibraryName: 'Imported',
      }),
    );
  const readIndex = () => readLibraryIndex(recordStore);

  return {
    storage,
    recordStore,
    runEdit,
    storeFile,
    readIndex,
    importValue: (value, openLibraryId = null) =>
      storeFile(parseSongFile(JSON.stringify(value)).file, openLibraryId),
    /** `[name, titles]` of each user library. */
    listContents: async () => {
      const { libraries, songs } = await readIndex();
      return libraries.map(({ id, name }) => [
        name,
        songs.filter(song => song.libraryId === id).map(({ title }) => title),
      ]);
    },
  };
};
