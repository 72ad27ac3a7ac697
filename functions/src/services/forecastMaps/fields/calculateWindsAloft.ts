import { interpolateWindProfile, KMH_PER_METRE_PER_SECOND } from '@favonio/domain';

import type { GridRun, GridValues } from '../../../providers/GridProvider';

/** The altitudes of the wind maps, and two more that refine the wind above a site. */
export const WIND_FIELD_ALTITUDES_M = [1000, 1500, 2000, 2500, 3000, 3500, 4000, 5000];

interface WindAloft {
  altitudeM: number;
  /** The eastward component of every cell, followed by the northward one. */
  componentsKmh: Float32Array;
}

/** A cell is NaN below the terrain, where the terrain is unknown, and next to a pressure level that is missing. */
export function calculateWindsAloft(run: GridRun, values: GridValues, terrainM: Float32Array | null): WindAloft[] {
  const cellCount = run.grid.columnCount * run.grid.rowCount;
  const levels = run.pressureLevelsHpa.map((levelHpa) => ({
    heightsM: values.get(`geopotential_height_${levelHpa}hPa`),
    eastward: values.get(`wind_u_component_${levelHpa}hPa`),
    northward: values.get(`wind_v_component_${levelHpa}hPa`),
  }));
  const winds = WIND_FIELD_ALTITUDES_M.map((altitudeM) => ({
    altitudeM,
    componentsKmh: new Float32Array(2 * cellCount).fill(NaN),
  }));

  terrainM?.forEach((groundM, cellIndex) => {
    const profile = levels.map(({ heightsM, eastward, northward }) => ({
      altitudeM: heightsM?.[cellIndex] ?? NaN,
      eastwardKmh: (eastward?.[cellIndex] ?? NaN) * KMH_PER_METRE_PER_SECOND,
      northwardKmh: (northward?.[cellIndex] ?? NaN) * KMH_PER_METRE_PER_SECOND,
    }));
    for (const { altitudeM, componentsKmh } of winds) {
      const wind = altitudeM >= groundM ? interpolateWindProfile(profile, altitudeM) : null;
      if (wind) {
        componentsKmh[cellIndex] = wind.eastwardKmh;
        componentsKmh[cellCount + cellIndex] = wind.northwardKmh;
      }
    }
  });
  return winds;
}
