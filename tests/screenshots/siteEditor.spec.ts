import type { Page } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';

import { setConnection } from '../e2e/support/setConnection';
import { stackFirestore } from '../e2e/support/stackFirestore';
import { defineRoleScreenshot } from './defineRoleScreenshot';
import { removeStoredCopy } from './removeStoredCopy';

const SITE_EDITOR = { role: 'editor', path: '/site-editor?siteId=schynige-platte' } as const;
const NOTICES = { role: 'editor', path: '/sites/schynige-platte/notices' } as const;
const FULL_FORM_HEIGHT = 2350;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function writeDescription(description: string) {
  const changes = { description, revision: FieldValue.increment(1), updatedAt: FieldValue.serverTimestamp() };
  return stackFirestore.doc('sites/schynige-platte').update(changes);
}

defineRoleScreenshot('site-editor', { ...SITE_EDITOR, height: FULL_FORM_HEIGHT }, async (page, { t }) => {
  await page.getByRole('button', { name: t('siteEditor:terrain.apply') }).waitFor();
});

defineRoleScreenshot(
  'site-editor-invalid',
  { role: 'editor', path: '/site-editor?lat=45.4&lon=8.2', height: FULL_FORM_HEIGHT },
  async (page, { t }) => {
    await pressButton(page, t('actions.save'));
    await page.getByText(t('siteEditor:errors.orientations')).waitFor();
  },
);

defineRoleScreenshot('site-editor-offline', SITE_EDITOR, async (page, { t }) => {
  await page.getByRole('radio', { name: t('sites:status.closed') }).click();
  await setConnection(page, 'offline');
  await pressButton(page, t('actions.save'));
  await page.getByText(t('siteEditor:writeError.offline')).waitFor();
});

defineRoleScreenshot('site-editor-conflict', SITE_EDITOR, async (page, { t }) => {
  const description = await page.getByLabel(t('siteEditor:fields.description')).inputValue();
  await writeDescription('The take-off has moved 80 m to the east, above the footpath.');
  await pressButton(page, t('actions.save'));
  await page.getByText(t('siteEditor:conflict.title')).waitFor();
  await writeDescription(description);
});

defineRoleScreenshot('site-editor-landings', SITE_EDITOR, async (page, { t }) => {
  await pressButton(page, t('siteEditor:landings.link'));
  await page.getByRole('checkbox', { name: 'Höhematte' }).waitFor();
});

defineRoleScreenshot('site-editor-retire', SITE_EDITOR, async (page, { t }) => {
  await pressButton(page, t('siteEditor:retire.button'));
  await page.getByRole('alertdialog').waitFor();
});

defineRoleScreenshot(
  'site-editor-loading',
  { ...SITE_EDITOR, prepareBackend: (page) => removeStoredCopy(page, 'sites', 'hanging') },
  (page) => page.getByRole('progressbar').last().waitFor(),
);

defineRoleScreenshot('site-editor-no-access', { role: 'editor', path: '/site-editor?siteId=niesen' }, (page, { t }) =>
  page.getByText(t('siteEditor:access.title')).waitFor(),
);

defineRoleScreenshot('notices', NOTICES, (page) => page.getByText('fenced for cattle').waitFor());

defineRoleScreenshot('notices-empty', { role: 'editor', path: '/sites/lehn/notices' }, (page, { t }) =>
  page.getByText(t('siteEditor:notices.empty.title')).waitFor(),
);

defineRoleScreenshot(
  'notices-error',
  {
    ...NOTICES,
    async prepareBackend(page) {
      await page.waitForFunction(() => localStorage.getItem('query:sites'));
      await removeStoredCopy(page, 'notices', 'offline');
    },
  },
  (page, { t }) => page.getByText(t('siteEditor:notices.loadFailed')).waitFor(),
);

defineRoleScreenshot(
  'notice-editor',
  { role: 'editor', path: '/sites/schynige-platte/notice-editor?noticeId=schynige-platte-cattle', height: 940 },
  (page, { t }) => page.getByLabel(t('siteEditor:notice.text')).waitFor(),
);
