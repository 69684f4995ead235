import fc from 'fast-check';

import { parseSongFile } from '@/domain/songFile/parseSongFile';
import { serializeSongFile } from '@/domain/songFile/serializeSongFile';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { createI18n } from '@/i18n/createI18n';
import { describeSongFileProblem } from '@/services/library/describeProblem';
import { listUserContent } from '@/services/library/libraryBackup';
import { createLibrary, renameLibrary } from '@/services/library/libraryEdits';

import { createLibraryStore } from '../../support/libraryStore';
import { songContentArbitrary } from '../../support/songArbitrary';
import { buildFileLibrary, buildFileSong } from '../../support/songFiles';

const WARMUPS = buildFileLibrary('Warmups', ['One', 'Two']);

let store;
beforeEach(() => {
  store = createLibraryStore();
});

describe('a song file', () => {
  it('goes into the open user library', async () => {
    const { id } = await store.runEdit(context =>
      createLibrary(context, 'Mine'),
    );

    await store.importValue(buildFileSong(), id);

    expect(await store.listContents()).toEqual([['Mine', ['First steps']]]);
  });

  it('goes into one "Imported" library when no user library is open', async () => {
    await store.importValue(buildFileSong({ title: 'One' }), 'major-scales');
    await store.importValue(buildFileSong({ title: 'Two' }));

    expect(await store.listContents()).toEqual([['Imported', ['One', 'Two']]]);
  });

  it('goes into a library that the user named "Imported"', async () => {
    await store.importValue({ name: 'Imported', songs: [] });

    await store.importValue(buildFileSong({ title: 'One' }));

    expect(await store.listContents()).toEqual([['Imported', ['One']]]);
  });

  it('is a duplicate when any library holds the song', async () => {
    await store.importValue(WARMUPS);

    const outcome = await store.importValue(WARMUPS.songs[0]);

    expect(outcome).toMatchObject({
      isDuplicate: true,
      library: { name: 'Warmups' },
    });
  });

  it('is added beside a song with the same title and other music', async () => {
    await store.importValue(buildFileSong({ tempoBpm: 60 }));
    await store.importValue(buildFileSong({ tempoBpm: 90 }));

    const { songs } = await store.readIndex();
    expect(songs.map(({ tempoBpm }) => tempoBpm)).toEqual([60, 90]);
  });

  it('cannot choose its id, tier or source', async () => {
    await store.importValue(
      buildFileSong({ id: 'major-c', tier: 'free', source: 'builtin' }),
    );

    const [song] = (await store.readIndex()).songs;
    expect(song.id).not.toBe('major-c');
    expect(song).toMatchObject({ tier: 'standard', source: 'imported' });
  });
});

describe('a library file', () => {
  it('stores nothing the second time', async () => {
    await store.importValue(WARMUPS);
    const storedEntries = new Map(store.storage.entries);

    await store.importValue(WARMUPS);

    expect(store.storage.entries).toEqual(storedEntries);
  });

  it('is recognized after its library was renamed', async () => {
    const { library } = await store.importValue(WARMUPS);
    await store.runEdit(context => renameLibrary(context, library.id, 'Daily'));

    await store.importValue(WARMUPS);

    expect(await store.listContents()).toEqual([['Daily', ['One', 'Two']]]);
  });

  it('adds only its new songs to the library of the same name', async () => {
    await store.importValue(WARMUPS);

    await store.importValue(buildFileLibrary('Warmups', ['Two', 'Three']));

    expect(await store.listContents()).toEqual([
      ['Warmups', ['One', 'Two', 'Three']],
    ]);
  });

  it('creates its library even if another library has some of its songs', async () => {
    await store.importValue(WARMUPS);

    await store.importValue(buildFileLibrary('Week 2', ['Two']));

    expect((await store.listContents())[1]).toEqual(['Week 2', ['Two']]);
  });

  it('stores nothing when the write fails', async () => {
    store.storage.remainingWriteCount = 0;

    await expect(store.importValue(WARMUPS)).rejects.toThrow();

    expect(store.storage.entries.size).toBe(0);
  });

  it('is stored by one atomic write', async () => {
    store.storage.remainingWriteCount = 1;

    await store.importValue(WARMUPS);

    expect(await store.listContents()).toEqual([['Warmups', ['One', 'Two']]]);
  });
});

describe('a mutated file', () => {
  const t = createI18n('en').getFixedT(null, 'library');

  const textArbitrary = fc
    .array(songContentArbitrary, { minLength: 1, maxLength: 2 })
    .map(songs => serializeSongFile({ libraryName: 'Warmups', songs }));

  const spliceText = ([text, offset, removedCount, insertion]) => {
    const index = offset % text.length;
    return text.slice(0, index) + insertion + text.slice(index + removedCount);
  };

  const replaceValue = ([text, offset, replacement]) => {
    const valueIndex = offset % text.split(':').length;
    let visitedCount = 0;
    return JSON.stringify(JSON.parse(text), (_, value) =>
      visitedCount++ === valueIndex ? replacement : value,
    );
  };

  const replacementArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.integer({ min: -2, max: 130 }),
    fc.constantFrom(0.33, 0.5, 1e308, 'constructor', '__proto__', 'Cm'),
  );

  const mutatedTextArbitrary = fc.oneof(
    fc.tuple(textArbitrary, fc.nat(), fc.nat(3), fc.string()).map(spliceText),
    fc.tuple(textArbitrary, fc.nat(), replacementArbitrary).map(replaceValue),
  );

  it('is refused with a cause, or is stored whole and playable', async () => {
    await fc.assert(
      fc.asyncProperty(mutatedTextArbitrary, async text => {
        const { file, problem } = parseSongFile(text);
        if (problem) {
          expect(describeSongFileProblem(t, problem)).not.toContain('Problem.');
          return;
        }
        const { storeFile, recordStore } = createLibraryStore();
        await storeFile(file);

        const { songs } = await listUserContent(recordStore);
        expect(songs).toMatchObject(file.songs);
        for (const song of songs) {
          const timeline = buildTimeline(song, song.defaultTranspose, 100);
          expect(timeline.events).not.toHaveLength(0);
        }
      }),
      { seed: 602, numRuns: 1500 },
    );
  });
});
