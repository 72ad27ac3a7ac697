import { expect, test, type Page } from '@playwright/test';

import { openAirspaceSheet } from './support/airspaceHelpers';
import { moveMapTo } from './support/mapHelpers';
import { setConnection } from './support/setConnection';

const NEAR_NIEDERHORN = { lat: 46.7, lon: 7.8 };
const MAP_ZOOM = 11;

async function saveNiederhorn(page: Page): Promise<void> {
  await page.goto('/sites/niederhorn');
  await page.getByRole('button', { name: 'Save for offline' }).click();
  await page.getByRole('button', { name: 'Save again' }).waitFor();
}

/** The preview has no offline packs, and the sample map is slow to render. Screen tests cover the packs. */
async function stubMapTiles(page: Page): Promise<void> {
  await page.route('**/tiles/**', (route) => route.fulfill({ status: 204 }));
}

/** Leaves the briefing as the only source of weather. In the preview, AsyncStorage is localStorage. */
async function evictWeatherEntries(page: Page): Promise<void> {
  await page.evaluate(() => {
    const weatherKeys = Object.keys(localStorage).filter((key) => localStorage[key].includes('"retention":"weather"'));
    weatherKeys.forEach((key) => localStorage.removeItem(key));
  });
}

for (const connection of ['offline', 'hanging'] as const) {
  test(`a saved briefing opens after a restart when the connection is ${connection}`, async ({ page }) => {
    test.slow();
    await stubMapTiles(page);
    await saveNiederhorn(page);
    await setConnection(page, connection);
    // Overrides the route of setConnection, under which the map would wait for its tiles forever.
    await stubMapTiles(page);
    await evictWeatherEntries(page);

    await test.step('site and windgram', async () => {
      await page.reload();
      await expect(page.getByRole('button', { name: /^Sat 17:00 · does not suit/ })).toBeVisible();
      await expect(page.getByLabel(/^Wind by altitude/)).toBeVisible();
      await expect(page.getByText(/^Offline – last updated at/).last()).toBeVisible();
    });

    await test.step('ranking', async () => {
      await page.getByRole('button', { name: /^Friday 16 April: / }).click();
      await expect(page.getByText(/^Wind suits \d\d–\d\d$/).first()).toBeVisible();
    });

    await test.step('long press', async () => {
      await page.getByRole('tab', { name: 'Map' }).click();
      await moveMapTo(page, NEAR_NIEDERHORN, MAP_ZOOM);
      const sheet = await openAirspaceSheet(page, NEAR_NIEDERHORN);
      await expect(sheet).toContainText(/The lowest floor is .* above the ground/);
      await expect(sheet).toContainText('Low cables can be missing from the register.');
      await expect(sheet).not.toContainText('Obstacles were not checked');
      await sheet.getByRole('button', { name: 'Close' }).click();
    });

    await test.step('Föhn', async () => {
      await page.getByRole('button', { name: /South Föhn.*Likely/ }).click();
      await expect(page.getByRole('heading', { name: 'South Föhn likely' })).toBeVisible();
    });
  });
}
