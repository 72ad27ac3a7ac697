import {
  createCloudColorScale,
  createTemperatureColorScale,
  PRECIPITATION_COLOR_SCALE,
  WIND_COLOR_SCALE,
  type ColorScale,
} from './colorScales';
import type { ForecastProductId } from './forecastProducts';

/** `surface` is 10 m above the ground. The others are metres above sea level. */
export const WIND_MAP_ALTITUDES = ['surface', '1000', '1500', '2000', '3000', '4000', '5000'] as const;
export type WindMapAltitude = (typeof WIND_MAP_ALTITUDES)[number];

export type ForecastQuantity = 'precipitation' | 'cloudCover' | 'temperature' | 'thetaE' | 'pressure' | 'wind';

interface LayerSource {
  productId: ForecastProductId;
  fieldId: string;
  quantity: ForecastQuantity;
}

export interface ForecastImageLayer extends LayerSource {
  type: 'image';
  colorScale: ColorScale;
  imageWidthPx: number;
}

export interface ForecastIsolineLayer extends LayerSource {
  type: 'isolines';
  /** In the quantity's unit. */
  isolineInterval: number;
}

export type ForecastLayer = ForecastImageLayer | ForecastIsolineLayer;

/** Colour bands need sharp edges. Clouds are soft, so the map can enlarge a much smaller image. */
const BAND_IMAGE_WIDTH_PX = 1200;
const CLOUD_IMAGE_WIDTH_PX = 480;

function createImageLayer(
  productId: ForecastProductId,
  fieldId: string,
  quantity: ForecastQuantity,
  colorScale: ColorScale,
): ForecastImageLayer {
  const imageWidthPx = quantity === 'cloudCover' ? CLOUD_IMAGE_WIDTH_PX : BAND_IMAGE_WIDTH_PX;
  return { type: 'image', productId, fieldId, quantity, colorScale, imageWidthPx };
}

function createIsolineLayer(quantity: ForecastQuantity, isolineInterval: number): ForecastIsolineLayer {
  return { type: 'isolines', productId: 'europe', fieldId: quantity, quantity, isolineInterval };
}

function createPrecipitationLayer(productId: ForecastProductId): ForecastImageLayer {
  return createImageLayer(productId, 'precipitation', 'precipitation', PRECIPITATION_COLOR_SCALE);
}

function createWindLayer(altitude: WindMapAltitude): ForecastImageLayer {
  return createImageLayer('alps', `wind-${altitude}`, 'wind', WIND_COLOR_SCALE);
}

/** One descriptor for each layer. The backend renders the frames from it, and the app draws the legend from it. */
export const FORECAST_LAYERS = {
  europePrecipitation: createPrecipitationLayer('europe'),
  totalClouds: createImageLayer('europe', 'totalClouds', 'cloudCover', createCloudColorScale('#8A929C', 0.85)),
  temperature: createImageLayer('europe', 'temperature', 'temperature', createTemperatureColorScale(-20, 2)),
  thetaE: createImageLayer('europe', 'thetaE', 'thetaE', createTemperatureColorScale(0, 3)),
  isotherms: createIsolineLayer('temperature', 5),
  isobars: createIsolineLayer('pressure', 4),
  radar: createPrecipitationLayer('radar'),
  alpsPrecipitation: createPrecipitationLayer('alps'),
  lowClouds: createImageLayer('alps', 'lowClouds', 'cloudCover', createCloudColorScale('#59626E', 0.62)),
  middleClouds: createImageLayer('alps', 'middleClouds', 'cloudCover', createCloudColorScale('#9F86E6', 0.55)),
  highClouds: createImageLayer('alps', 'highClouds', 'cloudCover', createCloudColorScale('#45C4D0', 0.45)),
  'wind-surface': createWindLayer('surface'),
  'wind-1000': createWindLayer('1000'),
  'wind-1500': createWindLayer('1500'),
  'wind-2000': createWindLayer('2000'),
  'wind-3000': createWindLayer('3000'),
  'wind-4000': createWindLayer('4000'),
  'wind-5000': createWindLayer('5000'),
};
export type ForecastLayerId = keyof typeof FORECAST_LAYERS;

export function isForecastLayerId(value: unknown): value is ForecastLayerId {
  return Object.keys(FORECAST_LAYERS).some((layerId) => layerId === value);
}
