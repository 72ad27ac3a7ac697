import { useTranslation } from 'react-i18next';

import { MIN_OBSTACLE_ZOOM } from '@/features/Airspace/map/createObstacleOverlay';

import { useLayerStore } from '../../stores/layerStore';
import { StatusPill } from './StatusPill';

export function ObstacleZoomHint({ zoom }: { zoom: number }) {
  const { t } = useTranslation('liveMap');
  const areObstaclesEnabled = useLayerStore((settings) => settings.obstacles);
  if (!areObstaclesEnabled || zoom >= MIN_OBSTACLE_ZOOM) {
    return null;
  }
  return <StatusPill icon="zoom-in" message={t('status.zoomForObstacles')} />;
}
