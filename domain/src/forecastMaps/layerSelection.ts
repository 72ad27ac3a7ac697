import type { ForecastLayerId, WindMapAltitude } from './forecastLayers';
import type { ForecastProductId } from './forecastProducts';

export const FORECAST_REGIONS = ['europe', 'regional'] as const;
export type ForecastRegion = (typeof FORECAST_REGIONS)[number];

export const EUROPE_OPTIONS = ['precipitation', 'clouds', 'isobars', 'temperature', 'thetaE'] as const;
export type EuropeOption = (typeof EUROPE_OPTIONS)[number];

export const REGIONAL_OPTIONS = ['radar', 'precipitation', 'clouds', 'wind'] as const;
export const CLOUD_LEVELS = ['all', 'low', 'middle', 'high'] as const;

export interface ForecastSelection {
  region: ForecastRegion;
  europeOptions: EuropeOption[];
  regionalOption: (typeof REGIONAL_OPTIONS)[number];
  cloudLevel: (typeof CLOUD_LEVELS)[number];
  windAltitude: WindMapAltitude;
}

/** Temperature and theta-E colour the whole map, so they would make precipitation and clouds unreadable. */
const CONFLICTING_OPTIONS: Record<EuropeOption, EuropeOption[]> = {
  precipitation: ['temperature', 'thetaE'],
  clouds: ['temperature', 'thetaE'],
  isobars: [],
  temperature: ['precipitation', 'clouds'],
  thetaE: ['precipitation', 'clouds'],
};

/** The last option cannot be removed, because an empty map would look like fair weather. */
export function toggleEuropeOption(options: EuropeOption[], toggledOption: EuropeOption): EuropeOption[] {
  if (options.includes(toggledOption)) {
    return options.length > 1 ? options.filter((option) => option !== toggledOption) : options;
  }
  return [...options.filter((option) => !CONFLICTING_OPTIONS[toggledOption].includes(option)), toggledOption];
}

function listEuropeLayerIds(options: EuropeOption[]): ForecastLayerId[] {
  const layersInDrawingOrder: { option: EuropeOption; layerId: ForecastLayerId }[] = [
    { option: 'thetaE', layerId: 'thetaE' },
    { option: 'temperature', layerId: options.includes('thetaE') ? 'isotherms' : 'temperature' },
    { option: 'clouds', layerId: 'totalClouds' },
    { option: 'precipitation', layerId: 'europePrecipitation' },
    { option: 'isobars', layerId: 'isobars' },
  ];
  return layersInDrawingOrder.filter(({ option }) => options.includes(option)).map(({ layerId }) => layerId);
}

/** In drawing order, bottom first. All of them belong to the selected product. */
export function listSelectedLayerIds(selection: ForecastSelection): ForecastLayerId[] {
  if (selection.region === 'europe') {
    return listEuropeLayerIds(selection.europeOptions);
  }
  const { regionalOption, cloudLevel, windAltitude } = selection;
  switch (regionalOption) {
    case 'radar':
      return ['radar'];
    case 'precipitation':
      return ['alpsPrecipitation'];
    case 'clouds':
      // Low cloud matters most to a pilot, so it is drawn on top.
      return cloudLevel === 'all' ? ['highClouds', 'middleClouds', 'lowClouds'] : [`${cloudLevel}Clouds`];
    case 'wind':
      return [`wind-${windAltitude}`];
  }
}

export function getSelectedProductId({ region, regionalOption }: ForecastSelection): ForecastProductId {
  if (region === 'europe') {
    return 'europe';
  }
  return regionalOption === 'radar' ? 'radar' : 'alps';
}
