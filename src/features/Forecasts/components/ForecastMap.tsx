import type { Position } from '@favonio/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapViewHandle, MapViewport } from '@/components/map/MapViewProps';
import { useServices } from '@/core/services/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';

import { useForecastOverlays } from '../hooks/useForecastOverlays';
import type { ForecastView } from '../hooks/useForecastView';
import { usePointValues } from '../hooks/usePointValues';
import { CAMERA_LIMITS, REGION_CAMERAS } from '../map/regionCameras';

export function ForecastMap({ view }: { view: ForecastView }) {
  const { t } = useTranslation('forecasts');
  const { formatTime } = useFormatters();
  const { MapView } = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [tappedPosition, setTappedPosition] = useState<Position | null>(null);
  const { frame, selection } = view;
  const pointValues = usePointValues(frame, tappedPosition);
  const overlays = useForecastOverlays(view, { viewport, tappedPosition, pointValues });
  const camera = REGION_CAMERAS[selection.region];

  useEffect(() => mapRef.current?.moveCamera(camera), [camera]);

  function describeMap(): string {
    if (!frame?.layers.length) {
      return t('map.empty');
    }
    const layers = frame.layers.map(({ layerId }) => t(`layers.${layerId}`)).join(', ');
    const summary = t('map.summary', { layers, time: formatTime(frame.time, 'weekdayDateAndTime') });
    return pointValues ? `${summary} ${t('map.pointValues', { values: pointValues })}` : summary;
  }

  return (
    <MapView
      ref={mapRef}
      testID="forecast-map"
      accessibilityLabel={describeMap()}
      overlays={overlays}
      initialCamera={camera}
      {...CAMERA_LIMITS}
      onViewportChange={setViewport}
      onPress={setTappedPosition}
      onFeaturePress={() => setTappedPosition(null)}
    />
  );
}
