import type { Airspace, Credit, ZoneDatasetId } from '@favonio/domain';

export interface AirspaceProvider {
  credit: Credit;
  /** `skippedCount` is the number of features that could not be parsed. */
  fetchZones(datasetId: ZoneDatasetId): Promise<{ zones: Airspace[]; skippedCount: number }>;
}
