import { READING_HISTORY_DURATION_MS, type PairSeriesPoint, type StationPair } from '@favonio/domain';
import { useCallback } from 'react';

import { useChartEndMs } from '@/components/charts/useChartEndMs';
import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { usePairSeries } from '@/core/models/Station/Station';

/** `value` is north minus south in hPa. */
interface TrendPoint {
  timeMs: number;
  value: number;
}

export interface Trend {
  startMs: number;
  endMs: number;
  points: TrendPoint[];
  firstPoint: TrendPoint;
  lastPoint: TrendPoint;
  /** The sign of the values that a chart draws upwards: south Föhn is up, and so is Bise. */
  upwardSign: 1 | -1;
}

/** A pair's last 24 hours, ready to draw. The data is null if they have no measurement. */
export function usePairTrend(pair: StationPair): Resource<Trend | null> {
  const series = usePairSeries(pair);
  const endMs = useChartEndMs(series.data?.at(-1)?.timeMs);
  const upwardSign = pair.pairType === 'foehn' ? -1 : 1;

  const createTrend = useCallback(
    (seriesPoints: PairSeriesPoint[]): Trend | null => {
      const startMs = endMs - READING_HISTORY_DURATION_MS;
      const points = seriesPoints
        .filter(({ timeMs }) => timeMs >= startMs)
        .map(({ timeMs, differenceHpa }) => ({ timeMs, value: differenceHpa }));
      const firstPoint = points.at(0);
      const lastPoint = points.at(-1);
      return firstPoint && lastPoint ? { startMs, endMs, points, firstPoint, lastPoint, upwardSign } : null;
    },
    [endMs, upwardSign],
  );
  return useDerivedResource(series, createTrend);
}
