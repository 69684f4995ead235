import {
  buildFileNote,
  buildFileSong,
} from '../../__tests__/support/songFiles';
import { createLibrary, importFile } from '../support/library';

const LIBRARY_NAME = 'Warmups';
const SONG_TITLE = 'Morning warm-up';
const AUTOSAVE_WAIT_MS = 700;

const MEASURES = [
  ['C', [60, 62, 64, 65]],
  ['G7', [67, 69, 71, 72]],
  ['Am', [72, 71, 69, 67]],
  ['F', [65, 64, 62, 60]],
  ['C', [60, 64, 67, 72]],
  ['C', [72, 67, 64, 60]],
].map(([chord, midis]) => ({
  chord,
  notes: midis.map((midi, beat) => buildFileNote(midi, beat, 1)),
}));

const SONG = buildFileSong({
  title: SONG_TITLE,
  concertKey: 0,
  tempoBpm: 90,
  timeSig: '4/4',
  measures: [...MEASURES, ...MEASURES, ...MEASURES],
});

const tapKey = ({ page, t }, key) =>
  page.getByRole('button', { name: t(key), exact: true }).tap();

const openNewSong = async context => {
  await createLibrary(context, LIBRARY_NAME);
  await context.tap(context.t('library:actions.newSong'));
  await context.page.getByTestId('staff').waitFor();
};

const openStoredSong = async ({ t, tap }) => {
  await tap(t('library:actionsFor', { name: SONG_TITLE }));
  await tap(t('library:actions.edit'));
};

/** Restarts the app, which also dismisses a toast. */
const reopenLibrary = async ({ page, tap }) => {
  await page.reload();
  await tap(LIBRARY_NAME);
};

const openSong = async context => {
  const { page, t } = context;
  await importFile(page, t('library:actions.import'), {
    name: LIBRARY_NAME,
    songs: [SONG],
  });
  await page.getByRole('heading', { name: LIBRARY_NAME }).waitFor();
  await reopenLibrary(context);
  await openStoredSong(context);
  await tapKey(context, 'editor:keypad.next');
  await tapKey(context, 'editor:keypad.next');
};

const openMeasureActions = async context => {
  await openSong(context);
  await context.tap(context.t('editor:positionLabel', { measure: 1, beat: 3 }));
};

const leaveDraft = async context => {
  await openNewSong(context);
  await tapKey(context, 'editor:keypad.rest');
  await context.page.waitForTimeout(AUTOSAVE_WAIT_MS);
  await reopenLibrary(context);
};

const createScene = (name, open, keys = []) => ({
  name: `editor-${name}`,
  query: 'tier=pro',
  open: async context => {
    await open(context);
    for (const key of keys) {
      await tapKey(context, key);
    }
  },
});

export const scenes = [
  createScene('empty', openNewSong),
  createScene('song', openSong),
  createScene('end', openSong, [
    'editor:keypad.last',
    'editor:keypad.triplet',
    'editor:keypad.tie',
  ]),
  createScene('details', openSong, ['editor:details.title']),
  createScene('chord', openNewSong, ['editor:chord.add']),
  createScene('measure', openMeasureActions),
  createScene('go-to', openMeasureActions, ['editor:measure.goTo']),
  createScene('title', openNewSong, ['save', 'editor:saveSong']),
  createScene('invalid', openSong, [
    'editor:keypad.triplet',
    'editor:keypad.next',
    'editor:durations.eighth',
    'save',
  ]),
  createScene('leave', openSong, ['editor:keypad.natural', 'back']),
  createScene('draft-row', leaveDraft),
  createScene('draft', async context => {
    const { page, t, tap } = context;
    await leaveDraft(context);
    await tap(t('library:actions.newSong'));
    await page.getByText(t('editor:draft.title')).waitFor();
  }),
];
