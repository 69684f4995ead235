import { expect, test } from '@playwright/test';

import { findTextProblems } from './support/findTextProblems';
import { openScene, SCENES } from './support/scenes';

const ANIMATION_SETTLE_MS = 350;

const language = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const sizes = (
  process.env.SCREENSHOT_SIZES ?? '390x844,360x640,844x390,640x360'
).split(',');

for (const size of sizes) {
  const [width, height] = size.split('x').map(Number);

  test.describe(size, () => {
    test.use({
      viewport: { width, height },
      locale: language,
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const scene of SCENES) {
      test(scene.name, async ({ page }) => {
        await openScene(page, scene, language);

        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(ANIMATION_SETTLE_MS);
          await page.screenshot({
            path: `screenshots/${language}/${scene.name}_${size}_${colorScheme}.png`,
          });
        }
        expect(await findTextProblems(page)).toEqual([]);
      });
    }
  });
}
