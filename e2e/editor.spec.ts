import { expect, test } from '@playwright/test';

import { SCENES, openScene } from './support/scenes';

const MIN_TOUCH_TARGET_DP = 48;
/** Percentage widths round to fractions of a pixel. */
const ROUNDING_TOLERANCE_DP = 0.1;

const openEditorScene = (page, name) =>
  openScene(
    page,
    SCENES.find(scene => scene.name === `editor-${name}`),
    'en',
  );

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

test('a touch on the empty staff appends a note', async ({ page }) => {
  await openEditorScene(page, 'empty');
  const line = page.getByTestId('staff-line').first();
  const { width, height } = await line.boundingBox();
  const position = { x: width - 20, y: height * 0.4 };

  await line.tap({ position });

  await expect(page.getByRole('button', { name: /, valves / })).toHaveCount(1);
});

test('a touch on the selected note moves it to the touched line', async ({
  page,
}) => {
  await openEditorScene(page, 'empty');
  await getButton(page, 'C').tap();
  const note = page.getByRole('button', { name: /, valves / });
  await note.tap();
  const { width, height } = await note.boundingBox();

  await note.tap({ position: { x: width / 2, y: height * 0.3 } });

  await expect(note).toHaveAccessibleName(/^[A-G]5, valves/);
});

test('a draft survives a restart', async ({ page }) => {
  await openEditorScene(page, 'draft');

  await getButton(page, 'Continue editing').tap();

  await expect(page.getByRole('img', { name: 'Selected rest' })).toBeVisible();
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 640, height: 360 },
]) {
  test(`the corner keys are full touch targets in view at ${viewport.width}x${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);

    await openEditorScene(page, 'empty');

    for (const name of ['Whole note', 'Delete note']) {
      const { width, height } = await getButton(page, name).boundingBox();
      await expect(getButton(page, name)).toBeInViewport({ ratio: 0.99 });
      expect(Math.min(width, height)).toBeGreaterThan(
        MIN_TOUCH_TARGET_DP - ROUNDING_TOLERANCE_DP,
      );
    }
  });
}
