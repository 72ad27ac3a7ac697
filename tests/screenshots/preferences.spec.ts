import { defineScreenshot } from './defineScreenshot';

defineScreenshot(
  'preferences',
  async ({ page }) => {
    await page.goto('/preferences');
    await page.getByRole('radio', { name: 'Deutsch' }).waitFor();
  },
  { height: 900 },
);

defineScreenshot('preferences-clear-storage', async ({ page, translator }) => {
  await page.goto('/preferences');
  await page.getByRole('button', { name: translator.t('preferences:storage.clear') }).click();
});

defineScreenshot(
  'wind-limits',
  async ({ page }) => {
    await page.goto('/preferences/wind-limits');
    await page.getByText('hPa').last().waitFor();
  },
  { height: 1300 },
);

defineScreenshot(
  'about',
  async ({ page }) => {
    await page.goto('/about');
    await page.getByText('Natural Earth').waitFor();
  },
  { height: 1400 },
);
