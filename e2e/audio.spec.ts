import { expect, test } from '@playwright/test';

import { startAudio } from './support/audio';

const LEAD_SILENCE_MS = 200;
const PRELOAD_WAIT_MS = 2000;

test('Chromium decodes and plays the rendered scale', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Major scales/ }).tap();
  await page.getByRole('button', { name: /^D major/ }).tap();
  await page.waitForTimeout(PRELOAD_WAIT_MS);
  await page.evaluate(() =>
    window.addEventListener(
      'pointerup',
      event => (window.tapMs = event.timeStamp),
      { capture: true },
    ),
  );

  const audio = await startAudio(
    page,
    page.getByRole('button', { name: 'Play', exact: true }),
  );

  const { durationSec, startLatencyMs } = await audio.evaluate(element => ({
    durationSec: element.duration,
    startLatencyMs:
      performance.now() - element.currentTime * 1000 - window.tapMs,
  }));
  // Printed, not asserted: it depends on the machine's load.
  console.log({
    playToFirstSoundMs: Math.round(startLatencyMs + LEAD_SILENCE_MS),
  });
  // Silence, then nine measures at 90 BPM including the count-in, then silence.
  expect(durationSec).toBeCloseTo(0.2 + 24 + 1.15, 2);
});
