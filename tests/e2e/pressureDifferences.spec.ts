import { MINUTE_MS } from '@favonio/domain';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';

import { getFunctionsUrl } from '@dev/stackAddresses';

import { storeTestStations } from '../support/backend/storeTestStations';
import { createTestStation, createTestStationPair, TEST_STATION_SOURCE } from '../support/fixtures/createTestStation';
import { stackFirestore } from './support/stackFirestore';
import { stackSettings } from './support/stackSettings';

const RED_TEXT_COLOR = 'rgb(198, 40, 40)';

/** The scheduler keeps overwriting the sample source, so these tests bring a source of their own. */
const SOURCE = { ...TEST_STATION_SOURCE, id: 'acceptance' };
const PAIRS = [
  { id: 'acceptance-current', label: 'Nordheim – Südheim', southStationId: 'acceptance-south' },
  { id: 'acceptance-stale', label: 'Nordheim – Altheim', southStationId: 'acceptance-stale' },
].map((pair) => createTestStationPair({ ...pair, northStationId: 'acceptance-north', sortIndex: 100 }));

function createBarometerStation(id: string, name: string, pressureHpa: number, ageMinutes: number) {
  const time = Date.now() + stackSettings.clockOffsetMs - ageMinutes * MINUTE_MS;
  return createTestStation({
    id,
    name,
    source: SOURCE.id,
    reading: { time, pressureHpa, windKmh: null, qnhHpa: null },
  });
}

/** Retries until the API's memory cache has expired and the pair shows `expectedText`. */
async function openPair(page: Page, label: string, expectedText: string): Promise<Locator> {
  const card = page.getByRole('group', { name: label });
  await expect(async () => {
    const response = await page.request.get(`${getFunctionsUrl(stackSettings)}/api/stations/acceptance-north/history`);
    expect(response.ok()).toBe(true);
    await page.goto('/pressure-differences');
    await card.waitFor();
    await expect(card).toContainText(expectedText, { timeout: 5000 });
  }).toPass({ intervals: [1000] });
  return card;
}

test.beforeAll(async () => {
  const stations = [
    createBarometerStation('acceptance-north', 'Nordheim', 1016, 10),
    createBarometerStation('acceptance-south', 'Südheim', 1008, 10),
    createBarometerStation('acceptance-stale', 'Altheim', 1008, 45),
  ];
  await storeTestStations(stackFirestore, stations, SOURCE);
  for (const { id, ...pair } of PAIRS) {
    await stackFirestore.doc(`stationPairs/${id}`).set({ ...pair, updatedAt: FieldValue.serverTimestamp() });
  }
});

test.afterAll(async () => {
  const documentPaths = [`stationSources/${SOURCE.id}`, ...PAIRS.map(({ id }) => `stationPairs/${id}`)];
  await Promise.all(documentPaths.map((path) => stackFirestore.doc(path).delete()));
});

test('Acceptance check 5: 1016 and 1008 hPa, both 10 minutes old, show +8 hPa in red', async ({ page }) => {
  const card = await openPair(page, 'Nordheim – Südheim', 'Nordheim 8 hPa higher · north Föhn');

  await expect(card.getByText('+8 hPa', { exact: true })).toHaveCSS('color', RED_TEXT_COLOR);
});

test('Acceptance check 6: a reading that is 45 minutes old shows "—" and "data stale"', async ({ page }) => {
  const card = await openPair(page, 'Nordheim – Altheim', 'Last reading from Altheim');

  await expect(card.getByText('—', { exact: true })).toBeVisible();
  await expect(card.getByText('data stale')).toBeVisible();
  await expect(card).not.toContainText('+8 hPa');
});
