import type { Page } from '@playwright/test';

/** Follows the link in the member's QR code, once the app has stored the card. */
export async function openCardCheckPage(page: Page, memberId: string): Promise<void> {
  const record = await page.waitForFunction((key) => localStorage.getItem(key) ?? '', `query:member/${memberId}/card`);
  const { entry } = JSON.parse(await record.jsonValue());
  await page.goto(entry.value.checkUrl);
}
