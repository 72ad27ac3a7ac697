import type { Member } from '@favonio/domain';
import { expect, type Page } from '@playwright/test';

import { createTranslator } from '@/locales/createTranslator';
import { readSignInCodes } from '@dev/mail/mailbox';
import { getSampleEmailAddress } from '@dev/seed/writeMemberRecord';

import { stackSettings } from './stackSettings';

type Login = Pick<Member, 'id' | 'memberNo'>;

/** Submits the member number on the open sign-in screen, and returns the code that the SMTP server receives. */
export async function requestSignInCode(page: Page, login: Login, { t } = createTranslator('en')): Promise<string> {
  const readCodes = () => readSignInCodes(stackSettings, getSampleEmailAddress(login.id));
  const earlierCodeCount = readCodes().length;
  await page.getByRole('textbox', { name: t('signIn:memberNo.label') }).fill(login.memberNo);
  await page.getByRole('button', { name: t('signIn:memberNo.submit') }).click();
  await expect.poll(readCodes, { intervals: [100] }).toHaveLength(earlierCodeCount + 1);
  return readCodes()[earlierCodeCount] ?? '';
}

/** Completes the open sign-in screen, and waits until it has closed. */
export async function completeSignIn(page: Page, login: Login, translator = createTranslator('en')): Promise<void> {
  const code = await requestSignInCode(page, login, translator);
  const codeField = page.getByRole('textbox', { name: translator.t('signIn:code.label') });
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}

/** Signs in through the real screens and SMTP. Ends on the Profile tab; the session survives `page.goto`. */
export async function signIn(page: Page, login: Login, translator = createTranslator('en')): Promise<void> {
  await page.goto('/profile');
  await page.getByRole('button', { name: translator.t('signIn:title'), exact: true }).click();
  await completeSignIn(page, login, translator);
}
