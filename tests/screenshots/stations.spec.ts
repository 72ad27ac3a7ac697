import { decodeStations, encodeReadingTable, MINUTE_MS, type Reading } from '@favonio/domain';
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

/** Changes the latest readings of some stations in the API's response. */
async function overrideReadings(page: Page, getOverrides: (reading: Reading) => Partial<Reading> | undefined) {
  await page.route(/\/api\/stations(\?|$)/, async (route) => {
    const response = await route.fetch({ url: route.request().url().replace(/\?.*/, '') });
    if (!response.ok()) {
      return route.fulfill({ response });
    }
    const network = await response.json();
    const readings = decodeStations(network).map(({ reading }) => reading && { ...reading, ...getOverrides(reading) });
    await route.fulfill({ response, json: { ...network, latestReadings: encodeReadingTable(readings) } });
  });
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

defineScreenshot('station-detail-storm', async ({ page }) => {
  await overrideReadings(page, () => ({ windKmh: 68, gustKmh: 94 }));
  await openChart(page, '/stations/meteoswiss-GSB');
  await page.getByRole('tab', { name: '1 h' }).click();
});

defineScreenshot('pressure-differences-foehn', async ({ page }) => {
  await overrideReadings(page, ({ stationId, time }) => {
    const overridesByStationId: Record<string, Partial<Reading>> = {
      'meteoswiss-KLO': { pressureHpa: 1017.8 },
      'meteoswiss-ALT': { pressureHpa: 1014.9 },
      'meteoswiss-LUG': { pressureHpa: 1023 },
      'meteoswiss-COM': { time: time - 40 * MINUTE_MS },
    };
    return overridesByStationId[stationId];
  });
  await openChart(page, '/pressure-differences', 'pair-trend');
});
