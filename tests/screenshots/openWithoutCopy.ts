import type { Page } from '@playwright/test';

import { setConnection } from '../e2e/support/setConnection';

const BLANK_PATH = '/blank';

/** Starts a fresh installation at `path` without a working connection. */
export async function openWithoutCopy(page: Page, path: string, connection: 'offline' | 'hanging'): Promise<void> {
  // setConnection needs a page of the app's origin, and the app itself would start to store copies.
  await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto(BLANK_PATH);
  await setConnection(page, connection);
  await page.goto(path);
}
