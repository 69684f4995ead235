import { expect } from '@playwright/test';

/** `content` is text, or an object to be written as JSON. */
export const importFile = async (page, importLabel, content) => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: importLabel }).last().tap();
  await (
    await chooser
  ).setFiles({
    name: 'import.json',
    mimeType: 'application/json',
    buffer: Buffer.from(
      typeof content === 'string' ? content : JSON.stringify(content),
    ),
  });
};

/** Starts on the Library list, on Pro, and ends on the new library's Song list. */
export const createLibrary = async ({ page, t, tap }, name) => {
  await tap(t('library:actions.newLibrary'));
  await page.getByLabel(t('library:nameForm.label')).fill(name);
  await tap(t('library:nameForm.create'));
  await page.getByRole('heading', { name }).waitFor();
};

/** The Song list mounts only the rows near the screen, so a later row needs scrolling. */
export const scrollToRow = async (page, name) => {
  const row = page.getByRole('button', { name }).first();
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, height);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 30_000 });
};
