import { act, renderHook } from '@testing-library/react-native';

import { useSong } from '@/hooks/useSong';
import { saveSong } from '@/services/library/libraryEdits';
import { LibraryProvider, useLibraries } from '@/store/LibraryContext';
import { ServicesContext } from '@/store/ServicesContext';
import { StorageProvider } from '@/store/StorageContext';

import { createFakeServices } from '../support/createFakeServices';
import { createLibraryStore } from '../support/libraryStore';
import { buildFileSong, buildSongContent } from '../support/songFiles';

let services;
let summary;

beforeEach(async () => {
  services = createFakeServices();
  const store = createLibraryStore(services.storage);
  await store.importValue(buildFileSong());
  [summary] = (await store.readIndex()).songs;
});

const renderSong = async songId => {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <StorageProvider>
        <LibraryProvider>{children}</LibraryProvider>
      </StorageProvider>
    </ServicesContext>
  );
  const { result } = renderHook(
    () => ({ state: useSong(songId), libraries: useLibraries() }),
    { wrapper },
  );
  await act(async () => undefined);
  return result;
};

it('loads a built-in song', async () => {
  expect((await renderSong('major-d')).current.state.song.title).toBe(
    'D major',
  );
});

it('reports an unknown id as missing', async () => {
  expect((await renderSong('absent')).current.state.status).toBe('missing');
});

const saveContent = (result, content, songId) =>
  act(() =>
    result.current.libraries.editLibraries(context =>
      saveSong(context, {
        libraryId: summary.libraryId,
        songId,
        content,
        source: 'user',
      }),
    ),
  );

it('follows an edit of a user song', async () => {
  const result = await renderSong(summary.id);

  await saveContent(result, buildSongContent({ tempoBpm: 120 }), summary.id);

  expect(result.current.state.song.tempoBpm).toBe(120);
});

it('keeps the loaded song object when another song is saved', async () => {
  const result = await renderSong(summary.id);
  const { song } = result.current.state;

  await saveContent(result, buildSongContent({ title: 'Other' }));

  expect(result.current.state.song).toBe(song);
});

it('loads the song on a retry after a failed read', async () => {
  const key = `song/${summary.id}`;
  const text = services.storage.entries.get(key);
  services.storage.entries.set(key, '{');
  const result = await renderSong(summary.id);
  services.storage.entries.set(key, text);

  await act(async () => result.current.state.retry());

  expect(result.current.state.status).toBe('loaded');
});
