import { expect, test } from '@playwright/test';

import { LANGUAGES } from '@/types/settings';

import { findTextProblems } from './support/findTextProblems';
import { openScene, SCENES } from './support/scenes';

/** One scene for each screen. `npm run screenshots` checks the text of every scene. */
const SCREEN_SCENE_NAMES = [
  'library-history',
  'songs-history',
  'practice-ready',
  'practice-options',
  'practice-drill',
  'stats-full',
  'progress-days',
  'settings',
  'fingering-chart',
  'calibration-ready',
  'about',
  'licenses',
  'paywall',
  'legal-terms',
  'editor-song',
  'transcribe-setup',
];

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ viewport: { width: 360, height: 640 }, locale: language });

    for (const sceneName of SCREEN_SCENE_NAMES) {
      test(`${sceneName} shows whole, translated text and logs no error`, async ({
        page,
      }) => {
        const errors = [];
        page.on('pageerror', error => errors.push(error.message));
        page.on(
          'console',
          message => message.type() === 'error' && errors.push(message.text()),
        );

        await openScene(
          page,
          SCENES.find(scene => scene.name === sceneName),
          language,
        );

        expect([...errors, ...(await findTextProblems(page))]).toEqual([]);
      });
    }
  });
}
