import {
  convertVectorToWind,
  FORECAST_LAYERS,
  isInsideBounds,
  sampleField,
  sampleWindField,
  type Position,
} from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import type { Frame, FrameLayer } from '@/core/models/ForecastMap/ForecastMap';
import { useFormatters } from '@/hooks/useFormatters';
import { formatNumber } from '@/utils/formatNumbers';

import { getMissingCellCause, QUANTITY_UNITS } from '../text/layerTexts';

/** The frame's values at `position` with one line for each layer, or null if there is nothing to show. */
export function usePointValues(frame: Frame | undefined, position: Position | null): string | null {
  const { t } = useTranslation('forecasts');
  const { formatDirection } = useFormatters();

  function formatWind({ field }: FrameLayer, point: Position): string {
    const vector = sampleWindField(field, point);
    const wind = vector && convertVectorToWind(vector);
    const speed = `${formatNumber(wind?.windKmh)} ${QUANTITY_UNITS.wind}`;
    return wind && Math.round(wind.windKmh) > 0 ? `${formatDirection(wind.dirDeg)} ${speed}` : speed;
  }

  function formatLayerValue(layer: FrameLayer, point: Position): string {
    const { layerId, field } = layer;
    const descriptor = FORECAST_LAYERS[layerId];
    const value = sampleField(field, point);
    const missingCellCause = getMissingCellCause(layerId);
    if (value === null && missingCellCause !== null) {
      return t(`missingCells.${missingCellCause}`);
    }
    if (descriptor.quantity === 'wind') {
      return formatWind(layer, point);
    }
    const decimalCount = descriptor.type === 'image' ? descriptor.colorScale.decimalCount : 0;
    return `${t(`layers.${layerId}`)} ${formatNumber(value, decimalCount)} ${QUANTITY_UNITS[descriptor.quantity]}`;
  }

  if (!frame || frame.layers.length === 0 || !position) {
    return null;
  }
  if (!frame.layers.every(({ field }) => isInsideBounds(position, field.grid.bounds))) {
    return t('missingCells.outsideRegion');
  }
  return frame.layers.map((layer) => formatLayerValue(layer, position)).join('\n');
}
