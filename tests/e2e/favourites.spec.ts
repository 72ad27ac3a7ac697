import { expect, test } from '@playwright/test';

import { createTemporaryMember } from './support/createTemporaryMember';
import { setConnection } from './support/setConnection';
import { completeSignIn } from './support/signIn';
import { findStackDocuments } from './support/stackFirestore';

test('Acceptance check 10: a favourite can be added and removed', async ({ page }) => {
  const member = await createTemporaryMember();
  const findFavourites = () => findStackDocuments('favourites', 'memberId', member.id);
  await page.goto('/stations/meteoswiss-INT');
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(page, member);

  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByRole('button', { name: /^Interlaken/ })).toBeVisible();
  await expect.poll(findFavourites).toMatchObject([{ kind: 'station', targetId: 'meteoswiss-INT' }]);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('button', { name: 'Remove Interlaken' }).click();
  await expect(page.getByText('Tap the star on a site or station to save it')).toBeVisible();
  await expect.poll(findFavourites).toEqual([]);
});

test('a note written offline survives a restart and reaches the server', async ({ page }) => {
  const member = await createTemporaryMember();
  await page.goto('/sites/niesen');
  await page.getByRole('button', { name: 'Sign in to add a note' }).click();
  await completeSignIn(page, member);
  await page.getByRole('button', { name: 'Add a note' }).click();

  await setConnection(page, 'offline');
  await page.getByRole('textbox', { name: 'Your note' }).fill('Take the first train.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Waiting to be sent')).toBeVisible();
  await page.goto('/sites/niesen');
  await expect(page.getByText('Take the first train.')).toBeVisible();
  await setConnection(page, 'online');

  await expect(page.getByText('Waiting to be sent')).toBeHidden();
  expect(await findStackDocuments('siteNotes', 'memberId', member.id)).toMatchObject([
    { text: 'Take the first train.' },
  ]);
});
