import {
  buildFileLibrary,
  buildFileNote,
  buildFileSong,
} from '../../__tests__/support/songFiles';
import { createLibrary, importFile } from '../support/library';

const SHEET_CLOSE_WAIT_MS = 500;
const LIBRARY_NAME = 'Warmups';
const SONG_TITLE = 'Long tones';
const LIBRARY_FILE = buildFileLibrary(LIBRARY_NAME, [
  SONG_TITLE,
  'Lip slurs for the second week of the autumn term, slowly at first',
  'きらきら星',
]);

/** 80 characters. */
const LONGEST_TITLE =
  'Variations on a Norwegian folk tune for the second week of the autumn term, slow';

const OVERLAPPING_SONG = buildFileSong({
  measures: [{ notes: [buildFileNote(58, 0, 2), buildFileNote(60, 1, 1)] }],
});

const importScene = ({ page, t }, content) =>
  importFile(page, t('library:actions.import'), content);

const importLibrary = async context => {
  await importScene(context, LIBRARY_FILE);
  await context.page.getByRole('heading', { name: LIBRARY_NAME }).waitFor();
};

const openSongMenu = async context => {
  await importLibrary(context);
  await context.tap(context.t('library:actionsFor', { name: SONG_TITLE }));
};

const importLongTitle = async context => {
  await importScene(context, buildFileLibrary(LIBRARY_NAME, [LONGEST_TITLE]));
  await context.page.getByRole('heading', { name: LIBRARY_NAME }).waitFor();
};

const createLongTitleScene = (name, open) => ({
  name: `long-title-${name}`,
  query: 'tier=pro',
  open: async context => {
    await importLongTitle(context);
    // A restart dismisses the import toast.
    await context.page.reload();
    await context.tap(LIBRARY_NAME);
    await open(context);
  },
});

const tapLongTitleAction =
  action =>
  async ({ page, t, tap }) => {
    await tap(t('library:actionsFor', { name: LONGEST_TITLE }));
    await tap(t(`library:actions.${action}`));
    await page.waitForTimeout(SHEET_CLOSE_WAIT_MS);
  };

export const scenes = [
  { name: 'library-first-run', open: () => undefined },
  { name: 'library-history', query: 'attemptCount=60', open: () => undefined },
  {
    name: 'library-own',
    query: 'tier=pro',
    open: async context => {
      const { page, t, tap } = context;
      await createLibrary(context, LIBRARY_NAME);
      await tap(t('back'));
      await page
        .getByRole('button', { name: t('library:actions.import') })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'library-name-error',
    query: 'tier=pro',
    open: async ({ t, tap }) => {
      await tap(t('library:actions.newLibrary'));
      await tap(t('library:nameForm.create'));
    },
  },
  {
    name: 'library-menu-locked',
    query: 'tier=standard',
    open: async context => {
      await importLibrary(context);
      await context.tap(context.t('library:libraryActions'));
    },
  },
  {
    name: 'library-import-refused',
    query: 'tier=standard',
    open: async context => {
      await importScene(context, OVERLAPPING_SONG);
      await context.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'library-import-progress',
    query: 'tier=standard',
    open: async context => {
      // The preview reads a file with fetch, so the import waits at its first stage.
      await context.page.evaluate(() => {
        window.fetch = () => new Promise(() => undefined);
      });
      await importScene(context, LIBRARY_FILE);
      await context.page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'songs-history',
    query: 'attemptCount=60',
    open: ({ t, tap }) => tap(t('catalog:libraries.major-scales')),
  },
  {
    name: 'songs-locked',
    open: ({ t, tap }) => tap(t('catalog:libraries.minor-scales')),
  },
  {
    name: 'songs-etudes',
    query: 'tier=standard',
    open: ({ t, tap }) => tap(t('catalog:libraries.etudes')),
  },
  {
    name: 'songs-empty',
    query: 'tier=pro',
    open: context => createLibrary(context, LIBRARY_NAME),
  },
  { name: 'songs-imported', query: 'tier=standard', open: importLibrary },
  { name: 'songs-menu', query: 'tier=standard', open: openSongMenu },
  {
    name: 'songs-copy',
    query: 'tier=standard',
    open: async context => {
      const { page, t, tap } = context;
      await openSongMenu(context);
      await tap(t('library:actions.copy'));
      await page
        .getByText(t('library:copy.title', { name: SONG_TITLE }))
        .waitFor();
    },
  },
  {
    name: 'songs-delete',
    query: 'tier=standard',
    open: async context => {
      const { page, t, tap } = context;
      await openSongMenu(context);
      await tap(t('library:actions.delete'));
      await page.getByText(t('library:deletion.song')).waitFor();
    },
  },
  { name: 'long-title-imported', query: 'tier=pro', open: importLongTitle },
  createLongTitleScene('practice', ({ tap }) => tap(`${LONGEST_TITLE}, `)),
  createLongTitleScene('stats', tapLongTitleAction('stats')),
  createLongTitleScene('editor', tapLongTitleAction('edit')),
  createLongTitleScene('delete', tapLongTitleAction('delete')),
];
