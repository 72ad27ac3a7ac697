import { expect, test } from '@playwright/test';

import { setConnection } from './support/setConnection';

test('Acceptance check 9: the outlook for a site has 7 days with values between 0 and 100', async ({ page }) => {
  await page.goto('/outlook');
  await page.getByRole('searchbox', { name: 'Search for a site' }).fill('Niederh');
  await page.getByRole('button', { name: /Niederhorn/ }).click();

  const percentage = '(100|[1-9]?\\d) %';
  const days = page.getByTestId('outlook-days');
  await expect(days.getByRole('tab')).toHaveCount(7);
  await expect(
    days.getByRole('tab', { name: new RegExp(`Sunshine ${percentage}, chance of rain ${percentage}`) }),
  ).toHaveCount(7);
});

test('the Föhn forecast opens offline after a restart', async ({ page }) => {
  await page.goto('/foehn');
  await expect(page.getByRole('button', { name: /Crest wind/ })).toBeVisible();

  await setConnection(page, 'offline');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'South Föhn likely' })).toBeVisible();
  await expect(page.getByText(/Offline – last updated at/).last()).toBeVisible();
});

test("a site's windgram opens its emagram for the selected day, also offline", async ({ page }) => {
  await page.goto('/sites/niederhorn');
  await page.getByRole('tab', { name: 'Saturday' }).click();
  await setConnection(page, 'offline');

  await page.getByRole('button', { name: 'Emagram' }).click();
  await page.getByRole('button', { name: 'Next hour' }).click();

  await expect(page.getByRole('heading', { name: 'Emagram · Niederhorn' })).toBeVisible();
  await expect(page.getByRole('img', { name: /Emagram for Sat 15:00/ })).toBeVisible();
});
