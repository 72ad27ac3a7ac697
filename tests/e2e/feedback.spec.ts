import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { openWithRole } from './support/openWithRole';
import { findStackDocuments, stackFirestore } from './support/stackFirestore';

const TWENTY_CHARACTER_TEXT = 'The windsock is torn';

test.afterEach(async () => {
  const feedback = await stackFirestore.collection('feedback').where('text', '==', TWENTY_CHARACTER_TEXT).get();
  await Promise.all(feedback.docs.map((document) => document.ref.delete()));
});

test('Acceptance check 11: valid feedback is confirmed and reaches the admin list', async ({ page }) => {
  await page.goto('/feedback');
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await page.getByLabel('Category').selectOption('idea');

  await page.getByRole('textbox', { name: 'Message' }).fill('Hello');
  await expect(sendButton).toBeDisabled();

  await page.getByRole('textbox', { name: 'Message' }).fill(TWENTY_CHARACTER_TEXT);
  await sendButton.click();
  await expect(page.getByText('Thank you for your feedback.')).toBeVisible();
  await expect
    .poll(() => findStackDocuments('feedback', 'text', TWENTY_CHARACTER_TEXT))
    .toMatchObject([{ category: 'idea', memberId: null, diagnostics: null, status: 'new' }]);

  await openWithRole(page, 'admin', '/profile');
  await page.getByRole('button', { name: 'Administration' }).click();
  await page.getByRole('button', { name: 'Problems, ideas' }).click();
  await expect(page.getByText(TWENTY_CHARACTER_TEXT)).toBeVisible();
});

test('the backend keeps one of two feedback documents with the same submissionId', async () => {
  const submissionId = randomUUID();
  const fields = { category: 'bug', text: TWENTY_CHARACTER_TEXT, appVersion: '1.0.0', status: 'new' };
  const feedback = { ...fields, submissionId, memberId: null, diagnostics: null, createdAt: new Date() };

  await stackFirestore.collection('feedback').add(feedback);
  await stackFirestore.collection('feedback').add(feedback);

  await expect.poll(() => findStackDocuments('feedback', 'submissionId', submissionId)).toHaveLength(1);
});
