import { calculateDistanceM, type Position } from '@favonio/domain';
import { least } from 'd3-array';
import type { Feature } from 'geojson';

import { size } from '@/constants/layout';

import { convertToPosition } from './mapCoordinates';
import type { MapOverlay } from './MapOverlay';
import type { MapViewHandle, MapViewProps } from './MapViewProps';

/** The smallest pin is 22 dp wide. This margin on each side makes it a full touch target. */
const HIT_MARGIN = (size.touchTarget - 22) / 2;
const CLUSTER_ZOOM_STEP = 2;

type ScreenPoint = [x: number, y: number];

type PressProps = Pick<MapViewProps, 'overlays' | 'onPress' | 'onFeaturePress'>;

interface MapPress {
  position: Position;
  point: ScreenPoint;
}

interface PressableMap extends MapViewHandle {
  queryFeatures(box: [topLeft: ScreenPoint, bottomRight: ScreenPoint], layerIds: string[]): Promise<Feature[]>;
  getZoom(): Promise<number>;
}

async function queryOverlay(map: PressableMap, overlay: MapOverlay, { position, point: [x, y] }: MapPress) {
  const topLeft: ScreenPoint = [x - HIT_MARGIN, y - HIT_MARGIN];
  const bottomRight: ScreenPoint = [x + HIT_MARGIN, y + HIT_MARGIN];
  const layerIds = overlay.layers.map((layer) => layer.id);
  const features = await map.queryFeatures([topLeft, bottomRight], layerIds);
  return features.map(({ geometry, properties }) => ({
    overlayId: overlay.id,
    properties: properties ?? {},
    position: geometry.type === 'Point' ? convertToPosition(geometry.coordinates) : position,
  }));
}

/** Reports the pressable feature nearest to a tap, whatever its drawing order, or zooms into it if it is a cluster. */
export async function handleMapPress(map: PressableMap, press: MapPress, props: PressProps): Promise<void> {
  const pressableOverlays = props.overlays.filter((overlay) => overlay.isPressable);
  const hits = await Promise.all(pressableOverlays.map((overlay) => queryOverlay(map, overlay, press)));
  const nearestHit = least(hits.flat(), (hit) => calculateDistanceM(hit.position, press.position));

  if (nearestHit === undefined) {
    props.onPress?.(press.position);
  } else if (nearestHit.properties.cluster) {
    map.moveCamera({ center: nearestHit.position, zoom: Math.round(await map.getZoom()) + CLUSTER_ZOOM_STEP });
  } else {
    props.onFeaturePress?.({ overlayId: nearestHit.overlayId, properties: nearestHit.properties });
  }
}
