import { findLowestRestriction, type AirspaceVolume } from '../airspace';

export type SiteAirspace = ReturnType<typeof findSiteAirspace>;

/** Keeps the zones that contain a site apart from the lowest floor above it, so that neither hides the other. */
export function findSiteAirspace(volumes: AirspaceVolume[], siteAltitudeM: number) {
  return {
    enclosing: findLowestRestriction(volumes.filter((volume) => volume.floor.altitudeM <= siteAltitudeM)),
    overhead: findLowestRestriction(volumes.filter((volume) => volume.floor.altitudeM > siteAltitudeM)),
  };
}
