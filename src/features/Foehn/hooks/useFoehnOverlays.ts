import type { FoehnForecast, FoehnLevel } from '@favonio/domain';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import likelyPin from '@/assets/map/foehnPin-likely.png';
import neutralPin from '@/assets/map/foehnPin-neutral.png';
import possiblePin from '@/assets/map/foehnPin-possible.png';
import { createLabelledPinOverlay } from '@/components/map/createLabelledPinOverlay';
import type { MapOverlay } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';
import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';

import { formatFoehnTitle } from '../text/foehnLabels';
import { useCurrentFoehnForecast } from './useCurrentFoehnForecast';

const IMAGES = { 'foehnPin-neutral': neutralPin, 'foehnPin-possible': possiblePin, 'foehnPin-likely': likelyPin };

const IMAGE_NAMES: Record<FoehnLevel, keyof typeof IMAGES> = {
  unknown: 'foehnPin-neutral',
  none: 'foehnPin-neutral',
  possible: 'foehnPin-possible',
  likely: 'foehnPin-likely',
};

function createFoehnOverlay(forecast: FoehnForecast, t: TFunction<'foehn'>): MapOverlay {
  const pins = forecast.pairs.flatMap(({ pair, midpoint, indicator }, pairIndex) => {
    if (!midpoint) {
      return [];
    }
    const label = formatFoehnTitle(indicator, t);
    return { ...midpoint, id: pair.id, imageName: IMAGE_NAMES[indicator.level], label, isInOverview: pairIndex === 0 };
  });
  return createLabelledPinOverlay({ id: 'foehnPoints', pins, images: IMAGES, textColor: palette.neutral900 });
}

/** A point for each Föhn pair, halfway between its stations. */
export function useFoehnOverlays(): Resource<MapOverlay[]> {
  const { t } = useTranslation('foehn');
  const createOverlays = useCallback((forecast: FoehnForecast) => [createFoehnOverlay(forecast, t)], [t]);
  return useDerivedResource(useCurrentFoehnForecast(), createOverlays);
}
