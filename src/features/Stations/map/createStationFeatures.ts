import {
  getDownwindDeg,
  getReadingState,
  getWindLevel,
  selectWindStations,
  type StationWithReading,
  type WindStation,
} from '@favonio/domain';
import type { FeatureCollection } from 'geojson';

import { createPointFeature } from '@/components/map/mapCoordinates';
import { getWindColors } from '@/constants/windScale';
import { formatMeanAndGust } from '@/utils/formatNumbers';

import { calculateMinZooms } from './calculateMinZooms';
import { listPinPlacements, type SiteGrid } from './pinPlacements';

const STALE_PRIORITY = -1;

function createPinProperties({ id, reading }: WindStation, isStale: boolean) {
  const meanColors = getWindColors(isStale ? null : reading.windKmh, 'mean');
  return {
    id,
    isStale,
    // The parentheses mark a stale reading for those who cannot tell grey from a pale colour.
    label: isStale ? `(${formatMeanAndGust(reading)})` : formatMeanAndGust(reading),
    arrowImage: `stationArrow-${isStale ? 'stale' : getWindLevel(reading.windKmh, 'mean')}`,
    meanColor: meanColors.fill,
    gustOutlineColor: meanColors.text,
    ...(reading.dirDeg !== null && { rotationDeg: getDownwindDeg(reading.dirDeg) }),
    ...(reading.gustKmh !== null && !isStale && { gustColor: getWindColors(reading.gustKmh, 'gust').fill }),
  };
}

/** One point per visible station and placement. Where pins would overlap, the strongest current wind stays. */
export function createStationFeatures(
  stations: StationWithReading[],
  nowMs: number,
  siteGrid: SiteGrid,
): FeatureCollection {
  const pins = selectWindStations(stations, nowMs)
    .map((station) => {
      const isStale = getReadingState(station.reading, nowMs) === 'stale';
      const priority = isStale ? STALE_PRIORITY : (station.reading.gustKmh ?? station.reading.windKmh);
      return { station, isStale, priority };
    })
    .sort((first, second) => second.priority - first.priority);
  const minZooms = calculateMinZooms(pins.map((pin) => pin.station));

  const features = pins.flatMap(({ station, isStale }, pinIndex) => {
    const properties = createPinProperties(station, isStale);
    return listPinPlacements(station, minZooms[pinIndex] ?? 0, siteGrid).map(({ position, minZoom, maxZoom }) =>
      createPointFeature(position, { minZoom, maxZoom, sortKey: pinIndex, ...properties }),
    );
  });
  return { type: 'FeatureCollection', features };
}
