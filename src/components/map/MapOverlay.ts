import type { Bounds } from '@favonio/domain';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  GeoJSONSourceSpecification,
  LineLayerSpecification,
  RasterLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import type { ImageRequireSource } from 'react-native';

/** The drawing order, bottom first, whatever the order in which overlays are mounted. Upper symbols win a collision. */
export const MAP_SLOTS = [
  'baseMap',
  'chart',
  'lowerField',
  'middleField',
  'upperField',
  'areas',
  'lines',
  'labels',
  'points',
  'stations',
  'clusters',
  'forecastPins',
  'sites',
  'windArrows',
  'badges',
  'markers',
] as const;
export type MapSlot = (typeof MAP_SLOTS)[number];

type SlottedLayer<Layer> = Omit<Layer, 'source'> & { slot: MapSlot };

export type MapLayer =
  | SlottedLayer<CircleLayerSpecification>
  | SlottedLayer<FillLayerSpecification>
  | SlottedLayer<LineLayerSpecification>
  | SlottedLayer<RasterLayerSpecification>
  | SlottedLayer<SymbolLayerSpecification>;

type ClusterOptions = Pick<
  GeoJSONSourceSpecification,
  'cluster' | 'clusterRadius' | 'clusterMaxZoom' | 'clusterMinPoints'
>;

export type MapSource =
  | ({ type: 'geojson'; data: FeatureCollection } & ClusterOptions)
  | { type: 'raster'; tileUrlTemplate: string; tileSize: number; minZoom: number; maxZoom: number }
  /** A Web Mercator image. Changing `url` updates it in place. */
  | { type: 'image'; url: string; bounds: Bounds };

/** One source with its layers. Memoise it: a renderer serialises the source again whenever the object changes. */
export interface MapOverlay {
  id: string;
  source: MapSource;
  layers: MapLayer[];
  /** The icons and patterns that the layers name. */
  images?: Record<string, ImageRequireSource>;
  /** Makes the overlay's features tappable. */
  isPressable?: boolean;
}
