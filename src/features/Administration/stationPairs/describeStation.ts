import type { StationWithReading } from '@favonio/domain';
import type { TFunction } from 'i18next';

import { formatNumber } from '@/utils/formatNumbers';

/** "426 m · QFF": the altitude, and the way in which the station reduces its pressure to sea level. */
export function describeStation(t: TFunction<'administration'>, { altitudeM, reading }: StationWithReading): string {
  return `${formatNumber(altitudeM)} m · ${t(`pairs.reductions.${reading?.pressureReduction ?? 'none'}`)}`;
}
