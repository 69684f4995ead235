/**
 * Times user actions in the preview's production build with the CPU throttled
 * 4 times. An action lasts from its input event to the frame after the last
 * change of elements or text that it causes.
 */
import { test } from '@playwright/test';

import { importFile } from './support/library';
import { buildFileNote, buildFileSong } from '../__tests__/support/songFiles';

const CPU_THROTTLING_RATE = 4;
const ATTEMPT_COUNT = 5000;
/** An action is complete when nothing has changed for this long. */
const IDLE_MS = 1200;

const buildEighthNoteSong = (title, measureCount) =>
  buildFileSong({
    title,
    timeSig: '4/4',
    measures: Array.from({ length: measureCount }, (_, measureIndex) => ({
      chord: 'Bb',
      notes: Array.from({ length: 8 }, (_, noteIndex) =>
        buildFileNote(
          58 + ((measureIndex + noteIndex * 5) % 17),
          noteIndex / 2,
          0.5,
        ),
      ),
    })),
  });

const LIBRARY = {
  name: 'Studies',
  songs: [
    buildEighthNoteSong('Long study', 500),
    ...Array.from({ length: 80 }, (_, index) =>
      buildEighthNoteSong(`Study ${index + 1}`, 32),
    ),
  ],
};

const observeActivity = () => {
  window.activity = { inputMs: 0, changeMs: 0 };
  for (const type of ['pointerup', 'change']) {
    window.addEventListener(
      type,
      event => (window.activity.inputMs = event.timeStamp),
      true,
    );
  }
  new MutationObserver(() => {
    window.activity.changeMs = performance.now();
    requestAnimationFrame(() =>
      setTimeout(() => (window.activity.changeMs = performance.now())),
    );
  }).observe(document, { childList: true, characterData: true, subtree: true });
};

test('time user actions', async ({ page }) => {
  test.setTimeout(600_000);
  const timeAction = async (name, performAction) => {
    await performAction();
    await page.waitForFunction(
      idleMs =>
        performance.now() -
          Math.max(window.activity.inputMs, window.activity.changeMs) >
        idleMs,
      IDLE_MS,
      { polling: 200 },
    );
    const { inputMs, changeMs } = await page.evaluate(() => window.activity);
    console.log(`${name}: ${Math.round(changeMs - inputMs)} ms`);
  };
  const tap = (name, role = 'button') =>
    page.getByRole(role, { name }).first().tap();
  const timeTap = (actionName, name, role) =>
    timeAction(actionName, () => tap(name, role));
  const launchApp = async () => {
    await page.goto(`/?tier=pro&attemptCount=${ATTEMPT_COUNT}`);
    await page.getByRole('tablist').waitFor();
  };

  await page.addInitScript(observeActivity);
  await launchApp();
  const client = await page.context().newCDPSession(page);
  await client.send('Emulation.setCPUThrottlingRate', {
    rate: CPU_THROTTLING_RATE,
  });

  await timeAction('launch', launchApp);
  await timeTap('open the Major scales list', /^Major scales/);
  await timeTap('open a scale', /^C major/);
  await timeTap('transpose a scale', 'Increase Key');
  await timeTap('change the tempo', 'Increase Tempo');
  await timeTap('open the practice options', 'Practice options');
  await tap('Close');
  await timeTap('open Song stats', 'Stats');

  await launchApp();
  await timeTap('open the Arpeggios list', /^Arpeggios/);
  await timeTap('open Progress', 'Progress', 'tab');
  await timeTap('chart 12 months', 'Month', 'radio');
  await timeTap('open Settings', 'Settings', 'tab');
  await timeTap('change the note names', 'German', 'radio');
  await tap('Letters', 'radio');
  await timeAction('back up', () =>
    Promise.all([page.waitForEvent('download'), tap(/^Back up/)]),
  );
  await timeTap('open the fingering chart', /^Fingering chart/);

  await launchApp();
  await timeAction('import 81 songs', async () => {
    await importFile(page, 'Import', LIBRARY);
    await page.getByText('81 songs added').waitFor({ timeout: 60_000 });
  });

  await launchApp();
  await timeTap('open a list of 81 songs', /^Studies/);
  await timeTap('open a 500-measure song', /^Long study/);
  await timeTap('transpose a 500-measure song', 'Increase Key');
  await tap('Back');
  await tap('Actions for Long study');
  await timeTap('edit a 500-measure song', /^Edit/);
  await timeTap('change a note of a 500-measure song', /^D$/);
  await timeTap('save a 500-measure song', /^Save$/);
});
