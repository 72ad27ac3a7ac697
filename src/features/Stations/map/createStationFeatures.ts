import {
  getDownwindDeg,
  getReadingState,
  getWindLevel,
  selectWindStations,
  type StationWithReading,
  type WindStation,
} from '@favonio/domain';
import type { FeatureCollection } from 'geojson';

import { getWindColors } from '@/constants/windScale';
import { formatMeanAndGust } from '@/utils/formatNumbers';

import { calculateMinZooms } from './calculateMinZooms';

const STALE_PRIORITY = -1;

function createPinProperties({ id, reading }: WindStation, isStale: boolean) {
  return {
    id,
    isStale,
    // The parentheses mark a stale reading for those who cannot tell grey from a pale colour.
    label: isStale ? `(${formatMeanAndGust(reading)})` : formatMeanAndGust(reading),
    arrowImage: `stationArrow-${isStale ? 'stale' : getWindLevel(reading.windKmh, 'mean')}`,
    meanColor: getWindColors(isStale ? null : reading.windKmh, 'mean').fill,
    ...(reading.dirDeg !== null && { rotationDeg: getDownwindDeg(reading.dirDeg) }),
    ...(reading.gustKmh !== null && !isStale && { gustColor: getWindColors(reading.gustKmh, 'gust').fill }),
  };
}

/** One point per visible station. Where pins would overlap, the strongest current wind stays. */
export function createStationFeatures(stations: StationWithReading[], nowMs: number): FeatureCollection {
  const pins = selectWindStations(stations, nowMs)
    .map((station) => {
      const isStale = getReadingState(station.reading, nowMs) === 'stale';
      const priority = isStale ? STALE_PRIORITY : (station.reading.gustKmh ?? station.reading.windKmh);
      return { station, isStale, priority };
    })
    .sort((first, second) => second.priority - first.priority);
  const minZooms = calculateMinZooms(pins.map((pin) => pin.station));

  return {
    type: 'FeatureCollection',
    features: pins.map(({ station, isStale }, pinIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [station.lon, station.lat] },
      properties: { ...createPinProperties(station, isStale), minZoom: minZooms[pinIndex], sortKey: pinIndex },
    })),
  };
}
