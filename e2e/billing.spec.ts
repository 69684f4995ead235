import { expect, test } from '@playwright/test';

const buyPro = async page => {
  await page.getByRole('button', { name: /^New library/ }).tap();
  await page.getByRole('button', { name: 'Buy Pro' }).tap();
  await expect(page.getByText('Pro unlocked')).toBeVisible();
};

const openPlanRow = async page => {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  return page.getByRole('button', { name: /^Plan/ });
};

test('a purchase survives a reload', async ({ page }) => {
  await page.goto('/');
  await buyPro(page);

  await page.reload();

  await expect(await openPlanRow(page)).toContainText('Pro');
});

test('the tier parameter replaces earlier purchases', async ({ page }) => {
  await page.goto('/');
  await buyPro(page);

  await page.goto('/?tier=free');

  await expect(await openPlanRow(page)).toContainText('Free');
});

test('launching and buying request nothing from another origin', async ({
  page,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  page.on('request', request =>
    requestedOrigins.add(new URL(request.url()).origin),
  );

  await page.goto('/');
  await buyPro(page);

  expect([...requestedOrigins]).toEqual([baseURL]);
});
