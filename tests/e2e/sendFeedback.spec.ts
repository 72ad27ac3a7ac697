import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { findStackDocuments, stackFirestore } from './support/stackFirestore';

test('a guest can send feedback of 20 characters, but not of 5', async ({ page }) => {
  const text = randomUUID().slice(0, 20);
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await page.goto('/feedback');
  await page.getByLabel('Category').selectOption('idea');

  await page.getByRole('textbox', { name: 'Message' }).fill('Hello');
  await expect(sendButton).toBeDisabled();
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await sendButton.click();

  await expect(page.getByText('Thank you for your feedback.')).toBeVisible();
  await expect
    .poll(() => findStackDocuments('feedback', 'text', text))
    .toMatchObject([{ category: 'idea', memberId: null, diagnostics: null, status: 'new' }]);
});

test('the backend keeps one of two feedback documents with the same submissionId', async () => {
  const submissionId = randomUUID();
  const fields = { category: 'bug', text: 'Sent again after a restart.', appVersion: '1.0.0', status: 'new' };
  const feedback = { ...fields, submissionId, memberId: null, diagnostics: null, createdAt: new Date() };

  await stackFirestore.collection('feedback').add(feedback);
  await stackFirestore.collection('feedback').add(feedback);

  await expect.poll(() => findStackDocuments('feedback', 'submissionId', submissionId)).toHaveLength(1);
});
