import * as v from 'valibot';

import {
  listUserContent,
  mergeUserContent,
  userContentSchema,
} from '@/services/library/libraryBackup';
import { deleteLibrary } from '@/services/library/libraryDeletion';
import { renameLibrary, saveSong } from '@/services/library/libraryEdits';
import { readSong } from '@/services/library/libraryRepository';

import { createLibraryStore } from '../../support/libraryStore';
import { buildFileLibrary, buildSongContent } from '../../support/songFiles';

let store;
let libraryId;
let songId;

beforeEach(async () => {
  store = createLibraryStore();
  await store.importValue(buildFileLibrary('Warmups', ['One', 'Two']));
  [{ libraryId, id: songId }] = (await store.readIndex()).songs;
});

const saveContent = (overrides, id = undefined) =>
  store.runEdit(context =>
    saveSong(context, {
      libraryId,
      songId: id,
      content: buildSongContent(overrides),
      source: 'user',
    }),
  );

describe('saveSong', () => {
  it('appends a new song', async () => {
    await saveContent({ title: 'Three' });

    expect(await store.listContents()).toEqual([
      ['Warmups', ['One', 'Two', 'Three']],
    ]);
  });

  it('keeps an edited song at its position', async () => {
    await saveContent({ title: 'Edited' }, songId);

    expect(await store.listContents()).toEqual([
      ['Warmups', ['Edited', 'Two']],
    ]);
  });

  it('recomputes the easiest key', async () => {
    expect((await saveContent({ concertKey: 0 })).defaultTranspose).toBe(-2);
  });

  it('rejects an invalid song', async () => {
    await expect(saveContent({ title: '' })).rejects.toThrow('titleMissing');
  });
});

it('reads no music to build the index', async () => {
  const getMany = jest.spyOn(store.storage, 'getMany');

  await store.readIndex();

  expect(getMany.mock.calls.flat(2)).not.toContain(`song/${songId}`);
});

it('leaves no record of a deleted library', async () => {
  await store.runEdit(context => deleteLibrary(context, libraryId));

  const keys = [...store.storage.entries.keys()];
  expect(
    keys.filter(key => /^(library|song|song-summary)\//.test(key)),
  ).toEqual([]);
});

it('removes the drafts of a deleted library and of its songs', async () => {
  const draftKeys = [`draft/${libraryId}/a`, `draft/${songId}/b`];
  draftKeys.forEach(key => store.storage.entries.set(key, '{}'));

  await store.runEdit(context => deleteLibrary(context, libraryId));

  expect(draftKeys.filter(key => store.storage.entries.has(key))).toEqual([]);
});

describe('an unreadable record', () => {
  it('of a summary is rebuilt from its song', async () => {
    store.storage.entries.set(`song-summary/${songId}`, '{');

    expect(await store.listContents()).toEqual([['Warmups', ['Two', 'One']]]);
  });

  it('of a library hides none of its songs', async () => {
    store.storage.entries.set(`library/${libraryId}`, '{');

    expect(await store.listContents()).toEqual([['?', ['One', 'Two']]]);
  });

  it('of a library is replaced by renaming the library', async () => {
    store.storage.entries.set(`library/${libraryId}`, '{');

    await store.runEdit(context => renameLibrary(context, libraryId, 'Daily'));

    expect(await store.listContents()).toEqual([['Daily', ['One', 'Two']]]);
  });

  it('includes a song that breaks a rule of findSongProblem', async () => {
    const key = `song/${songId}`;
    const text = store.storage.entries.get(key);
    store.storage.entries.set(key, text.replace('"F7"', '"X7"'));

    expect(await readSong(store.recordStore, songId)).toEqual({
      status: 'unreadable',
    });
  });
});

describe('backup', () => {
  const mergeInto = ({ recordStore }, content) =>
    recordStore.runTransaction(transaction =>
      mergeUserContent(transaction, content),
    );

  it('restores libraries and songs with their ids', async () => {
    const content = await listUserContent(store.recordStore);
    const otherStore = createLibraryStore();

    await mergeInto(otherStore, v.parse(userContentSchema, content));

    expect(await listUserContent(otherStore.recordStore)).toEqual(content);
  });

  it('keeps a song that was edited after the backup', async () => {
    const content = await listUserContent(store.recordStore);
    await saveContent({ title: 'Edited' }, songId);

    await mergeInto(store, content);

    expect(await store.listContents()).toEqual([
      ['Warmups', ['Edited', 'Two']],
    ]);
  });

  it.each([{ id: 'major-c' }, { libraryId: 'absent' }])(
    'refuses a song with %j',
    async overrides => {
      const content = await listUserContent(store.recordStore);
      Object.assign(content.songs[0], overrides);

      expect(v.is(userContentSchema, content)).toBe(false);
    },
  );
});
