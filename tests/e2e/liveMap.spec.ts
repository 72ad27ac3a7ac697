import { expect, test, type Page } from '@playwright/test';

import { getMapCamera, pressMap, queryRenderedFeatures } from './support/mapHelpers';
import { setConnection } from './support/setConnection';

const SCHYNIGE_PLATTE = { lat: 46.6612, lon: 7.8935 };
const SCHYNIGE_PLATTE_CAMERA = { lat: expect.closeTo(46.6612, 4), lon: expect.closeTo(7.8935, 4), zoom: 11.5 };

async function waitForSchynigePlattePin(page: Page): Promise<void> {
  await page.getByTestId('live-map').locator('canvas').waitFor();
  await expect
    .poll(() => queryRenderedFeatures(page, 'sites'))
    .toContainEqual(expect.objectContaining({ id: 'schynige-platte' }));
}

/** Does not wait for the tiles. */
async function openSchynigePlatteLink(page: Page): Promise<void> {
  await page.goto(`/?lat=${SCHYNIGE_PLATTE.lat}&lon=${SCHYNIGE_PLATTE.lon}`);
  await waitForSchynigePlattePin(page);
  await expect.poll(() => getMapCamera(page)).toEqual(SCHYNIGE_PLATTE_CAMERA);
}

test('Acceptance check 1: a guest sees topographic tiles with site pins, and Profile offers sign-in', async ({
  page,
}) => {
  const tileResponse = page.waitForResponse((response) => response.url().includes('/nationalMap/') && response.ok());

  await page.goto('/');

  expect((await tileResponse).headers()['content-type']).toMatch(/^image\//);
  await expect.poll(() => queryRenderedFeatures(page, 'sites')).not.toHaveLength(0);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('layers and camera survive a restart without a connection', async ({ page }) => {
  await openSchynigePlatteLink(page);
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('switch', { name: 'Stations' }).click();

  await setConnection(page, 'offline');
  await page.reload();

  await waitForSchynigePlattePin(page);
  expect(await getMapCamera(page)).toEqual(SCHYNIGE_PLATTE_CAMERA);
  await page.getByRole('button', { name: 'Map layers' }).click();
  await expect(page.getByRole('switch', { name: 'Stations' })).not.toBeChecked();
});

test('a pilot finds a site, taps its pin and opens its club', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('searchbox').fill('SCHYN');
  await page.getByRole('button', { name: 'Show Schynige Platte on the map' }).click();
  await waitForSchynigePlattePin(page);
  await pressMap(page, SCHYNIGE_PLATTE);
  await page.getByRole('button', { name: 'Gleitschirmclub Wolkenleiter' }).click();

  await expect(page.getByRole('heading', { name: 'Gleitschirmclub Wolkenleiter' })).toBeVisible();
});

test('"Show on map" leads from a search result back to the map at that site', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('searchbox').fill('schynige');
  await page.getByRole('button', { name: /^Schynige Platte Take-off/ }).click();

  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(page.getByRole('button', { name: 'Map layers' })).toBeVisible();
  await expect.poll(() => getMapCamera(page)).toEqual(SCHYNIGE_PLATTE_CAMERA);
});

test('holding the pointer on the map opens the airspace sheet', async ({ page }) => {
  await openSchynigePlatteLink(page);

  await page.getByTestId('live-map').hover();
  await page.mouse.down();

  await expect(page.getByRole('dialog', { name: 'Airspace here' })).toBeVisible();
});
