import type { Position } from '@favonio/domain';
import { validateStyleMin, type SourceSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ViewState } from '@maplibre/maplibre-react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';
import { Image } from 'react-native';

import { convertToLngLat, convertToLngLatBounds } from '@/components/map/mapCoordinates';
import type { MapOverlay } from '@/components/map/MapOverlay';
import { createMapStyle } from '@/components/map/mapStyle';
import type { MapViewport, MapViewProps } from '@/components/map/MapViewProps';
import { NativeMapView } from '@/components/map/NativeMapView';
import { FAKE_FUNCTIONS_URL } from '@dev/fakes/FakeBackend';

import { flushUpdates } from './advanceTime';
import { mapLibreModules } from './mockMapLibreModules';

const { MLRNCameraModule, MLRNMapViewModule } = mapLibreModules;

const DEFAULT_VIEWPORT: MapViewport = {
  center: { lat: 46.7, lon: 7.8 },
  zoom: 10,
  bearingDeg: 0,
  bounds: { west: 7.65, south: 46.5, east: 7.95, north: 46.9 },
};

export function getMapProps(): Pick<MapViewProps, 'testID' | 'overlays' | 'initialCamera'> {
  const { testID, overlays, initialCamera } = screen.UNSAFE_getByType(NativeMapView).props;
  return { testID, overlays, initialCamera };
}

async function fireMapEvent(eventName: string, nativeEvent: object | null): Promise<void> {
  fireEvent(screen.getByTestId(getMapProps().testID, { includeHiddenElements: true }), eventName, { nativeEvent });
  await flushUpdates();
}

function stubViewState(viewport: Partial<MapViewport>): ViewState {
  const { center, zoom, bearingDeg, bounds } = { ...DEFAULT_VIEWPORT, ...viewport };
  const viewState = {
    center: convertToLngLat(center),
    zoom,
    bearing: bearingDeg,
    pitch: 0,
    bounds: convertToLngLatBounds(bounds),
  };
  MLRNMapViewModule.getViewState.mockResolvedValue(viewState);
  MLRNMapViewModule.getZoom.mockResolvedValue(zoom);
  return viewState;
}

/** Mounts the native map and loads its style. Events need this first. */
export async function layOutMap(viewport: Partial<MapViewport> = {}): Promise<void> {
  stubViewState(viewport);
  // React Native's mock resolves no asset, and MapLibre resolves each icon.
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'icon.png', width: 1, height: 1, scale: 1 });
  fireEvent(screen.getByTestId(`${getMapProps().testID}-view`, { includeHiddenElements: true }), 'layout');
  await fireMapEvent('didFinishLoadingStyle', null);
}

/** Ends a gesture at `viewport`. */
export function moveMap(viewport: Partial<MapViewport>): Promise<void> {
  return fireMapEvent('regionDidChange', stubViewState(viewport));
}

export function findMapOverlay(overlayId: string): MapOverlay | undefined {
  return getMapProps().overlays.find((overlay) => overlay.id === overlayId);
}

/** Empty when the overlay is not on the map. */
export function getMapFeatures(overlayId: string): Feature[] {
  const source = findMapOverlay(overlayId)?.source;
  return source?.type === 'geojson' ? source.data.features : [];
}

/** The last movement that the native camera received, with `center` as [lon, lat]. */
export function getLastCameraStop(): unknown {
  return MLRNCameraModule.setStop.mock.lastCall?.[1];
}

function firePressEvent(eventName: 'press' | 'longPress', position: Position): Promise<void> {
  return fireMapEvent(eventName, { lngLat: convertToLngLat(position), point: [100, 100] });
}

export function pressMap(position: Position): Promise<void> {
  MLRNMapViewModule.queryRenderedFeaturesWithBounds.mockResolvedValue([]);
  return firePressEvent('press', position);
}

export function longPressMap(position: Position): Promise<void> {
  return firePressEvent('longPress', position);
}

/** Taps the overlay's feature whose `properties.id` is `featureId`. */
export function pressMapFeature(overlayId: string, featureId: string): Promise<void> {
  const features = getMapFeatures(overlayId).filter((feature) => feature.properties?.id === featureId);
  const overlayLayers = findMapOverlay(overlayId)?.layers ?? [];
  MLRNMapViewModule.queryRenderedFeaturesWithBounds.mockImplementation(async (_tag, _box, layerIds: string[]) =>
    overlayLayers.some((layer) => layerIds.includes(layer.id)) ? features : [],
  );
  return firePressEvent('press', DEFAULT_VIEWPORT.center);
}

/** MapLibre React Native 11 reads `icon-padding` as an array on Android, and throws on a number. */
function listAndroidViolations(overlays: MapOverlay[]): string[] {
  return overlays
    .flatMap((overlay) => overlay.layers)
    .filter((layer) => layer.type === 'symbol' && typeof layer.layout?.['icon-padding'] === 'number')
    .map((layer) => `icon-padding of layer ${layer.id} must not be a number on Android`);
}

function hasRangeCheck(expression: unknown): boolean {
  if (!Array.isArray(expression)) {
    return false;
  }
  const [operator, ...operands] = expression;
  const isPair = operator === 'all' && operands.length === 2;
  return (isPair && operands.every((operand) => ['<=', '>='].includes(operand[0]))) || operands.some(hasRangeCheck);
}

/** MapLibre for iOS turns such a pair into one BETWEEN predicate, even if they compare different values. */
function listIosViolations(overlays: MapOverlay[]): string[] {
  return overlays
    .flatMap((overlay) => overlay.layers)
    .filter((layer) => hasRangeCheck(layer.filter))
    .map((layer) => `filter of layer ${layer.id} must not join two <= or >= comparisons with all on iOS`);
}

/** The overlays' violations of the MapLibre style specification and of the native renderer's limits. */
export function validateOverlays(overlays: MapOverlay[]): string[] {
  const rasterSource: SourceSpecification = { type: 'raster', tiles: [FAKE_FUNCTIONS_URL] };
  const errors = validateStyleMin({
    ...createMapStyle(FAKE_FUNCTIONS_URL),
    sources: Object.fromEntries(
      overlays.map(({ id, source }) => [id, source.type === 'geojson' ? source : rasterSource]),
    ),
    layers: overlays.flatMap(({ id, layers }) => layers.map(({ slot, ...layer }) => ({ ...layer, source: id }))),
  });
  return [...errors.map((error) => error.message), ...listAndroidViolations(overlays), ...listIosViolations(overlays)];
}
