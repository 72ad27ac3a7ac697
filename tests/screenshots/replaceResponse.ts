import type { Page } from '@playwright/test';

/** Replaces fields of an API response. It keeps the headers, because a second server time would move the app's clock. */
export async function replaceResponse(page: Page, apiPath: string, fields: object): Promise<void> {
  await page.route(`**/api${apiPath}*`, async (route) => {
    // Without If-None-Match, the backend always sends a body.
    const response = await route.fetch({ headers: { origin: new URL(page.url()).origin } });
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}
