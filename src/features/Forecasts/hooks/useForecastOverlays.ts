import { FORECAST_LAYERS, FORECAST_PRODUCTS, type Position } from '@favonio/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { MapOverlay } from '@/components/map/MapOverlay';
import type { MapViewport } from '@/components/map/MapViewProps';
import { useBaseMapOverlay } from '@/components/map/useBaseMapOverlay';
import { useIsDarkTheme } from '@/hooks/useThemeColors';

import { createCityOverlay } from '../map/createCityOverlay';
import { createFrameOverlays } from '../map/createFrameOverlays';
import { createGeographyOverlays } from '../map/createGeographyOverlays';
import { createNoDataOverlay } from '../map/createNoDataOverlay';
import { createPointValueOverlay } from '../map/createPointValueOverlay';
import { createWindArrowOverlay } from '../map/createWindArrowOverlay';
import { listCities } from '../map/listCities';
import { getMapColors } from '../map/mapColors';
import type { ForecastView } from './useForecastView';

interface MapInteraction {
  viewport: MapViewport | null;
  tappedPosition: Position | null;
  pointValues: string | null;
}

/** Each group is memoised on its own, so that a new frame serialises neither the geography nor the cities again. */
export function useForecastOverlays(
  { selection: { region }, productId, frame, legendLayerIds }: ForecastView,
  { viewport, tappedPosition, pointValues }: MapInteraction,
): MapOverlay[] {
  const { t } = useTranslation('forecasts');
  const { fontScale } = useWindowDimensions();
  const colors = getMapColors(region, legendLayerIds, useIsDarkTheme());
  const baseMap = useBaseMapOverlay('greyMap');
  const dataBounds = frame?.layers.length ? FORECAST_PRODUCTS[productId].bounds : null;
  const windField = frame?.layers.find(({ layerId }) => FORECAST_LAYERS[layerId].quantity === 'wind')?.field;

  const geography = useMemo(
    () => [
      ...(region === 'regional' ? [baseMap] : []),
      ...createGeographyOverlays(region, colors),
      createCityOverlay(listCities(region, t), colors),
    ],
    [region, baseMap, colors, t],
  );
  const noData = useMemo(() => createNoDataOverlay(dataBounds, colors), [dataBounds, colors]);
  const fields = useMemo(() => (frame ? createFrameOverlays(frame, colors, t) : []), [frame, colors, t]);
  const windArrows = useMemo(
    () => (windField && viewport ? [createWindArrowOverlay(windField, viewport)] : []),
    [windField, viewport],
  );
  const pointValue = useMemo(
    () => (tappedPosition && pointValues ? [createPointValueOverlay(tappedPosition, pointValues, fontScale)] : []),
    [tappedPosition, pointValues, fontScale],
  );

  return useMemo(
    () => [...geography, noData, ...fields, ...windArrows, ...pointValue],
    [geography, noData, fields, windArrows, pointValue],
  );
}
