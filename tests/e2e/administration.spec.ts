import { expect, test } from '@playwright/test';

import { createTemporaryMember } from './support/createTemporaryMember';
import { openWithRole } from './support/openWithRole';
import { stackFirestore } from './support/stackFirestore';

test('an admin finds a member by number and grants the editor role', async ({ page }) => {
  const member = await createTemporaryMember({ firstName: 'Céline', lastName: 'Béguelin' });
  await openWithRole(page, 'admin', '/admin/editors');

  await page.getByRole('searchbox', { name: 'Member name or number' }).fill(member.memberNo);
  await page.getByRole('button', { name: 'Céline Béguelin' }).click();
  await page.getByRole('checkbox', { name: 'Wolkenleiter' }).click();

  await expect(page.getByText('Editor of 1 club')).toBeVisible();
  const memberDocument = await stackFirestore.doc(`members/${member.id}`).get();
  expect(memberDocument.data()).toMatchObject({ roles: ['member', 'editor'], editorClubIds: ['wolkenleiter'] });
  await memberDocument.ref.delete();
});
