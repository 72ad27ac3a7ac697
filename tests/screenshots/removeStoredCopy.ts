import type { Page } from '@playwright/test';

import { setConnection } from '../e2e/support/setConnection';

/** Makes the next start find neither a copy of `collectionName` nor a working connection. The session stays. */
export async function removeStoredCopy(page: Page, collectionName: string, connection: 'offline' | 'hanging') {
  await setConnection(page, connection);
  await page.addInitScript((storageKey) => localStorage.removeItem(storageKey), `query:${collectionName}`);
}
