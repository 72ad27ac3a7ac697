import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { openMapAt } from '../e2e/support/mapHelpers';
import {
  CTR_BERN_POSITION,
  HARDERGRAT_POSITION,
  openAirspaceSheet,
  waitForStoredAirspace,
} from '../e2e/support/airspaceHelpers';
import { setConnection } from '../e2e/support/setConnection';
import { defineScreenshot } from './defineScreenshot';

const GEODATA_URL_PATTERN = /\/api\/(airspaces|wildlife-zones|obstacles|protected-areas|terrain)/;
const MEIRINGEN_POSITION = { lat: 46.722, lon: 8.185 };
const DOMODOSSOLA_POSITION = { lat: 46.11, lon: 8.29 };
const WHOLE_SHEET = { height: 1700 };

async function enableHazardLayers(page: Page, translator: i18n): Promise<void> {
  await page.getByRole('button', { name: translator.t('liveMap:layers.title') }).click();
  await page.getByRole('switch', { name: translator.t('liveMap:layers.obstacles.title') }).click();
  await page.getByRole('switch', { name: translator.t('liveMap:layers.protectedAreas.title') }).click();
  await page.getByRole('button', { name: translator.t('actions.close') }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

defineScreenshot(
  'airspace-sheet',
  async ({ page, translator }) => {
    await openMapAt(page, HARDERGRAT_POSITION);
    await enableHazardLayers(page, translator);
    const sheet = await openAirspaceSheet(page, HARDERGRAT_POSITION);
    await sheet.getByText(translator.t('airspace:obstacleType.cable'), { exact: true }).waitFor();
    await sheet.getByRole('progressbar').waitFor({ state: 'detached' });
  },
  WHOLE_SHEET,
);

defineScreenshot(
  'airspace-sheet-overlapping',
  async ({ page, translator }) => {
    await page.goto('/');
    const sheet = await openAirspaceSheet(page, MEIRINGEN_POSITION);
    await sheet.getByText(translator.t('airspace:details.title')).waitFor();
    await sheet.getByRole('progressbar').waitFor({ state: 'detached' });
  },
  WHOLE_SHEET,
);

defineScreenshot('airspace-sheet-outside', async ({ page, translator }) => {
  await page.goto('/');
  const sheet = await openAirspaceSheet(page, DOMODOSSOLA_POSITION);
  await sheet.getByText(translator.t('airspace:hazards.notCovered')).waitFor();
});

defineScreenshot(
  'airspace-sheet-offline',
  async ({ page, translator }) => {
    await openMapAt(page, CTR_BERN_POSITION, 12);
    await waitForStoredAirspace(page);
    await setConnection(page, 'offline');
    const sheet = await openAirspaceSheet(page, CTR_BERN_POSITION);
    await sheet.getByText(translator.t('airspace:unchecked.federalAreas')).waitFor();
  },
  WHOLE_SHEET,
);

defineScreenshot('airspace-sheet-loading', async ({ page }) => {
  await page.route(GEODATA_URL_PATTERN, () => {});
  await page.goto('/');
  const sheet = await openAirspaceSheet(page, HARDERGRAT_POSITION);
  await sheet.getByRole('progressbar').first().waitFor();
});

defineScreenshot('airspace-sheet-error', async ({ page }) => {
  await page.route(GEODATA_URL_PATTERN, (route) => route.fulfill({ status: 503 }));
  await page.goto('/');
  const sheet = await openAirspaceSheet(page, HARDERGRAT_POSITION);
  await sheet.getByRole('alert').nth(3).waitFor();
});
