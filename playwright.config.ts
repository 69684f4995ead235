import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './e2e/support/launchOptions';

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const viteOptions = '--config dev/vite.config.mts --logLevel warn';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // A stalled shared runner can interrupt real-time audio. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    // Some of these tests play in real time, so they run alone.
    { name: 'e2e', testMatch: '*.spec.ts', workers: 1 },
    {
      name: 'languages',
      testMatch: 'e2e/languages.ts',
      fullyParallel: true,
      dependencies: ['e2e'],
    },
    { name: 'timing', testMatch: 'timeActions.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', fullyParallel: true },
  ],
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --host 127.0.0.1 --port ${port} --strictPort`,
    port,
    timeout: 300_000,
  },
});
