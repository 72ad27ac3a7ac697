import { SECOND_MS, type Site } from '@favonio/domain';
import { expect, test } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  increment,
  serverTimestamp,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { DEV_PROJECT_ID, getStackPorts } from '@dev/stackAddresses';
import { getAccessResult } from '@tests/rules/support/getAccessResult';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { createTemporaryMember } from './support/createTemporaryMember';
import { moveMapTo, queryRenderedFeatures } from './support/mapHelpers';
import { openWithRole } from './support/openWithRole';
import { signIn } from './support/signIn';
import { stackFirestore } from './support/stackFirestore';
import { stackSettings } from './support/stackSettings';

const SITE_NAME = 'Bällehöchst';
const SITE_POSITION = { lat: 46.628, lon: 7.862 };
const MAX_DELIVERY_TIME_MS = 10 * SECOND_MS;

async function createOwnClubSite(): Promise<Site> {
  const site = createTestSite({ id: 'baellehoechst', clubId: 'wolkenleiter', name: SITE_NAME, ...SITE_POSITION });
  const { id, ...fields } = site;
  await stackFirestore.doc(`sites/${id}`).set({ ...fields, updatedAt: FieldValue.serverTimestamp() });
  return site;
}

/** Closes a site with the client SDK and the member's identity, without the app's screens. */
async function closeSiteDirectly(memberId: string, siteId: string): Promise<'allowed' | 'denied'> {
  // The SDK logs each denied write.
  setLogLevel('silent');
  const firestore = getFirestore(initializeApp({ projectId: DEV_PROJECT_ID }, siteId));
  const mockUserToken = { sub: memberId, auth_time: Math.floor(Date.now() / SECOND_MS) };
  connectFirestoreEmulator(firestore, stackSettings.host, getStackPorts(stackSettings).firestore, { mockUserToken });
  const changes = { status: 'closed', revision: increment(1), updatedAt: serverTimestamp(), updatedBy: memberId };
  const result = await getAccessResult(updateDoc(doc(firestore, 'sites', siteId), changes));
  await deleteApp(firestore.app);
  return result;
}

test.afterEach(async () => {
  const sites = await stackFirestore.collection('sites').where('name', '==', SITE_NAME).get();
  const notices = await stackFirestore.collection('notices').where('siteId', '==', 'baellehoechst').get();
  await Promise.all([...sites.docs, ...notices.docs].map((document) => document.ref.delete()));
});

test('Acceptance check 3: an editor creates a take-off once it has an orientation', async ({ page }) => {
  await openWithRole(page, 'editor', '/');
  await moveMapTo(page, { lat: 46.64, lon: 7.87 }, 11);
  await page.getByRole('button', { name: 'New site' }).click();
  await page.getByRole('button', { name: 'Pick on map' }).click();
  await moveMapTo(page, SITE_POSITION, 11);
  await page.getByRole('button', { name: 'Use this position' }).click();
  await expect(page.getByLabel('Latitude')).toHaveValue('46.628');
  await page.getByRole('textbox', { name: 'Name' }).fill(SITE_NAME);
  await page.getByRole('button', { name: 'Use height' }).click();

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose at least one orientation')).toBeInViewport();

  await page.getByRole('checkbox', { name: 'N', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: SITE_NAME })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect
    .poll(() => queryRenderedFeatures(page, 'sites'))
    .toContainEqual(expect.objectContaining({ name: SITE_NAME }));
});

test('Acceptance check 4: an editor cannot edit the site of another club', async ({ page }) => {
  const ownSite = await createOwnClubSite();

  const editor = await openWithRole(page, 'editor', '/sites/marbachegg');

  await expect(page.getByRole('heading', { name: 'Marbachegg' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeHidden();
  expect(await closeSiteDirectly(editor.id, 'marbachegg')).toBe('denied');
  expect(await closeSiteDirectly(editor.id, ownSite.id)).toBe('allowed');
});

test('a closed take-off reaches a pilot in a second browser within seconds', async ({ page, browser }) => {
  const site = await createOwnClubSite();
  const pilotPage = await browser.newPage();
  await signIn(pilotPage, await createTemporaryMember({}, { favourites: [{ kind: 'site', targetId: site.id }] }));
  await pilotPage.getByRole('tab', { name: 'Favourites' }).click();
  await expect(pilotPage.getByText(SITE_NAME)).toBeVisible();
  await openWithRole(page, 'editor', `/sites/${site.id}`);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(pilotPage.getByText(`${SITE_NAME} is now closed`)).toBeVisible({ timeout: MAX_DELIVERY_TIME_MS });
  await pilotPage.getByRole('button', { name: 'View', exact: true }).click();
  await expect(pilotPage.getByText('This site is closed')).toBeVisible();
  await pilotPage.close();
});

test('a new notice appears on the site', async ({ page }) => {
  const site = await createOwnClubSite();
  await openWithRole(page, 'editor', `/sites/${site.id}`);

  await page.getByRole('button', { name: 'Manage notices' }).click();
  await page.getByRole('button', { name: 'New notice' }).click();
  await page.getByLabel('Notice text').fill('Sheep graze on the take-off.');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'End now' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: SITE_NAME })).toBeVisible();
  await expect(page.getByText('Sheep graze on the take-off.')).toBeVisible();
});
