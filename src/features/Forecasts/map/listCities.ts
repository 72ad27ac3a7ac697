import type { ForecastRegion, Position } from '@favonio/domain';
import type { TFunction } from 'i18next';

export interface City extends Position {
  name: string;
}

const EUROPE_CITIES = [
  { id: 'zurich', lat: 47.37, lon: 8.54 },
  { id: 'london', lat: 51.51, lon: -0.13 },
  { id: 'paris', lat: 48.86, lon: 2.35 },
  { id: 'berlin', lat: 52.52, lon: 13.4 },
  { id: 'rome', lat: 41.9, lon: 12.5 },
  { id: 'madrid', lat: 40.42, lon: -3.7 },
  { id: 'vienna', lat: 48.21, lon: 16.37 },
  { id: 'warsaw', lat: 52.23, lon: 21.01 },
  { id: 'oslo', lat: 59.91, lon: 10.75 },
  { id: 'stockholm', lat: 59.33, lon: 18.07 },
  { id: 'dublin', lat: 53.35, lon: -6.26 },
  { id: 'reykjavik', lat: 64.15, lon: -21.94 },
  { id: 'lisbon', lat: 38.72, lon: -9.14 },
  { id: 'athens', lat: 37.98, lon: 23.73 },
  { id: 'belgrade', lat: 44.82, lon: 20.46 },
  { id: 'istanbul', lat: 41.01, lon: 28.98 },
  { id: 'kyiv', lat: 50.45, lon: 30.52 },
  { id: 'helsinki', lat: 60.17, lon: 24.94 },
  { id: 'bordeaux', lat: 44.84, lon: -0.58 },
  { id: 'barcelona', lat: 41.39, lon: 2.17 },
  { id: 'genoa', lat: 44.41, lon: 8.93 },
] as const;

/** Local names in every language, as on the national map. */
const REGIONAL_CITIES: City[] = [
  { name: 'Zürich', lat: 47.374, lon: 8.541 },
  { name: 'Bern', lat: 46.948, lon: 7.447 },
  { name: 'Genève', lat: 46.204, lon: 6.143 },
  { name: 'Basel', lat: 47.558, lon: 7.588 },
  { name: 'Lugano', lat: 46.004, lon: 8.951 },
  { name: 'Sion', lat: 46.233, lon: 7.36 },
  { name: 'Chur', lat: 46.85, lon: 9.532 },
  { name: 'Luzern', lat: 47.05, lon: 8.306 },
  { name: 'Lausanne', lat: 46.52, lon: 6.633 },
  { name: 'St. Gallen', lat: 47.424, lon: 9.377 },
  { name: 'Interlaken', lat: 46.686, lon: 7.863 },
  { name: 'St. Moritz', lat: 46.498, lon: 9.839 },
  { name: 'Milano', lat: 45.464, lon: 9.19 },
  { name: 'Torino', lat: 45.07, lon: 7.687 },
  { name: 'Aosta', lat: 45.737, lon: 7.32 },
  { name: 'Bozen', lat: 46.498, lon: 11.355 },
  { name: 'Innsbruck', lat: 47.269, lon: 11.404 },
  { name: 'München', lat: 48.137, lon: 11.575 },
  { name: 'Stuttgart', lat: 48.776, lon: 9.183 },
  { name: 'Strasbourg', lat: 48.573, lon: 7.752 },
  { name: 'Besançon', lat: 47.238, lon: 6.024 },
  { name: 'Lyon', lat: 45.764, lon: 4.836 },
  { name: 'Grenoble', lat: 45.188, lon: 5.725 },
];

/** By priority: where labels collide, the earlier city is drawn. */
export function listCities(region: ForecastRegion, t: TFunction<'forecasts'>): City[] {
  if (region === 'regional') {
    return REGIONAL_CITIES;
  }
  return EUROPE_CITIES.map(({ id, lat, lon }) => ({ name: t(`cities.${id}`), lat, lon }));
}
