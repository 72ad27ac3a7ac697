import type { Position } from '@favonio/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBarScrim } from '@/components/map/StatusBarScrim';
import { layout, spacing } from '@/constants/layout';
import type { TabScreenProps } from '@/core/navigation/routes';
import { useServices } from '@/core/services/ServicesContext';
import { AirspaceSheet } from '@/features/Airspace/components/AirspaceSheet';

import { BottomCard } from '../components/BottomCard';
import { LayerSheet } from '../components/layerSheet/LayerSheet';
import { MapControls } from '../components/MapControls';
import { MapSearch } from '../components/search/MapSearch';
import { LayerStatus } from '../components/status/LayerStatus';
import { ObstacleZoomHint } from '../components/status/ObstacleZoomHint';
import { useAirspaceQuery } from '../hooks/useAirspaceQuery';
import { useLiveMapCamera } from '../hooks/useLiveMapCamera';
import { useLiveMapOverlays } from '../hooks/useLiveMapOverlays';
import { useMapLayers } from '../hooks/useMapLayers';
import { useOpenMapFeature } from '../hooks/useOpenMapFeature';
import { useRoutePosition } from '../hooks/useRoutePosition';
import { useTerrainPrefetch } from '../hooks/useTerrainPrefetch';
import { ZOOM_LIMITS } from '../map/cameraLimits';

export function LiveMapScreen(screenProps: TabScreenProps<'LiveMap'>) {
  const { t } = useTranslation('liveMap');
  const { MapView } = useServices();
  // Sheets render in a portal, so they would stay above a screen that is pushed.
  const isFocused = useIsFocused();
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const isSearchOpen = searchQuery !== null;
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);
  const [userPosition, setUserPosition] = useState<Position | null>(null);
  const { mapRef, initialCamera, handleViewportChange, camera } = useLiveMapCamera();
  const { viewport } = camera;
  const { queryPosition, openQuery, closeQuery } = useAirspaceQuery(camera);
  const layers = useMapLayers(viewport);
  const overlays = useLiveMapOverlays(layers, { userPosition, queryPosition });
  const openMapFeature = useOpenMapFeature();

  function showOnMap(position: Position) {
    setSearchQuery(null);
    closeQuery();
    camera.showPosition(position);
  }

  useRoutePosition(screenProps, showOnMap);
  useTerrainPrefetch(viewport);

  function queryMapCenter() {
    setIsLayerSheetOpen(false);
    if (viewport) {
      openQuery(viewport.center);
    }
  }

  return (
    <View style={styles.screen}>
      {/* Toggling aria-hidden on a collapsable view would detach the native map and destroy its surface. */}
      <View collapsable={false} aria-hidden={isSearchOpen} style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          testID="live-map"
          accessibilityLabel={t('mapLabel')}
          overlays={overlays}
          initialCamera={initialCamera}
          {...ZOOM_LIMITS}
          isRotatable
          onViewportChange={handleViewportChange}
          onFeaturePress={openMapFeature}
          onPress={closeQuery}
          onLongPress={openQuery}
        />
      </View>
      <StatusBarScrim />
      {queryPosition === null && (
        <MapSearch
          query={searchQuery}
          center={viewport?.center}
          onQueryChange={setSearchQuery}
          onShowOnMap={showOnMap}
        />
      )}
      {queryPosition === null && !isSearchOpen && (
        <>
          <View style={styles.status}>
            <LayerStatus layers={layers} />
            {viewport && <ObstacleZoomHint zoom={viewport.zoom} />}
          </View>
          <View style={styles.footer}>
            <MapControls camera={camera} onOpenLayers={() => setIsLayerSheetOpen(true)} onLocate={setUserPosition} />
            <BottomCard />
          </View>
        </>
      )}
      {isFocused && isLayerSheetOpen && (
        <LayerSheet onQueryCenter={queryMapCenter} onClose={() => setIsLayerSheetOpen(false)} />
      )}
      {isFocused && queryPosition && <AirspaceSheet position={queryPosition} onClose={closeQuery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  status: { flex: 1, gap: spacing.sm, paddingHorizontal: layout.screenPadding, pointerEvents: 'box-none' },
  footer: {
    gap: spacing.md,
    paddingHorizontal: layout.screenPadding,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
