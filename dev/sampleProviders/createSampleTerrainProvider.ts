import { createHttpClient } from '@functions/providers/createHttpClient';
import type { TerrainProvider } from '@functions/providers/TerrainProvider';
import { createTerrariumProvider } from '@functions/providers/terrarium/createTerrariumProvider';

import { SAMPLE_CREDIT, type SampleContext } from './SampleContext';

/** The real adapter, reading the sample map's terrain. */
export function createSampleTerrainProvider({ sampleMapUrl }: SampleContext): TerrainProvider {
  const provider = createTerrariumProvider({
    http: createHttpClient(fetch, 'Favonio'),
    environment: { TERRARIUM_URL: `${sampleMapUrl}/terrain` },
  });
  return { ...provider, version: 'sample-1', credit: SAMPLE_CREDIT };
}
