import { importFile, scrollToRow } from '../support/library';
import {
  createFingers,
  D_MAJOR_BEATS,
  openDMajor,
  playBeats,
} from '../support/practice';

/** Wrong valves on both C♯5s and on C♯4. */
const FLAWED_BEATS = D_MAJOR_BEATS.with(6, '2').with(9, '2').with(26, '12');
/** Two more correct notes bring back the notes-in-a-row pill. */
const STREAK_DELAY_MS = 900;
const LEARN_NOTE_MS = 900;
const TWO_MEASURE_BEATS = D_MAJOR_BEATS.slice(0, 8);

const openOptions = async context => {
  await openDMajor(context);
  await context.tap(context.t('practice:options.title'));
};

const openMeasureDrill = async context => {
  const { page, t, tap } = context;
  await openOptions(context);
  await tap(t('practice:options.startDrill'));
  await page.getByText(t('practice:drill.notScored')).waitFor();
};

const playToResult = async (context, beats) => {
  const { page, t } = context;
  await openDMajor(context);
  const fingers = await playBeats(page, t('play'), beats);
  await page.getByRole('button', { name: t('practice:playAgain') }).waitFor();
  await fingers.holdValves('0');
};

const playDrillLoop = async (context, beats, delayMs) => {
  const { page, t, tap } = context;
  await openMeasureDrill(context);
  const fingers = await playBeats(page, t('play'), beats, delayMs);
  await fingers.holdValves('0');
  await tap(t('stop'));
  await page.getByRole('button', { name: t('practice:playAgain') }).waitFor();
};

const startLearnMode = async context => {
  const { t, tap } = context;
  await openOptions(context);
  await tap(t('practice:learnMode'), 'switch');
  await tap(t('practice:options.hintModes.never'), 'radio');
  await tap(t('close'));
  await tap(t('play'));
};

const finishLearnMode = async context => {
  const { page, t, tap } = context;
  await openMeasureDrill(context);
  await tap(t('practice:loop'), 'switch');
  await tap(t('practice:options.title'));
  await tap(t('practice:learnMode'), 'switch');
  await tap(t('close'));
  await tap(t('play'));
  const fingers = await createFingers(page);
  for (const digits of TWO_MEASURE_BEATS) {
    await fingers.holdValves(digits);
    await page.waitForTimeout(LEARN_NOTE_MS);
  }
  await page.getByText(t('practice:learnDone.title')).waitFor();
  await fingers.holdValves('0');
};

const openUnreadableSong = async ({ page, t, tap }) => {
  const title = 'Long tones';
  await importFile(page, t('library:actions.import'), {
    title,
    concertKey: 10,
    tempoBpm: 80,
    timeSig: '4/4',
    measures: [{ notes: [{ midi: 58, startBeat: 0, durationBeats: 4 }] }],
  });
  await page.getByRole('button', { name: `${title}, ` }).waitFor();
  await page.evaluate(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('IndexedDB reads are disabled for this scene');
    };
  });
  await tap(`${title}, `);
  await page.getByText(t('practice:unavailable.errorTitle')).waitFor();
};

export const scenes = [
  { name: 'practice-ready', query: 'attemptCount=60', open: openDMajor },
  {
    name: 'practice-note',
    open: async context => {
      await openDMajor(context);
      await context.tap('F♯4');
    },
  },
  {
    name: 'practice-playing',
    open: async context => {
      const { page, t } = context;
      await openDMajor(context);
      // Play goes on while the scene is captured, until the page closes.
      playBeats(page, t('play'), D_MAJOR_BEATS.with(6, '2')).catch(() => null);
      const missedLabel = t('staff:mark.missed', {
        note: t('staff:note', { pitch: 'C♯5', valves: '12' }),
      });
      await page.getByLabel(missedLabel).waitFor();
      await page.waitForTimeout(STREAK_DELAY_MS);
    },
  },
  { name: 'practice-options', open: openOptions },
  { name: 'practice-learn', open: startLearnMode },
  { name: 'practice-learn-done', open: finishLearnMode },
  {
    name: 'practice-count-in-left-handed',
    query: 'tier=standard',
    open: async ({ page, t, tap }) => {
      await tap(t('catalog:libraries.etudes'));
      await scrollToRow(page, t('catalog:songs.tarantella'));
      await tap(t('catalog:songs.tarantella'));
      await tap(t('practice:options.title'));
      await tap(t('practice:options.leftHanded'), 'switch');
      await tap(t('practice:options.raiseTempo'), 'switch');
      await tap(t('close'));
      await tap(t('play'));
      await page.getByRole('timer').waitFor();
    },
  },
  {
    name: 'practice-read-error',
    query: 'tier=standard',
    open: openUnreadableSong,
  },
  { name: 'practice-drill', open: openMeasureDrill },
  {
    name: 'practice-result-misses',
    open: context => playToResult(context, FLAWED_BEATS),
  },
  {
    name: 'practice-result-clean',
    open: context => playToResult(context, D_MAJOR_BEATS),
  },
  {
    name: 'practice-result-loop',
    open: context =>
      playDrillLoop(context, [
        ...TWO_MEASURE_BEATS,
        ...TWO_MEASURE_BEATS.with(0, '1'),
        '13',
        '12',
      ]),
  },
  {
    name: 'practice-result-no-input',
    open: async context => {
      const { page, t, tap } = context;
      await openMeasureDrill(context);
      await tap(t('play'));
      await page.getByText(t('practice:result.noInput')).waitFor();
    },
  },
  {
    name: 'practice-result-late',
    open: context => playDrillLoop(context, [...TWO_MEASURE_BEATS, '13'], 370),
  },
];
