import type { Page } from '@playwright/test';

import { setConnection } from '../e2e/support/setConnection';

export const STATES_WITHOUT_COPY = [
  { stateName: 'loading', connection: 'hanging', stateRole: 'progressbar' },
  { stateName: 'error', connection: 'offline', stateRole: 'alert' },
] as const;

/** Makes the next start find neither a copy of `collectionName` nor a working connection. The session stays. */
export async function removeStoredCopy(page: Page, collectionName: string, connection: 'offline' | 'hanging') {
  await setConnection(page, connection);
  await page.addInitScript((name) => {
    const storageKeys = Object.keys(localStorage).filter((key) => key.split(/[:/]/).includes(name));
    storageKeys.forEach((key) => localStorage.removeItem(key));
  }, collectionName);
}
