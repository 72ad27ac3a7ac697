import { expect, test } from '@playwright/test';

import { openMapAt, pressMap, queryRenderedFeatures } from './support/mapHelpers';

const JUNGFRAUJOCH = { lat: 46.548, lon: 7.985 };

test('a station pin opens Station detail with its history', async ({ page }) => {
  await openMapAt(page, JUNGFRAUJOCH);
  await expect
    .poll(() => queryRenderedFeatures(page, 'stations'))
    .toContainEqual(expect.objectContaining({ id: 'meteoswiss-JUN' }));

  await pressMap(page, JUNGFRAUJOCH);

  await expect(page.getByRole('heading', { name: 'Jungfraujoch' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Mean wind \d+ to \d+ km\/h/ })).toBeVisible();
});
