import { MINUTE_MS } from '@favonio/domain';

import { useClockValue } from '@/hooks/useNowMs';

/** The right edge of a chart that ends now. It advances once a minute and always includes `newestTimeMs`. */
export function useChartEndMs(newestTimeMs = 0): number {
  return useClockValue((nowMs) => Math.max(Math.floor(nowMs / MINUTE_MS) * MINUTE_MS, newestTimeMs));
}
