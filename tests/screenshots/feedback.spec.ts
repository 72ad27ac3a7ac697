import type { Feedback } from '@favonio/domain';
import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { createTemporaryMember } from '@tests/e2e/support/createTemporaryMember';
import { setConnection } from '@tests/e2e/support/setConnection';
import { signIn } from '@tests/e2e/support/signIn';
import { stackFirestore } from '@tests/e2e/support/stackFirestore';
import { createTestFeedback } from '@tests/support/fixtures/createTestMember';

import { defineRoleScreenshot } from './defineRoleScreenshot';
import { defineScreenshot } from './defineScreenshot';

const PROFILE = { role: 'member', path: '/profile' } as const;
const MESSAGE = 'The windsock at the Lehn landing has moved to the north side of the field.';

const SENT_FEEDBACK = [
  createTestFeedback({ category: 'data', text: MESSAGE, status: 'done' }),
  createTestFeedback({ category: 'idea', text: 'Could the site page link to the cable car’s timetable?' }),
];

async function openSentFeedback(page: Page, translator: i18n, sentFeedback: Feedback[]): Promise<void> {
  const member = await createTemporaryMember();
  for (const { id, createdAt, ...fields } of sentFeedback) {
    await stackFirestore.collection('feedback').add({ ...fields, memberId: member.id, createdAt: new Date(createdAt) });
  }
  await signIn(page, member, translator);
  await page.getByRole('button', { name: translator.t('feedback:sent.title') }).click();
}

defineScreenshot('feedback', async ({ page, translator: { t } }) => {
  await page.goto('/feedback');
  await page.getByRole('textbox', { name: t('feedback:text.label') }).fill(MESSAGE);
  await page.getByRole('switch', { name: t('feedback:diagnostics.label') }).click();
});

defineScreenshot('feedback-invalid', async ({ page, translator: { t } }) => {
  const messageField = page.getByRole('textbox', { name: t('feedback:text.label') });
  await page.goto('/feedback');
  await messageField.fill('Hello');
  await messageField.blur();
});

defineScreenshot('sent-feedback', async ({ page, translator }) => {
  await openSentFeedback(page, translator, SENT_FEEDBACK);
  await page.getByText(MESSAGE).waitFor();
});

defineScreenshot('sent-feedback-empty-offline', async ({ page, translator }) => {
  await openSentFeedback(page, translator, []);
  await page.getByText(translator.t('feedback:sent.emptyTitle')).waitFor();
  await setConnection(page, 'offline');
});

defineRoleScreenshot('sent-feedback-loading', PROFILE, async (page, { t }) => {
  await setConnection(page, 'hanging');
  await page.getByRole('button', { name: t('feedback:sent.title') }).click();
  await page.getByRole('progressbar').last().waitFor();
});

defineRoleScreenshot('sent-feedback-error', PROFILE, async (page, { t }) => {
  await setConnection(page, 'offline');
  await page.getByRole('button', { name: t('feedback:sent.title') }).click();
  await page.getByText(t('feedback:sent.loadFailed')).waitFor();
});
