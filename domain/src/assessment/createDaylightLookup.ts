import { getTimes } from 'suncalc';

import type { Position } from '../geometry';

/** Within such a cell, sunrise and sunset differ by about a minute from the centre's. */
const CELL_SIZE_DEG = 0.5;

export interface Daylight {
  sunriseMs: number;
  sunsetMs: number;
}

function roundToCell(angleDeg: number): number {
  return Math.round(angleDeg / CELL_SIZE_DEG) * CELL_SIZE_DEG;
}

/** Returns a memoised function for the daylight on the day of `noonMs`. */
export function createDaylightLookup(noonMs: number): (position: Position) => Daylight {
  const daylightByCell = new Map<string, Daylight>();

  function calculateDaylight(lat: number, lon: number): Daylight {
    const { sunrise, sunset } = getTimes(new Date(noonMs), lat, lon);
    return { sunriseMs: sunrise?.getTime() ?? noonMs, sunsetMs: sunset?.getTime() ?? noonMs };
  }

  return (position) => {
    const lat = roundToCell(position.lat);
    const lon = roundToCell(position.lon);
    const cellKey = `${lat},${lon}`;
    const daylight = daylightByCell.get(cellKey) ?? calculateDaylight(lat, lon);
    daylightByCell.set(cellKey, daylight);
    return daylight;
  };
}
