import { readFileSync } from 'node:fs';

import {
  airspaceSchema,
  calculateFlightLevelAltitude,
  createAirspaceIndex,
  findAirspacesAt,
  parseTerrainTile,
  positionSchema,
  readTerrainHeightM,
  type Airspace,
  type ZoneDatasetId,
} from '@favonio/domain';
import request from 'supertest';
import { z } from 'zod';

import { formatLimits } from '@/features/Airspace/formatLimits';
import { createReplayFetch } from '@dev/recordings/createReplayFetch';
import { createGeodataApp } from '@tests/support/backend/createGeodataApp';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';

import { getRecordingPath } from './getRecordingPath';

const IMPORT_TIMEOUT_MS = 300_000;

const expectedPointsSchema = z.object({
  points: z.array(positionSchema.extend({ expectedIds: z.array(z.string()) })).length(200),
});
const expectedFlightLevelsSchema = z.object({
  flightLevel: z.object({
    tolerance: z.object({ expectedAltitudeAmslM: z.number() }),
    cases: z.array(z.object({ flightLevel: z.number(), qnhHpa: z.number(), expectedAltitudeAmslM: z.number() })),
  }),
});

const { app, ...jobs } = createGeodataApp(createTestServiceContext(), createReplayFetch(getRecordingPath()));

function readExpectedValues<Values>(fileName: string, schema: z.ZodType<Values>): Values {
  return schema.parse(JSON.parse(readFileSync(getRecordingPath(`expected/${fileName}`), 'utf8')));
}

async function fetchStoredZones(datasetId: ZoneDatasetId): Promise<Airspace[]> {
  const manifest = await request(app).get(`/${datasetId}`);
  return airspaceSchema.array().parse((await request(app).get(`/${datasetId}/${manifest.body.version}`)).body);
}

describe('recorded airspace', () => {
  let airspaces: Airspace[] = [];

  beforeAll(async () => {
    await jobs.ingestAirspace();
    airspaces = await fetchStoredZones('airspaces');
  });

  it('stores 362 airspaces', () => {
    expect(airspaces).toHaveLength(362);
  });

  it('matches the expected containment at all 200 points', () => {
    const { points } = readExpectedValues('airspace-points.json', expectedPointsSchema);
    const index = createAirspaceIndex(airspaces);

    const foundIds = points.map((point) => new Set(findAirspacesAt(index, point).map(({ id }) => id)));

    expect(foundIds).toEqual(points.map((point) => new Set(point.expectedIds)));
  });

  it('lists CTR Bern HX from the ground to 1500 m (5000 ft)', () => {
    const found = findAirspacesAt(createAirspaceIndex(airspaces), { lat: 47.0341, lon: 7.4616 });

    expect(found.map((airspace) => `${airspace.name}: ${formatLimits(airspace, 'Ground')}`)).toContain(
      'CTR Bern HX: Ground – 1500\u00A0m (5000\u00A0ft)',
    );
  });
});

describe('recorded hazards', () => {
  it('stores 50 wildlife zones', async () => {
    await jobs.ingestWildlifeZones();

    expect(await fetchStoredZones('wildlife-zones')).toHaveLength(50);
  });

  it(
    'imports 100,664 spans and 6,318 points',
    async () => {
      await jobs.importObstacles();

      expect((await request(app).get('/obstacles')).body).toMatchObject({ spanCount: 100_664, pointCount: 6318 });
    },
    IMPORT_TIMEOUT_MS,
  );
});

describe('recorded terrain', () => {
  it(
    'reads 567 m in Interlaken',
    async () => {
      await jobs.importTerrain();

      const tile = await request(app).get('/terrain/terrarium-1/10-534-361');

      expect(readTerrainHeightM(parseTerrainTile(tile.body), { lat: 46.6863, lon: 7.8632 })).toBe(567);
    },
    IMPORT_TIMEOUT_MS,
  );
});

describe('calculateFlightLevelAltitude', () => {
  const { cases, tolerance } = readExpectedValues('meteorology.json', expectedFlightLevelsSchema).flightLevel;

  it.each(cases)('matches MetPy for FL$flightLevel at QNH $qnhHpa', ({ expectedAltitudeAmslM, ...input }) => {
    const errorM = Math.abs(calculateFlightLevelAltitude(input) - expectedAltitudeAmslM);

    expect(errorM).toBeLessThanOrEqual(tolerance.expectedAltitudeAmslM);
  });
});
