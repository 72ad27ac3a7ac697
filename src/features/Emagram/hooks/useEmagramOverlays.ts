import type { EmagramPoint } from '@favonio/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import emagramPin from '@/assets/map/emagramPin.png';
import { createLabelledPinOverlay } from '@/components/map/createLabelledPinOverlay';
import type { MapOverlay } from '@/components/map/MapOverlay';
import { palette } from '@/constants/colors';
import type { Resource } from '@/core/cache/Resource';
import { useDerivedResource } from '@/core/cache/useDerivedResource';
import { useEmagramPoints } from '@/core/models/EmagramPoint/EmagramPoint';

const IMAGES = { emagramPin };

function createEmagramOverlay(points: EmagramPoint[], label: string): MapOverlay {
  const pins = points.map((point) => ({ ...point, imageName: 'emagramPin', label }));
  return createLabelledPinOverlay({ id: 'emagramPoints', pins, images: IMAGES, textColor: palette.indigo600 });
}

export function useEmagramOverlays(): Resource<MapOverlay[]> {
  const { t } = useTranslation('emagram');
  const createOverlays = useCallback((points: EmagramPoint[]) => [createEmagramOverlay(points, t('title'))], [t]);
  return useDerivedResource(useEmagramPoints(), createOverlays);
}
