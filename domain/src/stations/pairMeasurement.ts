import {
  calculatePressureDifference,
  PAIR_READING_AGE_LIMIT_MS,
  type CurrentPressureDifference,
  type PairSide,
} from './pressureDifference';
import type { PressureReduction, Reading } from './reading';
import { getReadingAgeMs } from './readingAge';
import type { Station, StationWithReading } from './station';
import type { StationPair } from './stationPair';

const PAIR_SIDES: PairSide[] = ['north', 'south'];
const LABEL_SEPARATOR = /\s*[–—−]\s*|\s+-\s+/;

export type PairNames = Record<PairSide, string>;

/** Why a pair has no current difference. */
export type StalePairCause =
  | { type: 'oldReading'; side: PairSide; ageMs: number }
  | { type: 'missingPressure'; side: PairSide }
  | { type: 'differentReduction' };

export interface CurrentPairMeasurement extends CurrentPressureDifference {
  names: PairNames;
  /** The time of the older reading. */
  measuredAtMs: number;
  pressureReduction: PressureReduction;
}

export interface StalePairMeasurement {
  status: 'stale';
  names: PairNames;
  cause: StalePairCause;
}

export type PairMeasurement = CurrentPairMeasurement | StalePairMeasurement;

/**
 * Short names such as "Zürich" for "Zürich / Kloten". A part of the label counts only if the station's name contains
 * it, so a label typed south first cannot name the wrong side as higher.
 */
export function getPairNames(pair: StationPair, stations: Station[]): PairNames {
  const labelParts = pair.label.split(LABEL_SEPARATOR).filter((part) => part !== '');

  function getShortName(stationId: string, candidates: string[]): string {
    const station = stations.find(({ id }) => id === stationId);
    if (!station) {
      return candidates[0] ?? stationId;
    }
    return candidates.find((candidate) => station.name.includes(candidate)) ?? station.name;
  }

  return {
    north: getShortName(pair.northStationId, labelParts),
    south: getShortName(pair.southStationId, [...labelParts].reverse()),
  };
}

function findStaleCause(readings: Record<PairSide, Reading | null>, nowMs: number): StalePairCause {
  for (const side of PAIR_SIDES) {
    const reading = readings[side];
    if (reading === null || reading.pressureHpa === null) {
      return { type: 'missingPressure', side };
    }
    const ageMs = getReadingAgeMs(reading, nowMs);
    if (ageMs >= PAIR_READING_AGE_LIMIT_MS) {
      return { type: 'oldReading', side, ageMs };
    }
  }
  return { type: 'differentReduction' };
}

/** A pair's difference from the latest readings, with what a screen says about it. */
export function getPairMeasurement(pair: StationPair, stations: StationWithReading[], nowMs: number): PairMeasurement {
  const findReading = (stationId: string) => stations.find(({ id }) => id === stationId)?.reading ?? null;
  const northReading = findReading(pair.northStationId);
  const southReading = findReading(pair.southStationId);
  const names = getPairNames(pair, stations);
  const { thresholdsHpa } = pair;
  const difference = calculatePressureDifference({ northReading, southReading, thresholdsHpa, nowMs });

  if (difference.status === 'stale' || !northReading?.pressureReduction || !southReading) {
    return { status: 'stale', names, cause: findStaleCause({ north: northReading, south: southReading }, nowMs) };
  }
  return {
    ...difference,
    names,
    measuredAtMs: Math.min(northReading.time, southReading.time),
    pressureReduction: northReading.pressureReduction,
  };
}
