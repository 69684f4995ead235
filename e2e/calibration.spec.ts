import { expect, test } from '@playwright/test';

import { startAudio } from './support/audio';
import { STEADY_OFFSETS_MS, tapClicks } from './support/calibration';

test('measures touches that follow the playing audio by 180 ms', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Timing calibration' }).tap();

  const audio = await startAudio(
    page,
    page.getByRole('button', { name: 'Start' }),
  );
  await tapClicks(page, audio, page.getByLabel('Tap pad'), STEADY_OFFSETS_MS);

  await expect(
    page.getByRole('heading', { name: /^1[789]0 ms$/ }),
  ).toBeVisible();
});
