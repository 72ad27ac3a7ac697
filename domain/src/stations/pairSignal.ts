import {
  FOEHN_TENDENCY_HPA,
  getFoehnDirection,
  type CurrentPressureDifference,
  type FoehnDirection,
} from './pressureDifference';
import type { PairType } from './stationPair';

export type PairSignal =
  `${FoehnDirection}Foehn` | `${FoehnDirection}FoehnTendency` | 'noFoehnSignal' | 'bise' | 'westWind' | 'noBiseSignal';

/** The wind that a measured difference indicates. A Bise pair never indicates Föhn. */
export function getPairSignal(pairType: PairType, difference: CurrentPressureDifference): PairSignal {
  const { differenceHpa, thresholdLevel, higherPressureSide } = difference;
  if (pairType === 'bise') {
    if (thresholdLevel === 'none') {
      return 'noBiseSignal';
    }
    return higherPressureSide === 'north' ? 'bise' : 'westWind';
  }
  if (higherPressureSide === null) {
    return 'noFoehnSignal';
  }
  const direction = getFoehnDirection(higherPressureSide);
  if (thresholdLevel !== 'none') {
    return `${direction}Foehn`;
  }
  return Math.abs(differenceHpa) >= FOEHN_TENDENCY_HPA ? `${direction}FoehnTendency` : 'noFoehnSignal';
}
