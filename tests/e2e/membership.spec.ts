import { expect, test, type Page } from '@playwright/test';

import { createTemporaryMember } from './support/createTemporaryMember';
import { openCardCheckPage } from './support/openCardCheckPage';
import { openWithRole } from './support/openWithRole';
import { setConnection } from './support/setConnection';
import { signIn } from './support/signIn';
import { findStackDocuments } from './support/stackFirestore';

const SYNC_TIME_PATTERN = /^Synced today, \d\d:\d\d$/;

function getQrCode(page: Page) {
  return page.getByRole('img', { name: 'QR code of your membership card' });
}

test('Acceptance check 7: a lapsed membership shows the red banner and no QR code', async ({ page }) => {
  await signIn(page, await createTemporaryMember({ membershipStatus: 'lapsed' }));

  await page.getByRole('tab', { name: 'Card', exact: true }).click();

  const banner = page.getByRole('alert').filter({ hasText: 'Membership not valid' });
  await expect(banner).toHaveCSS('background-color', 'rgb(198, 40, 40)');
  await expect(getQrCode(page)).toBeHidden();
});

test('Acceptance check 8: the card works offline, also after a restart', async ({ page }) => {
  await signIn(page, await createTemporaryMember());
  await expect(getQrCode(page)).toBeVisible();

  await setConnection(page, 'offline');
  await page.getByRole('tab', { name: 'Details' }).click();
  await page.getByRole('tab', { name: 'Card', exact: true }).click();
  await expect(getQrCode(page)).toBeVisible();
  await expect(page.getByText(SYNC_TIME_PATTERN)).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^Offline – last updated at/)).toBeVisible();
  await expect(getQrCode(page)).toBeVisible();
  await expect(page.getByText(SYNC_TIME_PATTERN)).toBeVisible();
});

test('the card shows at once after a restart on a connection that never answers', async ({ page }) => {
  await openWithRole(page, 'editor', '/profile');
  await expect(getQrCode(page)).toBeVisible();

  await setConnection(page, 'hanging');
  await page.reload();

  // Firebase Auth waits 30 s for its first request.
  await expect(getQrCode(page)).toBeVisible({ timeout: 20_000 });
});

test('the link in the QR code opens a page that says Valid', async ({ page }) => {
  const member = await openWithRole(page, 'editor', '/profile');

  await openCardCheckPage(page, member.id);

  await expect(page.getByRole('heading')).toHaveText('Valid');
});

test('sign-out leaves nothing of the member in storage', async ({ page }) => {
  const member = await createTemporaryMember({}, { noteTextsBySiteId: { niesen: 'Private text' } });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await signIn(page, member);
  await expect.poll(readStorage).toContain('Private text');

  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect.poll(readStorage).not.toMatch(new RegExp(`${member.id}|Zurfluh|Private text`));
});

test('account deletion removes the notes and ends the session on another phone', async ({ page, browser }) => {
  const member = await createTemporaryMember({}, { noteTextsBySiteId: { niesen: 'Private text' } });
  await signIn(page, member);
  const otherPage = await browser.newPage({ storageState: await page.context().storageState() });
  await otherPage.goto('/profile');
  await otherPage.getByRole('tab', { name: 'Details' }).click();

  await page.getByRole('button', { name: /^Account/ }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await otherPage.getByRole('tab', { name: 'Card', exact: true }).click();

  await expect(otherPage.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await findStackDocuments('siteNotes', 'memberId', member.id)).toEqual([]);
  await otherPage.close();
});
