import type { Position } from '@favonio/domain';
import { expect, type Locator, type Page } from '@playwright/test';

import type { PreviewMapElement } from '@dev/preview/map/createPreviewMap';

/** The sample map renders each tile on its first request. */
const MAP_IDLE_TIMEOUT_MS = 90_000;

function getVisibleMap(page: Page): Locator {
  return page.locator('[data-map-idle]:visible').last();
}

export async function waitForMapIdle(page: Page): Promise<void> {
  await expect(getVisibleMap(page)).toHaveAttribute('data-map-idle', 'true', { timeout: MAP_IDLE_TIMEOUT_MS });
}

/** Ends as a gesture would, with the visible map at this camera. */
export async function moveMapTo(page: Page, position: Position, zoom: number): Promise<void> {
  await getVisibleMap(page).locator('canvas').waitFor({ timeout: MAP_IDLE_TIMEOUT_MS });
  await getVisibleMap(page).evaluate(
    ({ map }: PreviewMapElement, camera) => {
      map.jumpTo(camera);
    },
    { center: { lat: position.lat, lon: position.lon }, zoom },
  );
  await waitForMapIdle(page);
}

/** Starts the app on the live map. */
export async function openMapAt(page: Page, position: Position, zoom = 11): Promise<void> {
  await page.goto('/');
  await moveMapTo(page, position, zoom);
}

export function getMapCamera(page: Page): Promise<Position & { zoom: number }> {
  return getVisibleMap(page).evaluate(({ map }: PreviewMapElement) => {
    const { lat, lng } = map.getCenter();
    return { lat, lon: lng, zoom: map.getZoom() };
  });
}

async function clickMap(page: Page, position: Position, button: 'left' | 'right'): Promise<void> {
  const point = await getVisibleMap(page).evaluate(({ map }: PreviewMapElement, { lat, lon }) => {
    const { x, y } = map.project([lon, lat]);
    return { x, y };
  }, position);
  await getVisibleMap(page).click({ position: point, button });
}

export function pressMap(page: Page, position: Position): Promise<void> {
  return clickMap(page, position, 'left');
}

/** A right click, which unlike a held button does not depend on timers. */
export function longPressMap(page: Page, position: Position): Promise<void> {
  return clickMap(page, position, 'right');
}

/** The properties of the overlay's features that are drawn now, once for each layer. Use it with `expect.poll`. */
export function queryRenderedFeatures(page: Page, overlayId: string): Promise<Record<string, unknown>[]> {
  return getVisibleMap(page).evaluate(
    ({ map }: PreviewMapElement, sourceId) =>
      map
        .queryRenderedFeatures()
        .filter((feature) => feature.source === sourceId)
        .map((feature) => ({ ...feature.properties })),
    overlayId,
  );
}
