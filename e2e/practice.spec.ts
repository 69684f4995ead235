import { expect, test } from '@playwright/test';

import {
  createFingers,
  D_MAJOR_BEATS,
  openDMajor,
  playBeats,
} from './support/practice';
import { openScene } from './support/scenes';

const openSong = page => openScene(page, { open: openDMajor }, 'en');

const expectPressedValves = (page, labels) =>
  expect
    .poll(() =>
      page
        .locator('[aria-selected="true"][data-testid^="valve-"]')
        .evaluateAll(valves => valves.map(valve => valve.ariaLabel)),
    )
    .toEqual(labels);

const dragFinger = async (fingers, id, from, distanceX) => {
  for (let step = 0; step <= 6; step++) {
    await fingers.putDown(id, { ...from, x: from.x + (distanceX * step) / 6 });
  }
};

test('D major played with real fingers scores 100%', async ({ page }) => {
  await openSong(page);

  await playBeats(page, 'Play', D_MAJOR_BEATS);

  await expect(page.getByText('27 of 27 notes')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 100%' })).toBeVisible();
});

test('one wrong note marks exactly that note', async ({ page }) => {
  await openSong(page);

  const fingers = await playBeats(page, 'Play', D_MAJOR_BEATS.with(2, '1'));
  await expect(page.getByText('26 of 27 notes')).toBeVisible();
  await fingers.holdValves('0');
  await page.keyboard.press('Escape');

  const notes = page.getByRole('button', { name: /, (correct|missed)$/ });
  await expect(notes.nth(2)).toHaveAccessibleName('F♯4, valves 2, missed');
  await expect(page.getByRole('button', { name: /, missed$/ })).toHaveCount(1);
});

test('Stop works while valves are held', async ({ page }) => {
  await openSong(page);
  const fingers = await playBeats(page, 'Play', ['13']);
  const stop = await page.getByRole('button', { name: 'Stop' }).boundingBox();

  await fingers.putDown(4, { x: stop.x + 24, y: stop.y + 24 });
  await fingers.lift(4);

  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
});

test('a tap on Stop does not reach the control that replaces it', async ({
  page,
}) => {
  await openSong(page);
  await page.getByRole('button', { name: 'Play' }).tap();

  await page.getByRole('button', { name: 'Stop' }).tap();

  await page.getByRole('button', { name: 'Increase Tempo' }).tap();
  await expect(page.getByRole('alert')).toHaveText('95 BPM');
});

for (const { viewport, navigationBarHeight, lineCount } of [
  {
    viewport: { width: 360, height: 640 },
    navigationBarHeight: 48,
    lineCount: 4,
  },
  {
    viewport: { width: 640, height: 360 },
    navigationBarHeight: 24,
    lineCount: 2,
  },
]) {
  test(`the tallest exercise keeps ${lineCount} lines above a navigation bar`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    const client = await page.context().newCDPSession(page);
    await client.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { bottom: navigationBarHeight },
    });
    const open = async ({ tap }) => {
      await tap('Chromatics');
      await page
        .getByRole('button', { name: 'Chromatic fifth' })
        .first()
        .hover();
      await page.mouse.wheel(0, 2000);
      await tap('Full chromatic range, triplets');
    };

    await openScene(page, { query: 'tier=standard', open }, 'en');

    const play = await page.getByRole('button', { name: 'Play' }).boundingBox();
    expect(play.y + play.height).toBeLessThan(
      viewport.height - navigationBarHeight,
    );
    await expect(page.getByTestId('staff-row')).toHaveCount(lineCount);
  });
}

test.describe('in landscape', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('a swipe on the staff releases no valve', async ({ page }) => {
    await openSong(page);
    const fingers = await createFingers(page);
    await fingers.holdValves('13');

    await dragFinger(fingers, 4, { x: 200, y: 120 }, 150);
    await fingers.lift(4);

    await expect(page.getByRole('alert')).toHaveText('95 BPM');
    await expectPressedValves(page, ['Valve 1', 'Valve 3']);
  });

  test('a slide across the valves is not a swipe', async ({ page }) => {
    await openSong(page);
    const fingers = await createFingers(page);
    const first = await fingers.getValveCenter(1);
    const third = await fingers.getValveCenter(3);

    await dragFinger(fingers, 1, first, third.x - first.x);
    await expectPressedValves(page, ['Valve 3']);
    await fingers.lift(1);

    await expectPressedValves(page, []);
    await expect(page.getByText('90 BPM')).toBeVisible();
  });

  test('the keys and the mouse hold valves in the preview', async ({
    page,
  }) => {
    await openSong(page);
    const { x, y } = await (await createFingers(page)).getValveCenter(2);

    await page.keyboard.down('j');
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.keyboard.down('l');
    await page.keyboard.up('j');

    await expectPressedValves(page, ['Valve 2', 'Valve 3']);
  });
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

  test('the keys hold valves after a click on Play', async ({ page }) => {
    await page.goto('/');
    const app = page.frameLocator('iframe');
    for (const name of ['Major scales', 'D major', 'Play']) {
      await app.getByRole('button', { name }).first().click();
    }
    await app.getByRole('timer').waitFor();

    await page.keyboard.down('j');
    await page.keyboard.down('l');

    await expectPressedValves(app, ['Valve 1', 'Valve 3']);
  });
});
