import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { createLibrary, importFile, scrollToRow } from './support/library';
import { createFingers, D_MAJOR_BEATS, playBeats } from './support/practice';
import {
  buildFileLibrary,
  buildFileSong,
} from '../__tests__/support/songFiles';
import { createI18n } from '../src/i18n/createI18n';

const { t } = createI18n('en');

const launchApp = async (page, tier) => {
  await page.goto(`/?tier=${tier}`);
  const tap = name => page.getByRole('button', { name }).first().tap();
  return { page, t, tap };
};

const exportWarmups = async page => {
  const context = await launchApp(page, 'pro');
  const { tap } = context;
  await createLibrary(context, 'Warmups');
  await tap('Back');
  await tap('Major scales');
  await tap('Actions for D major');
  await tap('Copy to my library');
  await tap('Warmups');
  await page.getByText('Copied to “Warmups”').waitFor();
  await tap('Back');
  await tap('Actions for Warmups');
  const download = page.waitForEvent('download');
  await tap('Export');
  return download;
};

test('acceptance check 8: a student imports and plays an exported library', async ({
  page,
  browser,
}) => {
  const download = await exportWarmups(page);
  const text = readFileSync(await download.path(), 'utf8');
  await page.close();

  const studentPage = await (await browser.newContext()).newPage();
  const { tap } = await launchApp(studentPage, 'standard');
  await importFile(studentPage, 'Import', text);
  await tap(/^D major,/);
  await playBeats(studentPage, 'Play', D_MAJOR_BEATS);

  expect(download.suggestedFilename()).toBe('Warmups.json');
  await expect(
    studentPage.getByRole('dialog').getByText('100%').first(),
  ).toBeVisible();
});

test("a library's menu stays open when the finger of a long press lifts", async ({
  page,
}) => {
  const context = await launchApp(page, 'pro');
  await createLibrary(context, 'Warmups');
  await context.tap('Back');
  const row = page.getByRole('button', { name: /^Warmups,/ });
  await row.scrollIntoViewIfNeeded();
  const { x, y } = await row.boundingBox();
  const fingers = await createFingers(page);

  await fingers.putDown(1, { x: x + 24, y: y + 24 });
  await page.getByRole('button', { name: 'Rename' }).waitFor();
  await fingers.lift(1);

  await context.tap('Rename');
  await expect(page.getByLabel('Library name')).toHaveValue('Warmups');
});

test("a long press opens a library's menu", async ({ page }) => {
  const context = await launchApp(page, 'pro');
  await createLibrary(context, 'Warmups');
  await context.tap('Back');
  const row = page.getByRole('button', { name: /^Warmups,/ });

  await row.hover();
  await page.mouse.down();
  await page.getByRole('button', { name: 'Rename' }).waitFor();
  await page.mouse.up();

  await context.tap('Rename');
  await expect(page.getByLabel('Library name')).toHaveValue('Warmups');
  await expect(page.getByRole('heading', { name: 'Warmups' })).toHaveCount(0);
});

test('a long Song list unmounts distant rows as it scrolls to its last song', async ({
  page,
}) => {
  const titles = Array.from({ length: 80 }, (_, index) => `Study ${index + 1}`);
  await launchApp(page, 'standard');
  await importFile(page, 'Import', buildFileLibrary('Studies', titles));
  await page.getByRole('heading', { name: 'Studies' }).waitFor();

  await scrollToRow(page, /^Study 80,/);

  await expect(page.getByRole('button', { name: /^Study 20,/ })).toHaveCount(0);
});

test('a long Song list scrolls to an added song', async ({ page }) => {
  const titles = Array.from({ length: 80 }, (_, index) => `Study ${index + 1}`);
  await launchApp(page, 'standard');
  await importFile(page, 'Import', buildFileLibrary('Studies', titles));
  await page.getByRole('heading', { name: 'Studies' }).waitFor();

  await importFile(page, 'Import', buildFileSong({ title: 'Encore' }));

  await expect(page.getByRole('button', { name: /^Encore,/ })).toBeInViewport();
});

test('a long Song list scrolls to a song saved in the editor', async ({
  page,
}) => {
  const titles = Array.from({ length: 80 }, (_, index) => `Study ${index + 1}`);
  const { tap } = await launchApp(page, 'pro');
  await importFile(page, 'Import', buildFileLibrary('Studies', titles));
  await tap('New song');
  await tap(/^C$/);
  await tap(/^Save$/);
  await page.getByLabel('Title', { exact: true }).fill('Encore');

  await tap('Save song');

  await expect(page.getByRole('button', { name: /^Encore,/ })).toBeInViewport();
});
