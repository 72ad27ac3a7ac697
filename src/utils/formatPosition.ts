import type { Position } from '@favonio/domain';

import { formatNumber } from './formatNumbers';

/** About ten metres. */
const DECIMAL_COUNT = 4;

/** "46.7120° N, 7.8759° E", with the hemisphere letters that aviation uses in every language. */
export function formatPosition({ lat, lon }: Position): string {
  const latitude = `${formatNumber(Math.abs(lat), DECIMAL_COUNT)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${formatNumber(Math.abs(lon), DECIMAL_COUNT)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
