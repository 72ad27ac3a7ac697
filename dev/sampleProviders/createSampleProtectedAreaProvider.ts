import { federalAreaPropertiesSchema, type FederalArea } from '@favonio/domain';

import type { ProtectedAreaProvider } from '@functions/providers/ProtectedAreaProvider';

import federalAreas from '../sampleData/federalAreas.json';
import { sampleOutlineSchema } from './geodata/sampleOutlineSchema';
import { SAMPLE_CREDIT } from './SampleContext';

const sampleAreaSchema = federalAreaPropertiesSchema
  .omit({ id: true })
  .partial({ rules: true, season: true })
  .extend({ outline: sampleOutlineSchema })
  .transform(({ outline, ...area }): FederalArea => ({
    id: area.name,
    rules: {},
    season: '',
    ...area,
    polygons: [outline],
  }));

/** Returns all areas for any bounds. The service keeps those near the queried position. */
export function createSampleProtectedAreaProvider(): ProtectedAreaProvider {
  return { credit: SAMPLE_CREDIT, fetchAreas: async () => sampleAreaSchema.array().parse(federalAreas) };
}
