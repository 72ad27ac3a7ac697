import { expect, test } from '@playwright/test';

import { createTemporaryMember } from './support/createTemporaryMember';
import { signInWithRole } from './support/signInWithRole';
import { stackFirestore } from './support/stackFirestore';

const TWENTY_CHARACTER_TEXT = 'The windsock is torn';

test.afterEach(async () => {
  const feedback = await stackFirestore.collection('feedback').where('text', '==', TWENTY_CHARACTER_TEXT).get();
  await Promise.all(feedback.docs.map((document) => document.ref.delete()));
});

test('Acceptance check 11: valid feedback is confirmed and reaches the admin list', async ({ page }) => {
  await page.goto('/feedback');
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });

  await page.getByRole('textbox', { name: 'Message' }).fill('Hello');
  await expect(sendButton).toBeDisabled();

  await page.getByRole('textbox', { name: 'Message' }).fill(TWENTY_CHARACTER_TEXT);
  await sendButton.click();
  await expect(page.getByText('Thank you for your feedback.')).toBeVisible();

  await signInWithRole(page, 'admin');
  await page.getByRole('button', { name: 'Administration' }).click();
  await page.getByRole('button', { name: 'Problems, ideas' }).click();
  await expect(page.getByText(TWENTY_CHARACTER_TEXT)).toBeVisible();
});

test('an admin finds a member by number and grants the editor role', async ({ page }) => {
  const member = await createTemporaryMember({ firstName: 'Céline', lastName: 'Béguelin' });
  await signInWithRole(page, 'admin');
  await page.goto('/admin/editors');

  await page.getByRole('searchbox', { name: 'Member name or number' }).fill(member.memberNo);
  await page.getByRole('button', { name: 'Céline Béguelin' }).click();
  await page.getByRole('checkbox', { name: 'Wolkenleiter' }).click();

  await expect(page.getByText('Editor of 1 club')).toBeVisible();
  const memberDocument = await stackFirestore.doc(`members/${member.id}`).get();
  expect(memberDocument.data()).toMatchObject({ roles: ['member', 'editor'], editorClubIds: ['wolkenleiter'] });
  await memberDocument.ref.delete();
});
