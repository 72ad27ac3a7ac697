import { expect, test, type Page } from '@playwright/test';
import type { ImageSource } from 'maplibre-gl';

import type { PreviewMapElement } from '@dev/preview/map/createPreviewMap';

import { pressMap, queryRenderedFeatures, waitForMapIdle } from './support/mapHelpers';
import { setConnection } from './support/setConnection';

const ZURICH = { lat: 47.37, lon: 8.54 };

async function waitForLayers(page: Page, layerNames: string): Promise<void> {
  await expect(page.getByTestId('forecast-map')).toHaveAccessibleName(new RegExp(layerNames));
  await waitForMapIdle(page);
}

/** A digest of the image that the map draws as its lowest field. */
function getFieldImageDigest(page: Page): Promise<string> {
  return page.getByTestId('forecast-map').evaluate(async ({ map }: PreviewMapElement) => {
    const response = await fetch(map.getSource<ImageSource>('lowerField')?.url ?? '');
    return new Uint8Array(await crypto.subtle.digest('SHA-1', await response.arrayBuffer())).join();
  });
}

test('Acceptance check 12: selecting 3000 m changes the wind legend and the map image', async ({ page }) => {
  // Saves the backend from rendering the Europe and radar frames on the way to the wind map.
  await page.route(/\/forecast-maps\/(europe|radar)/, (route) => route.abort());
  await page.goto('/forecasts');
  await page.getByRole('tab', { name: 'Regional' }).click();
  await page.getByRole('radio', { name: 'Wind' }).click();
  await waitForLayers(page, 'Wind at 2000 m');
  const previousDigest = await getFieldImageDigest(page);

  await page.getByRole('radio', { name: '3000 m' }).click();

  await expect(page.getByRole('group', { name: 'Legend' })).toContainText('Wind at 3000 m');
  await expect.poll(() => getFieldImageDigest(page)).not.toBe(previousDigest);
  await expect.poll(async () => (await queryRenderedFeatures(page, 'windArrows')).length).toBeGreaterThan(50);
});

test('a viewed Europe frame opens offline after a restart, with its values', async ({ page }) => {
  await page.goto('/forecasts');
  await waitForLayers(page, 'Clouds, Precipitation, Pressure');

  await setConnection(page, 'offline');
  await page.reload();
  await waitForLayers(page, 'Clouds, Precipitation, Pressure');
  await pressMap(page, ZURICH);

  await expect(page.getByText(/^Offline – last updated at/)).toBeVisible();
  await expect(page.getByTestId('forecast-map')).toHaveAccessibleName(/Precipitation \d+\.\d mm\/h/);
});
