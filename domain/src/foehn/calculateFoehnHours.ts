import { roundToDecimals } from '../common';
import { calculatePressureDifferenceAloft, type PressureSurface } from '../meteorology';
import type { FoehnHour } from './foehnForecast';

/** The forecast pressure field above one station. */
export interface PressureHour {
  time: number;
  seaLevelPressureHpa: number | null;
  hpa850: PressureSurface | null;
  hpa700: PressureSurface | null;
}

function subtractAtSeaLevel(southHpa: number | null, northHpa: number | null): number | null {
  return southHpa === null || northHpa === null ? null : roundToDecimals(southHpa - northHpa, 1);
}

function subtractAloft(levelHpa: number, south: PressureSurface | null, north: PressureSurface | null): number | null {
  return south && north && roundToDecimals(calculatePressureDifferenceAloft({ levelHpa, south, north }), 1);
}

/** South minus north, for each hour that both series contain. */
export function calculateFoehnHours(series: { south: PressureHour[]; north: PressureHour[] }): FoehnHour[] {
  const northByTime = new Map(series.north.map((hour) => [hour.time, hour]));
  return series.south.flatMap((south) => {
    const north = northByTime.get(south.time);
    if (!north) {
      return [];
    }
    return {
      time: south.time,
      surface: subtractAtSeaLevel(south.seaLevelPressureHpa, north.seaLevelPressureHpa),
      hpa850: subtractAloft(850, south.hpa850, north.hpa850),
      hpa700: subtractAloft(700, south.hpa700, north.hpa700),
    };
  });
}
