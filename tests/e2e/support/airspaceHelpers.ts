import type { Position } from '@favonio/domain';
import type { Locator, Page } from '@playwright/test';

import { longPressMap, moveMapTo } from './mapHelpers';

/** Positions in the sample data. */
export const CTR_BERN_POSITION: Position = { lat: 47.0341, lon: 7.4616 };
export const HARDERGRAT_POSITION: Position = { lat: 46.712, lon: 7.8759 };

const PRESS_ZOOM = 12;

/** Long-presses `position` on the live map, which must be open. */
export async function openAirspaceSheet(page: Page, position: Position): Promise<Locator> {
  await moveMapTo(page, position, PRESS_ZOOM);
  await longPressMap(page, position);
  return page.getByRole('dialog');
}

/** In the preview, AsyncStorage is localStorage. */
export async function waitForStoredAirspace(page: Page): Promise<void> {
  await page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('/airspaces')));
}
