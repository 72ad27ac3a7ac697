import { test, type Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { createTranslator } from '@/locales/createTranslator';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_HEIGHT = 844;
const RENDER_DELAY_MS = 400;

const VARIANTS = [
  { language: 'en', locale: 'en-GB', width: 390, colorSchemes: ['light', 'dark'] },
  { language: 'de', locale: 'de-CH', width: 360, colorSchemes: ['light'] },
] as const;

interface ScreenshotContext {
  page: Page;
  /** Translates into the variant's language, so that one scenario finds its controls in each. */
  translator: i18n;
}

async function waitForRendering(page: Page): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.locator('[data-map-idle="false"]:visible').first().waitFor({ state: 'detached' });
}

/**
 * Captures one state of a screen as screenshots/<name>.<language>-<scheme>.png. `prepareState` must wait until that
 * state is visible. `height` enlarges the viewport to show a long screen whole.
 */
export function defineScreenshot(
  name: string,
  prepareState: (context: ScreenshotContext) => Promise<void>,
  { height = PHONE_HEIGHT } = {},
): void {
  for (const { language, locale, width, colorSchemes } of VARIANTS) {
    test.describe(() => {
      test.use({ locale, viewport: { width, height }, deviceScaleFactor: 1.5 });

      test(`${name} @${language}`, async ({ page }) => {
        await prepareState({ page, translator: createTranslator(language) });
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({ colorScheme });
          await waitForRendering(page);
          await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${language}-${colorScheme}.png` });
        }
      });
    });
  }
}
