import { expect, type Page } from '@playwright/test';

import { waitForMapIdle } from '../e2e/support/mapHelpers';
import { setConnection } from '../e2e/support/setConnection';
import { defineScreenshot } from './defineScreenshot';
import { openWithoutCopy } from './openWithoutCopy';

async function openLoadedScreen(page: Page, path: string): Promise<void> {
  await page.goto(path);
  await waitForMapIdle(page);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

defineScreenshot('site-detail', ({ page }) => openLoadedScreen(page, '/sites/schynige-platte'), { height: 3000 });

defineScreenshot('site-detail-landing', ({ page }) => openLoadedScreen(page, '/sites/hoehematte'), { height: 1900 });

defineScreenshot('site-detail-closed', ({ page }) => openLoadedScreen(page, '/sites/hinterrugg'));

defineScreenshot('site-detail-retired', ({ page }) => openLoadedScreen(page, '/sites/harder'));

defineScreenshot('site-detail-scrolled', async ({ page, translator }) => {
  await openLoadedScreen(page, '/sites/schynige-platte');
  await page.getByRole('button', { name: translator.t('sites:detail.directions') }).scrollIntoViewIfNeeded();
});

defineScreenshot(
  'site-detail-offline',
  async ({ page }) => {
    await openLoadedScreen(page, '/sites/luegibrueggli');
    await setConnection(page, 'offline');
  },
  { height: 3000 },
);

defineScreenshot('club', ({ page }) => openLoadedScreen(page, '/clubs/wolkenleiter'), { height: 1900 });

defineScreenshot('club-offline', async ({ page }) => {
  await openLoadedScreen(page, '/clubs/wolkenleiter');
  await setConnection(page, 'offline');
});

const UNKNOWN_PATHS = { 'site-detail': '/sites/unknown', club: '/clubs/unknown' };

for (const [name, path] of Object.entries(UNKNOWN_PATHS)) {
  defineScreenshot(`${name}-unknown`, async ({ page, translator }) => {
    await page.goto(path);
    await page.getByRole('button', { name: translator.t('sites:detail.openMap') }).waitFor();
  });

  defineScreenshot(`${name}-loading`, async ({ page }) => {
    await openWithoutCopy(page, path, 'hanging');
    await page.getByRole('progressbar').waitFor();
  });

  defineScreenshot(`${name}-offline-without-copy`, async ({ page }) => {
    await openWithoutCopy(page, path, 'offline');
    await page.getByRole('alert').waitFor();
  });
}

defineScreenshot(
  'site-detail-error',
  async ({ page }) => {
    await page.route('**/api/**', (route) => route.fulfill({ status: 503 }));
    await openLoadedScreen(page, '/sites/schynige-platte');
  },
  { height: 2400 },
);
