import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { setConnection } from '../e2e/support/setConnection';
import { defineScreenshot } from './defineScreenshot';
import { replaceResponse } from './replaceResponse';

const DOWNLOAD_TIMEOUT_MS = 150_000;

async function saveSite(page: Page, translator: i18n, prepareConnection: () => Promise<unknown> = async () => {}) {
  await page.goto('/sites/niederhorn');
  const saveButton = page.getByRole('button', { name: translator.t('briefing:save') });
  await saveButton.waitFor();
  await prepareConnection();
  await saveButton.click();
}

defineScreenshot('briefing-empty', async ({ page, translator }) => {
  await page.goto('/briefing');
  await page.getByText(translator.t('briefing:empty.title')).waitFor();
});

defineScreenshot('briefing-saving', async ({ page, translator }) => {
  await saveSite(page, translator, () => page.route(/\/tiles\/nationalMap\/15\//, () => {}));
  await page.getByRole('progressbar').getByText(translator.t('briefing:parts.map')).scrollIntoViewIfNeeded();
});

defineScreenshot('briefing-interrupted', async ({ page, translator }) => {
  await saveSite(page, translator, () => setConnection(page, 'offline'));
  await page.getByRole('button', { name: translator.t('briefing:resume') }).scrollIntoViewIfNeeded();
});

defineScreenshot(
  'briefing',
  async ({ page, translator }) => {
    await saveSite(page, translator);
    await page
      .getByRole('button', { name: translator.t('briefing:saveAgain') })
      .waitFor({ timeout: DOWNLOAD_TIMEOUT_MS });
    await replaceResponse(page, '/site-forecasts', { seriesById: {} });
    await page.goto('/briefing');
    await page
      .getByText(/^Niederhorn · /)
      .first()
      .waitFor();
  },
  { height: 1050 },
);
