import { DAY_MS } from '@favonio/domain';
import type { Page } from '@playwright/test';

import { createTestFoehnForecast, FOEHN_PATH } from '@tests/support/fixtures/createTestFoehnForecast';
import {
  createTestProfileForecast,
  OUTLOOK_PATH,
  PROFILE_PATH,
  TEST_RUN,
} from '@tests/support/fixtures/createTestPointForecasts';

import { setConnection } from '../e2e/support/setConnection';
import { defineScreenshot } from './defineScreenshot';
import { replaceResponse } from './replaceResponse';

const SCREENS = {
  foehn: { path: '/foehn', apiPath: FOEHN_PATH, testId: 'foehn-chart', height: 1300 },
  emagram: {
    path: '/emagram?name=Thun&lat=46.745&lon=7.615',
    apiPath: PROFILE_PATH,
    testId: 'emagram-chart',
    height: 900,
  },
  outlook: { path: '/outlook?siteId=niederhorn', apiPath: OUTLOOK_PATH, testId: 'outlook-days', height: 844 },
};

async function openScreen(page: Page, { path, testId }: { path: string; testId: string }): Promise<void> {
  await page.goto(path);
  await page.getByTestId(testId).waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

for (const [name, screen] of Object.entries(SCREENS)) {
  defineScreenshot(name, ({ page }) => openScreen(page, screen), { height: screen.height });

  defineScreenshot(`${name}-loading`, async ({ page }) => {
    await page.route(`**/api${screen.apiPath}*`, () => {});
    await page.goto(screen.path);
    await page.getByRole('progressbar').first().waitFor();
  });

  defineScreenshot(`${name}-error`, async ({ page }) => {
    await page.route(`**/api${screen.apiPath}*`, (route) => route.fulfill({ status: 503 }));
    await page.goto(screen.path);
    await page.getByRole('alert').first().waitFor();
  });

  defineScreenshot(`${name}-offline`, async ({ page }) => {
    await openScreen(page, screen);
    await setConnection(page, 'offline');
  });
}

const FOEHN_FORECASTS = {
  north: createTestFoehnForecast({ getSurfaceHpa: (hourOffset) => -9 * Math.cos((hourOffset - 20) / 30) }),
  possible: createTestFoehnForecast({ getSurfaceHpa: (hourOffset) => 6 * Math.sin(hourOffset / 15) + 1 }),
  tendency: createTestFoehnForecast({ getSurfaceHpa: (hourOffset) => 3 * Math.sin(hourOffset / 22) }),
  none: createTestFoehnForecast(),
  unknown: { ...createTestFoehnForecast(), runTime: TEST_RUN.runTime - DAY_MS },
  empty: { ...TEST_RUN, pairs: [] },
};

for (const [name, forecast] of Object.entries(FOEHN_FORECASTS)) {
  defineScreenshot(`foehn-${name}`, async ({ page }) => {
    await replaceResponse(page, FOEHN_PATH, forecast);
    await page.goto(SCREENS.foehn.path);
    await page.getByRole('link', { name: TEST_RUN.credit.text }).waitFor();
  });
}

defineScreenshot('foehn-explanation', async ({ page, translator }) => {
  await openScreen(page, SCREENS.foehn);
  await page.getByRole('button', { name: translator.t('foehn:explanation.title') }).click();
  await page.getByRole('dialog').waitFor();
});

defineScreenshot('foehn-pairs', async ({ page }) => {
  await openScreen(page, SCREENS.foehn);
  await page.getByRole('button', { name: 'Lugano − Zürich', exact: true }).click();
  await page.getByRole('dialog').waitFor();
});

defineScreenshot('emagram-readout', async ({ page }) => {
  await openScreen(page, SCREENS.emagram);
  await page.getByTestId('emagram-chart').click();
  await page.getByRole('radio', { name: '20:00' }).click();
});

defineScreenshot('emagram-expired', async ({ page, translator }) => {
  const forecast = { ...createTestProfileForecast(), runTime: TEST_RUN.runTime - 4 * DAY_MS, soundings: [] };
  await replaceResponse(page, PROFILE_PATH, forecast);
  await page.goto(SCREENS.emagram.path);
  await page.getByText(translator.t('emagram:expired.title')).waitFor();
});

defineScreenshot('emagram-invalid-link', async ({ page, translator }) => {
  await page.goto('/emagram?lat=north');
  await page.getByText(translator.t('emagram:invalidLink.title')).waitFor();
});

defineScreenshot('outlook-first-use', async ({ page, translator }) => {
  await page.goto('/outlook');
  await page.getByText(translator.t('outlook:firstUse.title')).waitFor();
});

defineScreenshot('outlook-search', async ({ page }) => {
  await page.goto('/outlook');
  await page.getByRole('searchbox').fill('nie');
  await page.getByRole('button', { name: /Niederhorn/ }).waitFor();
});

defineScreenshot(
  'windgram-and-next-days',
  async ({ page, translator }) => {
    await openScreen(page, { path: '/sites/schynige-platte', testId: 'windgram-chart' });
    const heading = page.getByRole('heading', { name: translator.t('windgram:title') });
    await heading.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  },
  { height: 2300 },
);
