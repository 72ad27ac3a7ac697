import type { ForecastLayerId, ForecastRegion } from '@favonio/domain';

import { darkColors, lightColors, palette } from '@/constants/colors';

const LIGHT_MAP_COLORS = {
  sea: '#D7E7F1',
  land: '#FAF9F0',
  coast: '#46627A',
  border: '#2E2A3D',
  isoline: '#374151',
  label: palette.neutral900,
  labelHalo: palette.white,
  noData: lightColors.divider,
};

export type MapColors = Record<keyof typeof LIGHT_MAP_COLORS, string>;

const DARK_MAP_COLORS: MapColors = {
  sea: '#0F1D29',
  land: '#252E28',
  coast: '#93A9BA',
  border: '#A9A6B8',
  isoline: '#D1D5DB',
  label: darkColors.textPrimary,
  labelHalo: darkColors.background,
  noData: darkColors.surfaceMuted,
};

/** The regional base map and the temperature colours stay bright in the dark theme, so lines on them stay dark. */
const DIMMED_MAP_COLORS: MapColors = { ...LIGHT_MAP_COLORS, noData: DARK_MAP_COLORS.noData };

export function getMapColors(region: ForecastRegion, layerIds: ForecastLayerId[], isDarkTheme: boolean): MapColors {
  if (!isDarkTheme) {
    return LIGHT_MAP_COLORS;
  }
  const isBrightMap = region === 'regional' || layerIds.includes('temperature') || layerIds.includes('thetaE');
  return isBrightMap ? DIMMED_MAP_COLORS : DARK_MAP_COLORS;
}
