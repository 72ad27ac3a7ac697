import { useTranslation } from 'react-i18next';

import { MapCaption } from '@/components/map/MapCaption';
import { MIN_AIRSPACE_ZOOM } from '@/features/Airspace/map/createAirspaceOverlay';

import { useLayerStore } from '../../stores/layerStore';

/** Says so whenever the airspace layer is on but does not draw every zone. */
export function AirspaceCaption({ zoom }: { zoom: number }) {
  const { t } = useTranslation('liveMap');
  const { airspace: isEnabled, airspaceBelowM } = useLayerStore();
  if (!isEnabled) {
    return null;
  }
  if (zoom < MIN_AIRSPACE_ZOOM) {
    return <MapCaption text={t('status.zoomForAirspace')} />;
  }
  return airspaceBelowM !== null && <MapCaption text={t('status.airspaceHidden', { altitudeM: airspaceBelowM })} />;
}
