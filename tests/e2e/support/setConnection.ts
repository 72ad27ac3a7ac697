import type { Page } from '@playwright/test';

import { getStackPorts } from '@dev/stackAddresses';

import { stackSettings } from './stackSettings';

const { auth, firestore, functions } = getStackPorts(stackSettings);
const BACKEND_URL_PATTERN = new RegExp(`:(${auth}|${firestore}|${functions})/`);

/** Runs in the page. The flag is in sessionStorage so that it survives a reload. */
function overrideNavigatorOnLine(): void {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('isOffline') !== 'true',
  });
}

/**
 * `offline` is airplane mode, and `hanging` a connection on which no request is answered. The app's own bundle stays
 * reachable, as it is on a phone, so `page.reload()` restarts the app.
 */
export async function setConnection(page: Page, connection: 'online' | 'offline' | 'hanging'): Promise<void> {
  await page.unroute(BACKEND_URL_PATTERN);
  if (connection !== 'online') {
    await page.route(BACKEND_URL_PATTERN, async (route) => {
      if (connection === 'offline') {
        await route.abort('internetdisconnected');
      }
    });
  }
  await page.addInitScript(overrideNavigatorOnLine);
  await page.evaluate(overrideNavigatorOnLine);
  await page.evaluate((isOffline) => {
    sessionStorage.setItem('isOffline', String(isOffline));
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
  }, connection === 'offline');
}
