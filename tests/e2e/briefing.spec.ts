import { expect, test, type Page } from '@playwright/test';

import { openAirspaceSheet } from './support/airspaceHelpers';
import { openMapAt } from './support/mapHelpers';
import { setConnection } from './support/setConnection';

const NEAR_NIEDERHORN = { lat: 46.7, lon: 7.8 };
const DOWNLOAD_TIMEOUT_MS = 150_000;

async function saveNiederhorn(page: Page): Promise<void> {
  await page.goto('/sites/niederhorn');
  await page.getByRole('button', { name: 'Save for offline' }).click();
  await expect(page.getByRole('button', { name: 'Save again' })).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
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
    await saveNiederhorn(page);
    await setConnection(page, connection);
    await evictWeatherEntries(page);

    await test.step('site and windgram', async () => {
      await page.reload();
      await expect(page.getByRole('button', { name: /^Sat 17:00 · does not suit/ })).toBeVisible();
      await expect(page.getByLabel(/^Wind by altitude/)).toBeVisible();
      await expect(page.getByText(/^Offline – last updated at/).last()).toBeVisible();
    });

    await test.step('Föhn', async () => {
      await page.goto('/foehn');
      await expect(page.getByRole('heading', { name: 'South Föhn likely' })).toBeVisible();
    });

    await test.step('ranking', async () => {
      await page.goto('/outlook?siteId=niederhorn');
      await expect(page.getByText(/^Wind suits \d\d–\d\d$/).first()).toBeVisible();
    });

    await test.step('long press', async () => {
      // A phone reads tiles from its offline pack. The preview has none, and would wait for them forever.
      await page.route('**/tiles/**', (route) => route.abort());
      await openMapAt(page, NEAR_NIEDERHORN);
      const sheet = await openAirspaceSheet(page, NEAR_NIEDERHORN);
      await expect(sheet).toContainText(/The lowest floor is .* above the ground/);
      await expect(sheet).toContainText('Low cables can be missing from the register.');
      await expect(sheet).not.toContainText('Obstacles were not checked');
    });
  });
}
