import { Readable } from 'node:stream';

import { obstacleSchema } from '@favonio/domain';

import type { ObstacleProvider } from '@functions/providers/ObstacleProvider';

import obstacles from '../sampleData/obstacles.json';
import { SAMPLE_CREDIT } from './SampleContext';

export function createSampleObstacleProvider(): ObstacleProvider {
  return {
    credit: SAMPLE_CREDIT,
    fetchRegister: async () => ({ etag: null, obstacles: Readable.from(obstacleSchema.array().parse(obstacles)) }),
  };
}
