import { HOUR_MS } from '@favonio/domain';
import type { Page } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';

import { createTestFeedback } from '@tests/support/fixtures/createTestMember';

import { setConnection } from '../e2e/support/setConnection';
import { stackFirestore } from '../e2e/support/stackFirestore';
import { stackSettings } from '../e2e/support/stackSettings';
import { defineRoleScreenshot } from './defineRoleScreenshot';
import { defineScreenshot } from './defineScreenshot';
import { removeStoredCopy, STATES_WITHOUT_COPY } from './removeStoredCopy';

const role = 'admin';

const SAMPLE_FEEDBACK = [
  createTestFeedback({
    id: 'screenshot-1',
    memberId: 'livia-amstutz',
    category: 'data',
    text: 'The landing at Lehn has moved to the meadow north of the road.',
  }),
  createTestFeedback({
    id: 'screenshot-2',
    memberId: null,
    category: 'bug',
    text: 'The radar loop stops after I switch to another app and back.',
    diagnostics: 'android 15, de, online',
  }),
];

async function writeSampleFeedback(): Promise<void> {
  for (const [index, { id, ...fields }] of SAMPLE_FEEDBACK.entries()) {
    const createdAt = Timestamp.fromMillis(stackSettings.startTimeMs - (index + 1) * HOUR_MS);
    await stackFirestore.doc(`feedback/${id}`).set({ ...fields, submissionId: id, createdAt });
  }
}

function waitForText(text: string) {
  return (page: Page) => page.getByText(text).filter({ visible: true }).first().waitFor();
}

const CONTENT_SCREENS = [
  { name: 'admin-clubs', path: '/admin/clubs', text: 'Wolkenleiter' },
  { name: 'admin-editors', path: '/admin/editors', text: 'Mira Zurfluh' },
  { name: 'admin-station-pairs', path: '/admin/station-pairs', text: 'Altdorf' },
  { name: 'admin-station-pair-editor', path: '/admin/station-pair-editor?pairId=zurich-lugano', text: 'QFF' },
  { name: 'admin-emagram-points', path: '/admin/emagram-points', text: 'Appenzell' },
  { name: 'admin-retired-sites', path: '/admin/retired-sites', text: 'Harder Kulm' },
];

for (const { name, path, text } of CONTENT_SCREENS) {
  defineRoleScreenshot(name, { role, path }, waitForText(text));
}

defineRoleScreenshot(
  'admin-menu',
  { role, path: '/admin', prepareBackend: writeSampleFeedback },
  async (page, { t }) => {
    await page.getByText(t('administration:feedback.summary')).waitFor();
    await page.getByText(t('administration:feedback.inbox')).waitFor({ state: 'hidden' });
  },
);

defineScreenshot('admin-no-access', async ({ page, translator: { t } }) => {
  await page.goto('/admin');
  await page.getByText(t('siteEditor:access.title')).waitFor();
});

defineRoleScreenshot('admin-club-editor', { role, path: '/admin/club-editor?clubId=wolkenleiter' }, (page, { t }) =>
  page.getByLabel(t('administration:clubs.website')).waitFor(),
);

defineRoleScreenshot(
  'admin-emagram-point-editor',
  { role, path: '/admin/emagram-point-editor?pointId=thun' },
  (page, { t }) => page.getByLabel(t('siteEditor:fields.lat')).waitFor(),
);

defineRoleScreenshot('admin-editor-roles', { role, path: '/admin/editors' }, async (page) => {
  await page.getByRole('button', { name: 'Mira Zurfluh' }).first().click();
  await page.getByRole('checkbox', { name: 'Wolkenleiter' }).waitFor();
});

defineRoleScreenshot('admin-station-picker', { role, path: '/admin/station-pair-editor' }, async (page, { t }) => {
  await page.getByRole('button', { name: t('administration:pairs.northStationId.choose') }).click();
  await page.getByRole('radio', { name: 'Altdorf' }).waitFor();
});

defineRoleScreenshot('admin-restore-site', { role, path: '/admin/retired-sites' }, async (page, { t }) => {
  await page.getByLabel(t('administration:retiredSites.restore.title', { name: 'Harder Kulm' })).click();
  await page.getByRole('alertdialog').waitFor();
});

defineRoleScreenshot('admin-clubs-offline', { role, path: '/admin/clubs' }, async (page) => {
  await page.getByRole('button', { name: 'Wolkenleiter' }).waitFor();
  await setConnection(page, 'offline');
});

defineRoleScreenshot(
  'admin-feedback',
  { role, path: '/admin/feedback', prepareBackend: writeSampleFeedback },
  waitForText('Livia Amstutz'),
);

defineRoleScreenshot('admin-feedback-empty', { role, path: '/admin/feedback' }, async (page, { t }) => {
  await page.getByRole('tab', { name: t('administration:feedback.statuses.done') }).click();
  await page.getByRole('radio', { name: t('administration:feedback.categories.bug') }).click();
  await page.getByText(t('administration:feedback.empty.title')).waitFor();
});

defineRoleScreenshot(
  'admin-feedback-error',
  {
    role,
    path: '/admin/feedback',
    prepareBackend: (page) => page.route('**/listFeedback', (route) => route.fulfill({ status: 503 })),
  },
  (page, { t }) => page.getByText(t('administration:feedback.loadFailed')).waitFor(),
);

const COLLECTION_BY_LIST = {
  clubs: 'clubs',
  'station-pairs': 'stationPairs',
  'emagram-points': 'emagramPoints',
  'retired-sites': 'sites',
  editors: 'clubs',
};

for (const [listName, collectionName] of Object.entries(COLLECTION_BY_LIST)) {
  for (const { stateName, connection, stateRole } of STATES_WITHOUT_COPY) {
    defineRoleScreenshot(
      `admin-${listName}-${stateName}`,
      {
        role,
        path: `/admin/${listName}`,
        prepareBackend: (page) => removeStoredCopy(page, collectionName, connection),
      },
      (page) => page.getByRole(stateRole).last().waitFor(),
    );
  }
}
