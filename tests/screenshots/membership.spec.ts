import type { Member } from '@favonio/domain';
import type { Page } from '@playwright/test';
import type { i18n } from 'i18next';

import type { LicenceFields } from '@dev/seed/writeMemberRecord';
import { createTemporaryMember } from '@tests/e2e/support/createTemporaryMember';
import { openCardCheckPage } from '@tests/e2e/support/openCardCheckPage';
import { openWithRole } from '@tests/e2e/support/openWithRole';
import { setConnection } from '@tests/e2e/support/setConnection';
import { requestSignInCode, signIn } from '@tests/e2e/support/signIn';

import { defineRoleScreenshot } from './defineRoleScreenshot';
import { defineScreenshot } from './defineScreenshot';
import { removeStoredCopy, STATES_WITHOUT_COPY } from './removeStoredCopy';

const CARD_CALLABLE_PATTERN = '**/issueMembershipCard';
const ACCOUNT = { role: 'member', path: '/account' } as const;
const EDITOR: Partial<Member> = { roles: ['member', 'editor'], editorClubIds: ['wolkenleiter'] };

const PILOT_LICENCE: LicenceFields = {
  category: 'paraglider',
  level: 'pilot',
  number: 'P-17352',
  issuedOn: '2012-08-18',
  validUntil: null,
  endorsements: [],
};
const LICENCES: LicenceFields[] = [
  { ...PILOT_LICENCE, endorsements: ['Winch launch', 'Radio'] },
  { ...PILOT_LICENCE, level: 'tandem', number: 'T-3086', issuedOn: '2019-05-11', validUntil: '2028-12-31' },
  { ...PILOT_LICENCE, category: 'hangGlider', level: 'student', number: 'S-9941', validUntil: '2025-12-31' },
];

function waitForQrCode(page: Page, { t }: i18n): Promise<void> {
  return page.getByRole('img', { name: t('membership:card.codeLabel') }).waitFor();
}

async function openProfileTab(
  page: Page,
  translator: i18n,
  tabName: 'details' | 'licence',
  licences?: LicenceFields[],
) {
  await signIn(page, await createTemporaryMember(EDITOR, { licences }), translator);
  await page.getByRole('tab', { name: translator.t(`membership:tabs.${tabName}`) }).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

defineScreenshot('profile-guest', async ({ page, translator }) => {
  await page.goto('/profile');
  await page.getByText(translator.t('membership:guest.title')).waitFor();
});

defineScreenshot('sign-in', async ({ page, translator }) => {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: translator.t('signIn:memberNo.label') }).waitFor();
});

defineScreenshot('sign-in-offline', async ({ page, translator: { t } }) => {
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: t('signIn:memberNo.label') }).fill('48213');
  await setConnection(page, 'offline');
  await page.getByRole('button', { name: t('signIn:memberNo.submit') }).click();
  await page.getByText(t('signIn:errors.connection')).waitFor();
});

defineScreenshot('sign-in-wrong-code', async ({ page, translator }) => {
  await page.goto('/sign-in');
  await requestSignInCode(page, await createTemporaryMember(), translator);
  await page.getByRole('textbox', { name: translator.t('signIn:code.label') }).fill('40718265');
  await page.getByText(translator.t('signIn:code.wrong', { count: 4 })).waitFor();
});

defineRoleScreenshot('profile-card', { role: 'editor', path: '/profile' }, waitForQrCode);

defineScreenshot('profile-card-offline', async ({ page, translator }) => {
  const longName = { firstName: 'Anna-Katharina', lastName: 'Schwarzenbach-Wyss' };
  await signIn(page, await createTemporaryMember(longName), translator);
  await waitForQrCode(page, translator);
  await setConnection(page, 'offline');
});

defineScreenshot('profile-card-loading', async ({ page, translator }) => {
  await page.route(CARD_CALLABLE_PATTERN, () => {});
  await signIn(page, await createTemporaryMember(), translator);
});

defineScreenshot('profile-card-error', async ({ page, translator }) => {
  await page.route(CARD_CALLABLE_PATTERN, (route) => route.fulfill({ status: 503, json: {} }));
  await signIn(page, await createTemporaryMember(), translator);
  await page.getByText(translator.t('membership:card.loadFailed')).waitFor();
});

defineScreenshot('profile-card-lapsed', async ({ page, translator }) => {
  await signIn(page, await createTemporaryMember({ membershipStatus: 'lapsed', validUntil: '2026-12-31' }), translator);
});

defineScreenshot('card-check-page', async ({ page, translator }) => {
  const member = await openWithRole(page, 'member', '/profile', translator);
  await openCardCheckPage(page, member.id);
});

defineScreenshot('profile-details', ({ page, translator }) => openProfileTab(page, translator, 'details'));

defineScreenshot('profile-licences', ({ page, translator }) => openProfileTab(page, translator, 'licence', LICENCES), {
  height: 1100,
});

defineScreenshot('profile-licences-empty', ({ page, translator }) => openProfileTab(page, translator, 'licence'));

defineRoleScreenshot('account', ACCOUNT, (page, { t }) =>
  page.getByText(t('membership:signOut.explanation')).waitFor(),
);

defineRoleScreenshot('account-deletion', ACCOUNT, (page, { t }) =>
  page.getByRole('button', { name: t('membership:deletion.action') }).click(),
);

for (const { stateName, connection, stateRole } of STATES_WITHOUT_COPY) {
  defineRoleScreenshot(
    `profile-licences-${stateName}`,
    { role: 'member', path: '/profile', prepareBackend: (page) => removeStoredCopy(page, 'licences', connection) },
    async (page, { t }) => {
      await page.getByRole('tab', { name: t('membership:tabs.licence') }).click();
      await page.getByRole(stateRole).last().waitFor();
    },
  );
}
