import { DAY_MS, forecastManifestSchema, SERVER_TIME_HEADER } from '@favonio/domain';
import { expect, type Page } from '@playwright/test';
import type { i18n } from 'i18next';

import { pressMap, waitForMapIdle } from '../e2e/support/mapHelpers';
import { setConnection } from '../e2e/support/setConnection';
import { defineScreenshot } from './defineScreenshot';

const MANIFEST_URL_PATTERN = /\/forecast-maps\//;
const INTERLAKEN = { lat: 46.686, lon: 7.863 };

function createForecastsPage({ page, translator }: { page: Page; translator: i18n }) {
  const t = translator.getFixedT(null, 'forecasts');
  const map = page.getByTestId('forecast-map');

  /** Runs `action` and waits until the map shows another frame. */
  async function changeFrame(action: () => Promise<unknown>): Promise<void> {
    const previousLabel = (await map.getAttribute('aria-label')) ?? '';
    await action();
    await expect(map).not.toHaveAttribute('aria-label', previousLabel);
    await expect(map).not.toHaveAttribute('aria-label', t('map.empty'));
  }

  async function openForecasts(): Promise<void> {
    await page.goto('/forecasts');
    await expect(map).not.toHaveAttribute('aria-label', t('map.empty'));
    await waitForMapIdle(page);
  }

  async function openRegional(option?: 'precipitation' | 'clouds' | 'wind'): Promise<void> {
    await openForecasts();
    await changeFrame(() => page.getByRole('tab', { name: t('regions.regional') }).click());
    if (option) {
      await changeFrame(() => page.getByRole('radio', { name: t(`regionalOptions.${option}`) }).click());
    }
    await waitForMapIdle(page);
  }

  async function moveSlider(fraction: number): Promise<void> {
    const slider = page.getByRole('slider');
    const width = await slider.evaluate((element) => element.clientWidth);
    await slider.click({ position: { x: width * fraction, y: 20 } });
  }

  function toggleOption(option: 'temperature' | 'thetaE'): Promise<void> {
    return changeFrame(() => page.getByRole('checkbox', { name: t(`europeOptions.${option}`) }).click());
  }

  function startPlayback(): Promise<void> {
    return page.getByRole('button', { name: t('timeline.play') }).click();
  }

  return { openForecasts, openRegional, changeFrame, moveSlider, toggleOption, startPlayback };
}

type Scenario = (forecasts: ReturnType<typeof createForecastsPage>, page: Page) => Promise<void>;

function defineForecastScreenshot(name: string, prepareState: Scenario): void {
  defineScreenshot(`forecasts-${name}`, (context) => prepareState(createForecastsPage(context), context.page));
}

defineForecastScreenshot('europe', (forecasts) => forecasts.openForecasts());

defineForecastScreenshot('temperature', async (forecasts) => {
  await forecasts.openForecasts();
  await forecasts.toggleOption('temperature');
});

defineForecastScreenshot('theta-e', async (forecasts, page) => {
  await forecasts.openForecasts();
  await forecasts.toggleOption('temperature');
  await forecasts.toggleOption('thetaE');
  await pressMap(page, { lat: 44, lon: 3 });
});

defineForecastScreenshot('radar', (forecasts) => forecasts.openRegional());

for (const option of ['precipitation', 'clouds'] as const) {
  defineForecastScreenshot(`regional-${option}`, async (forecasts) => {
    await forecasts.openRegional(option);
    await forecasts.changeFrame(() => forecasts.moveSlider(0.8));
  });
}

defineForecastScreenshot('wind', async (forecasts, page) => {
  await forecasts.openRegional('wind');
  await forecasts.changeFrame(() => page.getByRole('radio', { name: '3000 m' }).click());
  await forecasts.changeFrame(() => forecasts.moveSlider(0.45));
  await pressMap(page, INTERLAKEN);
});

defineForecastScreenshot('wind-playing', async (forecasts, page) => {
  await forecasts.openRegional('wind');
  await forecasts.changeFrame(() => page.getByRole('radio', { name: '1500 m' }).click());
  await forecasts.changeFrame(forecasts.startPlayback);
});

defineForecastScreenshot('loading', async (_forecasts, page) => {
  await page.route(MANIFEST_URL_PATTERN, () => {});
  await page.goto('/forecasts');
  await waitForMapIdle(page);
});

defineForecastScreenshot('error', async (_forecasts, page) => {
  await page.route(MANIFEST_URL_PATTERN, (route) => route.fulfill({ status: 503 }));
  await page.goto('/forecasts');
  await page.getByRole('alert').waitFor();
});

defineForecastScreenshot('overdue-without-clouds', async (forecasts, page) => {
  await page.route(/\/api\/(?!forecast-frames)/, (route) => route.fulfill({ status: 503 }));
  await page.route(MANIFEST_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const manifest = forecastManifestSchema.parse(await response.json());
    const steps = manifest.steps.map(({ time }) => ({ time, fieldIds: ['precipitation', 'pressure'] }));
    const headers = { [SERVER_TIME_HEADER]: String(manifest.runTime + DAY_MS), 'Access-Control-Expose-Headers': '*' };
    await route.fulfill({ headers, json: { ...manifest, steps } });
  });
  await forecasts.openForecasts();
});

defineForecastScreenshot('offline', async (forecasts, page) => {
  await forecasts.openForecasts();
  await setConnection(page, 'offline');
});

defineForecastScreenshot('offline-not-stored', async (forecasts, page) => {
  await forecasts.openForecasts();
  await setConnection(page, 'offline');
  await forecasts.moveSlider(0.7);
  await page.getByRole('alert').waitFor();
});
