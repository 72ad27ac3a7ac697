import { airspaceSchema } from '@favonio/domain';

import { createSampleAirspaceProvider } from '../createSampleAirspaceProvider';

describe('createSampleAirspaceProvider', () => {
  it.each([
    ['airspaces', 25],
    ['wildlife-zones', 10],
  ] as const)('has valid %s with at least %d distinct ids', async (datasetId, minCount) => {
    const { zones } = await createSampleAirspaceProvider().fetchZones(datasetId);

    const ids = new Set(zones.map((zone) => airspaceSchema.parse(zone).id));

    expect(ids.size).toBeGreaterThanOrEqual(minCount);
  });
});
