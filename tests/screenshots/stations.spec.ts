import type { Page } from '@playwright/test';

import { setConnection } from '../e2e/support/setConnection';
import { defineScreenshot } from './defineScreenshot';

const STATION_API_PATTERN = '**/api/stations**';

const SCREENS = [
  { name: 'station-detail', path: '/stations/meteoswiss-BRZ', chartTestId: 'station-history', height: 960 },
  { name: 'pressure-differences', path: '/pressure-differences', chartTestId: 'pair-trend', height: 1560 },
];

async function openChart(page: Page, path: string, chartTestId = 'station-history'): Promise<void> {
  await page.goto(path);
  await page.getByTestId(chartTestId).first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

for (const { name, path, chartTestId, height } of SCREENS) {
  defineScreenshot(name, ({ page }) => openChart(page, path, chartTestId), { height });

  defineScreenshot(`${name}-loading`, async ({ page }) => {
    await page.route(STATION_API_PATTERN, () => {});
    await page.goto(path);
    await page.getByRole('progressbar').first().waitFor();
  });

  defineScreenshot(`${name}-error`, async ({ page }) => {
    await page.route(STATION_API_PATTERN, (route) => route.fulfill({ status: 503 }));
    await page.goto(path);
    await page.getByRole('alert').first().waitFor();
  });

  defineScreenshot(`${name}-offline`, async ({ page }) => {
    await openChart(page, path, chartTestId);
    await setConnection(page, 'offline');
  });
}

defineScreenshot('station-detail-stale', ({ page }) => openChart(page, '/stations/slf-ELS1'));

defineScreenshot('station-detail-no-direction', async ({ page }) => {
  await openChart(page, '/stations/metar-LSZG');
  await page.getByRole('tab', { name: '6 h' }).click();
  await page.getByTestId('station-history').click();
});

defineScreenshot('station-detail-empty', async ({ page, translator }) => {
  await page.goto('/stations/unknown');
  await page.getByText(translator.t('stations:detail.notFoundTitle')).waitFor();
});

defineScreenshot('pressure-differences-info', async ({ page, translator }) => {
  await openChart(page, '/pressure-differences', 'pair-trend');
  await page.getByRole('button', { name: translator.t('pressure:info.title') }).click();
  await page.getByRole('dialog').waitFor();
});
