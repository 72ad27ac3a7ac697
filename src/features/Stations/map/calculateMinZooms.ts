import { projectToMercator, type Position } from '@favonio/domain';

/** MapLibre's world is this wide at zoom 0. */
const WORLD_SIZE_DP = 512;
/** Two visible pins are at least one cell apart. */
const CELL_SIZE_DP = 34;
const FIRST_ZOOM = 4;
/** From this zoom on, every pin is visible. */
const LAST_ZOOM = 13;
/** Exceeds the number of cells across the world at LAST_ZOOM. */
const ROW_STRIDE = 2 ** 18;
const NEIGHBOUR_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap((rowOffset) => [
  rowOffset - 1,
  rowOffset,
  rowOffset + 1,
]);

interface Pin {
  x: number;
  y: number;
  minZoom: number;
}

function getCellIndex({ x, y }: Pin, zoom: number): number {
  const cellCount = (WORLD_SIZE_DP * 2 ** zoom) / CELL_SIZE_DP;
  return Math.floor(y * cellCount) * ROW_STRIDE + Math.floor(x * cellCount);
}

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
