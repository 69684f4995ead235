import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { openScene, SCENES } from './support/scenes';

const openNamedScene = (page, name) =>
  openScene(
    page,
    SCENES.find(scene => scene.name === name),
    'en',
  );

test('touching a chart point shows its attempt', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-13T12:00:00');
  await openNamedScene(page, 'stats-full');
  const chart = page.getByRole('slider');

  await chart.tap({ position: { x: 6, y: 60 } });

  await expect(chart).toHaveAttribute(
    'aria-valuetext',
    /Dec 31, .*\s75 BPM · C major/,
  );
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  for (const [transition, time] of [
    ['start', '2027-03-15T00:30:00-04:00'],
    ['end', '2027-11-08T23:30:00-05:00'],
  ]) {
    test(`a streak crosses the ${transition} of daylight saving`, async ({
      page,
    }) => {
      await page.clock.setFixedTime(time);

      await openNamedScene(page, 'progress-days');

      await expect(page.getByLabel('Current streak: 5 days')).toBeVisible();
    });
  }
});

test('attempts keep their days when restored in another time zone', async ({
  browser,
  baseURL,
}) => {
  const openPage = async timezoneId => {
    const page = await browser.newPage({ baseURL, timezoneId });
    await page.clock.setFixedTime('2027-01-14T08:00:00+09:00');
    return page;
  };
  const tokyoPage = await openPage('Asia/Tokyo');
  await tokyoPage.goto('/?attemptCount=60');
  await tokyoPage.getByRole('tab', { name: 'Settings' }).tap();
  const download = tokyoPage.waitForEvent('download');
  await tokyoPage.getByRole('button', { name: /^Back up/ }).tap();
  const buffer = await readFile(await (await download).path());

  const honoluluPage = await openPage('Pacific/Honolulu');
  await honoluluPage.goto('/');
  await honoluluPage.getByRole('tab', { name: 'Settings' }).tap();
  const fileChooser = honoluluPage.waitForEvent('filechooser');
  await honoluluPage.getByRole('button', { name: /^Restore a backup/ }).tap();
  await (
    await fileChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
  await honoluluPage
    .getByRole('button', { name: 'Restore', exact: true })
    .tap();
  await honoluluPage.getByText('Backup restored').waitFor();
  await honoluluPage.getByRole('tab', { name: 'Progress' }).tap();

  await expect(honoluluPage.getByLabel('Current streak: 5 days')).toBeVisible();
  await Promise.all([tokyoPage.close(), honoluluPage.close()]);
});
