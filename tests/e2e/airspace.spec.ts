import { expect, test } from '@playwright/test';

import { openMapAt, queryRenderedFeatures } from './support/mapHelpers';
import {
  CTR_BERN_POSITION,
  HARDERGRAT_POSITION,
  openAirspaceSheet,
  waitForStoredAirspace,
} from './support/airspaceHelpers';
import { setConnection } from './support/setConnection';

test('Acceptance check 2: a long press in a controlled zone lists it with its lower and upper limits', async ({
  page,
}) => {
  await openMapAt(page, CTR_BERN_POSITION, 12);
  await expect
    .poll(() => queryRenderedFeatures(page, 'airspace'))
    .toContainEqual(expect.objectContaining({ name: 'CTR Bern HX' }));

  const sheet = await openAirspaceSheet(page, CTR_BERN_POSITION);

  await expect(sheet.getByRole('listitem', { name: 'CTR Bern HX' })).toContainText('Ground – 1500 m (5000 ft)');
});

test('a long press lists airspace and stored obstacles offline after a restart', async ({ page }) => {
  await page.goto('/');
  const sheet = await openAirspaceSheet(page, HARDERGRAT_POSITION);
  const cableRow = sheet.getByRole('group', { name: 'Cable, Up to 45 m above ground' });
  await expect(cableRow).toBeVisible();
  await waitForStoredAirspace(page);

  await setConnection(page, 'offline');
  await page.reload();
  await openAirspaceSheet(page, HARDERGRAT_POSITION);

  await expect(sheet.getByText(/Offline – last updated at/)).toBeVisible();
  await expect(sheet.getByRole('listitem', { name: 'LS-R13 Axalp' })).toContainText('1850 m (6000 ft) – FL130');
  await expect(cableRow).toBeVisible();
  await expect(sheet.getByText('Rest zones and hunting-ban areas were not checked')).toBeVisible();
});
