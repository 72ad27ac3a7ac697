import { MAP_FONTS } from '@favonio/domain';
import type { ExpressionSpecification, SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { palette } from '@/constants/colors';

export const ZONE_OUTLINE_WIDTH = 1.3;

export const IS_LABEL_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];

/** The name above the limits, at the centre of a zone. */
export const ZONE_LABEL_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': ['concat', ['get', 'name'], '\n', ['get', 'limits']],
  'text-font': [MAP_FONTS.bold],
  'text-size': 11,
  'text-max-width': 14,
  'text-padding': 8,
};

export const ZONE_LABEL_HALO = { 'text-halo-color': palette.white, 'text-halo-width': 1.5 };
