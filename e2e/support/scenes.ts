import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createI18n } from '@/i18n/createI18n';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');

/**
 * A scene is one state of one screen: `{ name, query, open }`. `query` holds the
 * preview's URL parameters, and `open({ page, t, tap })` reaches the state from
 * a fresh launch in any language. Each file in `scenes/` exports `scenes`.
 */
export const SCENES = readdirSync(SCENE_DIRECTORY).flatMap(
  fileName => require(path.join(SCENE_DIRECTORY, fileName)).scenes,
);

/** The browser context's locale must be `language`. */
export const openScene = async (page, scene, language) => {
  const { t } = createI18n(language);
  /** Taps the first element whose accessible name contains `name`. */
  const tap = (name, role = 'button') =>
    page.getByRole(role, { name }).first().tap();

  await page.goto(`/?${scene.query ?? ''}`);
  await page.getByRole('tablist').waitFor();
  await scene.open({ page, t, tap });
  await page.evaluate(() => document.fonts.ready);
};
