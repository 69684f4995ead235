import fc from 'fast-check';

import { BUILT_IN_LIBRARIES, listBuiltInSongs } from '@/catalog/catalog';
import { listMusicEvents } from '@/domain/music/events';
import { parseSongFile } from '@/domain/songFile/parseSongFile';
import { serializeSongFile } from '@/domain/songFile/serializeSongFile';

import { songContentArbitrary } from '../../support/songArbitrary';
import { buildFileSong, buildSongContent } from '../../support/songFiles';

const songFileArbitrary = fc.oneof(
  songContentArbitrary.map(song => ({ libraryName: null, songs: [song] })),
  fc
    .array(songContentArbitrary, { maxLength: 3 })
    .map(songs => ({ libraryName: 'Warmups', songs })),
);

it('preserves any valid song or library through export and import', () => {
  fc.assert(
    fc.property(songFileArbitrary, file => {
      expect(parseSongFile(serializeSongFile(file))).toEqual({ file });
    }),
    { seed: 601, numRuns: 300 },
  );
});

it.each(BUILT_IN_LIBRARIES.map(({ id }) => id))(
  'preserves the events of every song in %s',
  libraryId => {
    const songs = listBuiltInSongs(libraryId);

    const { file } = parseSongFile(
      serializeSongFile({ libraryName: libraryId, songs }),
    );

    expect(file.songs.map(listMusicEvents)).toEqual(songs.map(listMusicEvents));
  },
);

it('writes the documented keys and no local data', () => {
  const song = buildSongContent({ id: 'a', libraryId: 'b', tier: 'standard' });

  const text = serializeSongFile({ libraryName: null, songs: [song] });

  expect(JSON.parse(text)).toEqual({ formatVersion: 1, ...buildFileSong() });
});
