import {
  readDrafts,
  removeOwnedDrafts,
  writeDraft,
} from '@/services/draftRepository';
import { runLibraryEdit } from '@/services/library/libraryEdits';
import { saveDraft } from '@/services/library/saveDraft';
import { readSongTempo, writeSongTempo } from '@/services/songTempoRepository';
import { createRecordStore } from '@/services/storage/recordStore';

import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { buildState } from '../support/editorStates';

const buildDraft = (overrides = {}, songFields = {}) => ({
  id: 'first',
  ownerId: 'warmups',
  source: 'transcribed',
  song: buildState('C4', { title: 'Study', ...songFields }).song,
  ...overrides,
});

const createStoreWith = async (...drafts) => {
  const recordStore = createRecordStore(new FakeStorage());
  await recordStore.runTransaction(transaction =>
    drafts.forEach(draft => writeDraft(transaction, draft)),
  );
  return recordStore;
};

const runSaveDraft = async (recordStore, draft, songId = undefined) => {
  const { result } = await runLibraryEdit(recordStore, new Date(), context =>
    saveDraft(context, draft, { libraryId: 'warmups', songId }),
  );
  return result;
};

it('keeps two drafts of one library apart', async () => {
  const drafts = [buildDraft(), buildDraft({ id: 'second' })];

  const recordStore = await createStoreWith(...drafts);

  expect(await readDrafts(recordStore, ['warmups'])).toEqual(drafts);
});

it('offers no draft that the staff could not draw', async () => {
  const recordStore = await createStoreWith(buildDraft({}, { chords: ['?'] }));

  expect(await readDrafts(recordStore, ['warmups'])).toEqual([]);
});

it('removes the drafts of the given owners only', async () => {
  const otherDraft = buildDraft({ ownerId: 'warmups-2' });
  const recordStore = await createStoreWith(buildDraft(), otherDraft);

  await recordStore.runTransaction(transaction =>
    removeOwnedDrafts(transaction, ['warmups']),
  );

  expect(await recordStore.listKeys('draft/')).toEqual([
    'draft/warmups-2/first',
  ]);
});

it('saves a draft with its source', async () => {
  const song = await runSaveDraft(await createStoreWith(), buildDraft());

  expect(song.source).toBe('transcribed');
});

it.each([
  [80, 60],
  [100, null],
])(
  'after saving an 80 BPM song at %i BPM, the practised tempo is %s',
  async (tempoBpm, expectedTempo) => {
    const recordStore = await createStoreWith();
    const { id } = await runSaveDraft(recordStore, buildDraft());
    await recordStore.runTransaction(transaction =>
      writeSongTempo(transaction, id, 60),
    );

    await runSaveDraft(recordStore, buildDraft({}, { tempoBpm }), id);

    expect(await readSongTempo(recordStore, id)).toBe(expectedTempo);
  },
);
