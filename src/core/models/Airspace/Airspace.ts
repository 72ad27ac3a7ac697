export { useAirspaceVolumes, useNearbyWildlifeZones } from './airspaceHooks';
export type { PointAirspace } from './airspaceHooks';
export { airspacesQuery, wildlifeZonesQuery } from './zoneQueries';
