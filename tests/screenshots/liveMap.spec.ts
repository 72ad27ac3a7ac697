import { expect } from '@playwright/test';

import { openMapAt, queryRenderedFeatures, waitForMapIdle } from '../e2e/support/mapHelpers';
import { setConnection } from '../e2e/support/setConnection';
import { defineRoleScreenshot } from './defineRoleScreenshot';
import { defineScreenshot } from './defineScreenshot';
import { openWithoutCopy } from './openWithoutCopy';

const INTERLAKEN = { lat: 46.65, lon: 7.83 };
const COUNTRY_CENTER = { lat: 46.75, lon: 8.2 };

async function openLoadedMap(...[page, position, zoom]: Parameters<typeof openMapAt>): Promise<void> {
  await openMapAt(page, position, zoom);
  await expect.poll(() => queryRenderedFeatures(page, 'sites')).not.toHaveLength(0);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await waitForMapIdle(page);
}

defineScreenshot('live-map', ({ page }) => openLoadedMap(page, INTERLAKEN, 9.2));

defineScreenshot('live-map-country', ({ page }) => openLoadedMap(page, COUNTRY_CENTER, 5.83));

defineScreenshot('live-map-offline', async ({ page }) => {
  await openLoadedMap(page, INTERLAKEN, 7.5);
  await setConnection(page, 'offline');
});

defineScreenshot('live-map-offline-without-copy', async ({ page }) => {
  await openWithoutCopy(page, '/', 'offline');
  await page.getByRole('alert').first().waitFor();
});

defineScreenshot('live-map-loading', async ({ page }) => {
  await page.route(/\/api\//, () => {});
  await page.goto('/');
  await page.getByRole('status').first().waitFor();
});

defineScreenshot('live-map-error', async ({ page }) => {
  await page.route(/\/api\/stations/, (route) => route.fulfill({ status: 503 }));
  await openLoadedMap(page, INTERLAKEN, 9.2);
  await page.getByRole('alert').first().waitFor();
});

defineScreenshot('live-map-hazards', async ({ page, translator }) => {
  await openLoadedMap(page, { lat: 46.69, lon: 7.86 }, 11.5);
  await page.getByRole('button', { name: translator.t('liveMap:layers.title') }).click();
  await page.getByRole('switch', { name: translator.t('liveMap:layers.obstacles.title') }).click();
  await page.getByRole('switch', { name: translator.t('liveMap:layers.protectedAreas.title') }).click();
  await page.getByRole('button', { name: translator.t('actions.close') }).click();
  await expect.poll(() => queryRenderedFeatures(page, 'obstacles')).not.toHaveLength(0);
});

defineScreenshot(
  'layer-sheet',
  async ({ page, translator }) => {
    await openLoadedMap(page, INTERLAKEN, 9.2);
    await page.getByRole('button', { name: translator.t('liveMap:layers.title') }).click();
    await expect(page.getByRole('slider').last()).toBeInViewport();
    await page.waitForFunction(() => [...document.images].every((image) => image.naturalWidth > 0));
  },
  { height: 1180 },
);

const SEARCH_QUERIES = { 'map-search': 'inter', 'map-search-nearby': '', 'map-search-empty': 'Kilimanjaro' };

for (const [name, query] of Object.entries(SEARCH_QUERIES)) {
  defineScreenshot(name, async ({ page }) => {
    await openLoadedMap(page, INTERLAKEN, 9.2);
    await page.getByRole('searchbox').fill(query);
  });
}

defineRoleScreenshot(
  'position-picker',
  { role: 'editor', path: '/site-editor?siteId=schynige-platte' },
  async (page, { t }) => {
    await page.getByRole('button', { name: t('siteEditor:position.pick') }).click();
    await page.getByRole('button', { name: t('liveMap:picker.confirm') }).waitFor();
  },
);
