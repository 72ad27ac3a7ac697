import { MAP_FONTS } from '@favonio/domain';

import { createPointFeature } from '@/components/map/mapCoordinates';
import type { MapOverlay } from '@/components/map/MapOverlay';

import { createFeatureSource } from './geoJsonSources';
import type { City } from './listCities';
import type { MapColors } from './mapColors';

export function createCityOverlay(cities: City[], colors: MapColors): MapOverlay {
  return {
    id: 'cities',
    source: createFeatureSource(cities.map((city, rank) => createPointFeature(city, { name: city.name, rank }))),
    layers: [
      {
        id: 'cities-dots',
        type: 'circle',
        slot: 'labels',
        paint: {
          'circle-radius': 2,
          'circle-color': colors.labelHalo,
          'circle-stroke-color': colors.label,
          'circle-stroke-width': 1.2,
        },
      },
      {
        id: 'cities-names',
        type: 'symbol',
        slot: 'labels',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [MAP_FONTS.medium],
          'text-size': 12,
          'text-anchor': 'bottom',
          'text-offset': [0, -0.35],
          'symbol-sort-key': ['get', 'rank'],
        },
        paint: { 'text-color': colors.label, 'text-halo-color': colors.labelHalo, 'text-halo-width': 1.4 },
      },
    ],
  };
}
