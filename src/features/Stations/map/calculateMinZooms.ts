import { projectToMercator, type MercatorPoint, type Position } from '@favonio/domain';

import { getCellIndex, NEIGHBOUR_OFFSETS } from './pinGrid';

const FIRST_ZOOM = 4;
/** From this zoom on, every pin is visible. */
const LAST_ZOOM = 13;

interface Pin extends MercatorPoint {
  minZoom: number;
}

/** Two visible pins are at least one cell apart. */
function addPinsAtZoom(pins: Pin[], zoom: number): void {
  const occupiedCells = new Set(pins.filter((pin) => pin.minZoom < zoom).map((pin) => getCellIndex(pin, zoom)));
  for (const pin of pins.filter(({ minZoom }) => minZoom > zoom)) {
    const cellIndex = getCellIndex(pin, zoom);
    if (!NEIGHBOUR_OFFSETS.some((offset) => occupiedCells.has(cellIndex + offset))) {
      pin.minZoom = zoom;
      occupiedCells.add(cellIndex);
    }
  }
}

/**
 * The zoom from which each position's pin has room. Earlier positions take precedence. MapLibre's collision handling
 * decides per layer, so it could keep a label or a gust dot whose arrow it hides.
 */
export function calculateMinZooms(positions: Position[]): number[] {
  const pins = positions.map((position) => ({ ...projectToMercator(position), minZoom: LAST_ZOOM }));
  for (let zoom = FIRST_ZOOM; zoom < LAST_ZOOM; zoom += 1) {
    addPinsAtZoom(pins, zoom);
  }
  return pins.map((pin) => pin.minZoom);
}
