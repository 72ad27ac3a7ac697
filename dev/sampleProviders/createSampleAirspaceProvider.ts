import type { AirspaceProvider } from '@functions/providers/AirspaceProvider';

import airspaces from '../sampleData/airspaces.json';
import wildlifeZones from '../sampleData/wildlifeZones.json';
import { sampleZoneSchema } from './geodata/sampleZoneSchema';
import { SAMPLE_CREDIT } from './SampleContext';

const ZONES_BY_DATASET = { airspaces, 'wildlife-zones': wildlifeZones };

/** The names are real, but the outlines and limits are approximations. */
export function createSampleAirspaceProvider(): AirspaceProvider {
  return {
    credit: SAMPLE_CREDIT,
    fetchZones: async (datasetId) => ({
      zones: sampleZoneSchema.array().parse(ZONES_BY_DATASET[datasetId]),
      skippedCount: 0,
    }),
  };
}
