import { DAY_MS } from '@favonio/domain';
import type { Page } from '@playwright/test';

import { createTestFoehnForecast, FOEHN_PATH } from '@tests/support/fixtures/createTestFoehnForecast';
import { TEST_RUN } from '@tests/support/fixtures/createTestPointForecasts';

import { defineScreenshot } from './defineScreenshot';
import { replaceResponse } from './replaceResponse';

const OUTLOOK_PATH = '/outlook?siteId=niederhorn';
const VIEWPORT = { height: 1250 };

async function openDay(page: Page, dayIndex: number, expectedText: string): Promise<void> {
  await page.goto(OUTLOOK_PATH);
  await page.getByTestId('outlook-days').getByRole('tab').nth(dayIndex).click();
  await page.getByText(expectedText).first().waitFor();
}

defineScreenshot(
  'where-to-fly',
  ({ page, translator }) => openDay(page, 0, translator.t('assessment:ranking.showMore')),
  VIEWPORT,
);

defineScreenshot(
  'where-to-fly-nothing-suits',
  async ({ page, translator }) => {
    await replaceResponse(page, FOEHN_PATH, createTestFoehnForecast({ getSurfaceHpa: () => 9 }));
    await openDay(page, 1, translator.t('assessment:ranking.nothingSuits'));
  },
  VIEWPORT,
);

defineScreenshot(
  'where-to-fly-unknown-day',
  ({ page, translator }) => openDay(page, 4, translator.t('assessment:ranking.unknown.title')),
  VIEWPORT,
);

defineScreenshot(
  'where-to-fly-empty',
  async ({ page, translator }) => {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: 48.5, longitude: 5.5 });
    await page.goto('/outlook');
    await page
      .getByRole('button', { name: translator.t('outlook:search.usePosition') })
      .first()
      .click();
    await page.getByTestId('outlook-days').waitFor();
    await page.getByText(translator.t('assessment:ranking.empty.title')).waitFor();
  },
  VIEWPORT,
);

defineScreenshot(
  'where-to-fly-loading',
  async ({ page, translator }) => {
    await page.route('**/api/site-forecasts', () => {});
    await openDay(page, 0, translator.t('assessment:ranking.title'));
  },
  VIEWPORT,
);

defineScreenshot(
  'where-to-fly-error',
  async ({ page, translator }) => {
    await page.route('**/api/site-forecasts', (route) => route.fulfill({ status: 503 }));
    await openDay(page, 0, translator.t('assessment:forecastError'));
  },
  VIEWPORT,
);

defineScreenshot('wind-by-hour-overdue', async ({ page, translator }) => {
  await replaceResponse(page, FOEHN_PATH, { ...createTestFoehnForecast(), runTime: TEST_RUN.runTime - DAY_MS });
  await page.goto('/sites/niederhorn');
  await page
    .getByRole('button', { name: /17:00 · / })
    .first()
    .click();
  const nextButton = page.getByRole('button', { name: translator.t('emagram:nextHour') });
  await nextButton.evaluate((element) => element.scrollIntoView({ block: 'center' }));
});
