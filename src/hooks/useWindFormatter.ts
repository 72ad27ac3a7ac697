import type { Wind } from '@favonio/domain';

import { formatNumber, MISSING_VALUE } from '@/utils/formatNumbers';

import { useFormatters } from './useFormatters';

/** Formats a forecast wind as "WSW 19", without the unit. */
export function useWindFormatter(): (wind: Wind | null) => string {
  const { formatDirection } = useFormatters();
  return (wind) => (wind ? `${formatDirection(wind.dirDeg)} ${formatNumber(wind.windKmh)}` : MISSING_VALUE);
}
