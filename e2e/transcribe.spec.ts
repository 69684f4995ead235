import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { WaveFile } from 'wavefile';

import { MICROPHONE_SAMPLE_RATE_HZ } from '@/types/microphone';

import { LAUNCH_OPTIONS } from './support/launchOptions';
import { openScene } from './support/scenes';
import { openTranscribe, synthesizeMelody } from './support/transcribe';

/** The file plays from the moment the microphone opens, and must outlast the count-in. */
const MELODY_DELAY_MS = 7000;
const wavPath = path.join(tmpdir(), `trivalve-melody-${process.pid}.wav`);

test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [
      ...LAUNCH_OPTIONS.args,
      `--use-file-for-fake-audio-capture=${wavPath}%noloop`,
    ],
  },
});

test.beforeAll(() => {
  const wav = new WaveFile();
  wav.fromScratch(
    1,
    MICROPHONE_SAMPLE_RATE_HZ,
    '16',
    synthesizeMelody({ delayMs: MELODY_DELAY_MS, lastNoteMs: 2000 }),
  );
  writeFileSync(wavPath, wav.toBuffer());
});

test.afterAll(() => rmSync(wavPath));

test('audio input becomes a saved song that plays', async ({ page }) => {
  const getButton = name => page.getByRole('button', { name }).last();
  await openScene(page, { query: 'tier=pro', open: openTranscribe }, 'en');

  await getButton('Start recording').tap();
  await page.getByLabel('Current note B4').first().waitFor({ timeout: 30_000 });
  await getButton('Stop and review').tap();
  await getButton('Sounds like D major').tap();

  const noteLabels = await page
    .getByTestId('staff')
    .getByRole('button', { name: /^[A-G]♯?\d/ })
    .evaluateAll(notes => notes.map(note => note.ariaLabel));
  expect(noteLabels.map(label => label.split(',')[0]).join(' ')).toBe(
    'D4 E4 F♯4 G4 A4 A4 F♯4 D5 C♯5 B4',
  );

  await getButton('Save song').tap();
  await page.getByLabel('Title').fill('Morning call');
  await page.getByRole('switch', { name: 'Open as written' }).tap();
  await getButton(/^Save$/).tap();
  await getButton(/^Morning call,/).tap();
  await getButton(/^Play$/).tap();

  // Only a pass that plays to its end is scored.
  await expect(page.getByText('No valves were pressed')).toBeVisible();
  await expect(page.getByLabel('B4, valves 2, missed').first()).toBeAttached();
});
