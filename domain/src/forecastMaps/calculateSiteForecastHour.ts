import { RIDGE_HEIGHT_M, UPPER_WIND_HEIGHT_M, type SiteForecastHour } from '../assessment';
import { convertVectorToWind, type Wind, type WindVector } from '../wind';
import { interpolateWindProfile, type WindProfileLevel } from './interpolateWindProfile';

/** A site this far above the model's smoothed terrain stands in the free wind, which the 10 m wind understates. */
const EXPOSED_SITE_HEIGHT_M = 100;
/** The least ratio of gust to mean wind assumed at an exposed site. */
const EXPOSED_GUST_FACTOR = 1.3;

/** The model's values above one position. */
export interface ModelColumn {
  terrainM: number | null;
  surfaceWind: WindVector | null;
  /** Ascending. `wind` is null below the terrain and where the model has no value. */
  levels: { altitudeM: number; wind: WindVector | null }[];
  gustKmh: number | null;
  precipitationMmPerHour: number | null;
}

/** Near the edge of a level's terrain mask, its value is missing although the interpolated terrain is lower. */
const MASK_TOLERANCE_M = 300;

/** From the model's ground upwards. It ends below a missing level, which could hide the strongest wind. */
function createWindProfile({ terrainM, surfaceWind, levels }: ModelColumn): WindProfileLevel[] {
  if (terrainM === null || surfaceWind === null) {
    return [];
  }
  const profile = [{ altitudeM: terrainM, ...surfaceWind }];
  for (const { altitudeM, wind } of levels.filter((level) => level.altitudeM > terrainM)) {
    if (wind) {
      profile.push({ altitudeM, ...wind });
    } else if (altitudeM > terrainM + MASK_TOLERANCE_M) {
      break;
    }
  }
  return profile;
}

function findWindAt(profile: WindProfileLevel[], altitudeM: number): Wind | null {
  const vector = interpolateWindProfile(profile, altitudeM);
  return vector && convertVectorToWind(vector);
}

function findStrongestWindKmh(profile: WindProfileLevel[], bottomM: number, topM: number): number | null {
  const bottomWind = findWindAt(profile, bottomM);
  const topWind = findWindAt(profile, topM);
  if (!bottomWind || !topWind) {
    return null;
  }
  const innerWinds = profile
    .filter(({ altitudeM }) => altitudeM > bottomM && altitudeM < topM)
    .map(convertVectorToWind);
  return Math.max(...[bottomWind, ...innerWinds, topWind].map((wind) => wind.windKmh));
}

/** The 10 m wind, or at an exposed site the free wind at its altitude if that is stronger. */
function calculateGroundWind(column: ModelColumn, profile: WindProfileLevel[], altitudeM: number) {
  const { terrainM, gustKmh } = column;
  const freeWind = findWindAt(profile, altitudeM);
  if (terrainM === null || !column.surfaceWind || !freeWind) {
    return { windKmh: null, dirDeg: null, gustKmh };
  }
  const surfaceWind = convertVectorToWind(column.surfaceWind);
  const isExposed = altitudeM - terrainM > EXPOSED_SITE_HEIGHT_M && freeWind.windKmh > surfaceWind.windKmh;
  const wind = isExposed ? freeWind : surfaceWind;
  const minGustKmh = isExposed ? wind.windKmh * EXPOSED_GUST_FACTOR : wind.windKmh;
  return { ...wind, gustKmh: gustKmh === null ? null : Math.max(gustKmh, minGustKmh) };
}

/** `altitudeM` is the site's real altitude, which can differ from the model's terrain by several hundred metres. */
export function calculateSiteForecastHour(column: ModelColumn, altitudeM: number): SiteForecastHour {
  const profile = createWindProfile(column);
  const ridgeWind = findWindAt(profile, altitudeM + RIDGE_HEIGHT_M);
  // The model fills narrow valleys, so the layer above a valley site must still reach the model's free wind.
  const upperWindTopM = Math.max(altitudeM + UPPER_WIND_HEIGHT_M, (column.terrainM ?? 0) + RIDGE_HEIGHT_M);
  return {
    ...calculateGroundWind(column, profile, altitudeM),
    upperWindKmh: findStrongestWindKmh(profile, altitudeM, upperWindTopM),
    ridgeWindKmh: ridgeWind?.windKmh ?? null,
    ridgeDirDeg: ridgeWind?.dirDeg ?? null,
    precipitationMmPerHour: column.precipitationMmPerHour,
  };
}
