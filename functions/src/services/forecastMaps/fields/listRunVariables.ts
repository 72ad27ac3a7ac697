import type { GridRun, GridVariable } from '../../../providers/GridProvider';

/** The inputs of calculateStepFields. */
export function listRunVariables({ productId, pressureLevelsHpa }: GridRun): GridVariable[] {
  if (productId === 'europe') {
    return ['precipitation', 'cloud_cover', 'pressure_msl', 'temperature_850hPa', 'relative_humidity_850hPa'];
  }
  return [
    'precipitation',
    'cloud_cover_low',
    'cloud_cover_mid',
    'cloud_cover_high',
    'wind_gusts_10m',
    'wind_u_component_10m',
    'wind_v_component_10m',
    ...pressureLevelsHpa.flatMap((levelHpa): GridVariable[] => [
      `geopotential_height_${levelHpa}hPa`,
      `wind_u_component_${levelHpa}hPa`,
      `wind_v_component_${levelHpa}hPa`,
    ]),
  ];
}
