import { readingSchema, stationSchema } from '@favonio/domain';
import fc from 'fast-check';
import { z } from 'zod';

import * as feeds from '@tests/support/fixtures/stationFeeds';

import { parseGeoSphereReadings, parseGeoSphereStations } from '../../geoSphere/geoSphereParsers';
import { parseMetarFeed } from '../../metar/parseMetarFeed';
import { parseMeteoSwissReadings } from '../../meteoSwiss/parseMeteoSwissReadings';
import { parseMeteoSwissStations } from '../../meteoSwiss/parseMeteoSwissStations';
import { parseOpenWindMapFeed } from '../../openWindMap/parseOpenWindMapFeed';
import { ProviderError } from '../../ProviderError';
import { parseSlfReadings, parseSlfStations } from '../../slf/slfParsers';
import { parseSouthTyrolReadings, parseSouthTyrolStations } from '../../southTyrol/southTyrolParsers';

const resultSchema = z.union([
  z.array(readingSchema),
  z.array(stationSchema),
  z.object({ stations: z.array(stationSchema), readings: z.array(readingSchema) }),
]);

function isValidOrRejected(parseBody: () => unknown): boolean {
  try {
    return resultSchema.safeParse(parseBody()).success;
  } catch (error) {
    return error instanceof ProviderError;
  }
}

function createChildMutations(value: unknown): fc.Arbitrary<unknown> {
  if (Array.isArray(value)) {
    return fc.tuple(...value.map(createJsonMutations));
  }
  if (typeof value === 'object' && value !== null) {
    return fc.record(
      Object.fromEntries(Object.entries(value).map(([key, child]) => [key, createJsonMutations(child)])),
    );
  }
  return fc.constant(value);
}

/** Copies of `value` in which some nodes are replaced by arbitrary JSON. */
function createJsonMutations(value: unknown): fc.Arbitrary<unknown> {
  const replacement = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double({ noNaN: true, noDefaultInfinity: true }));
  return fc.oneof({ arbitrary: createChildMutations(value), weight: 10 }, { arbitrary: replacement, weight: 1 });
}

function createTextMutations(text: string): fc.Arbitrary<string> {
  return fc
    .tuple(fc.nat(text.length), fc.nat(8), fc.string({ unit: fc.constantFrom(...'0159.-;"\nxü') }))
    .map(([index, deleteCount, insertion]) => text.slice(0, index) + insertion + text.slice(index + deleteCount));
}

describe('station parsers return valid entities or throw a ProviderError', () => {
  it.each<[string, (body: unknown) => unknown, unknown]>([
    ['parseSlfStations', parseSlfStations, [feeds.SLF_STATION]],
    ['parseSlfReadings', parseSlfReadings, [feeds.SLF_MEASUREMENT]],
    ['parseOpenWindMapFeed', parseOpenWindMapFeed, { data: [feeds.OPENWINDMAP_SENSOR] }],
    ['parseMetarFeed', parseMetarFeed, [feeds.METAR_REPORT]],
    ['parseGeoSphereStations', parseGeoSphereStations, { stations: [feeds.GEOSPHERE_STATION] }],
    ['parseGeoSphereReadings', parseGeoSphereReadings, feeds.createGeoSphereCollection({ FF: [2, 3], DD: [90, 100] })],
    ['parseSouthTyrolStations', parseSouthTyrolStations, { features: [feeds.SOUTH_TYROL_STATION] }],
    ['parseSouthTyrolReadings', parseSouthTyrolReadings, [feeds.SOUTH_TYROL_SENSOR]],
  ])('%s on mutated JSON', (_name, parseBody, validBody) => {
    const property = fc.property(createJsonMutations(validBody), (body) => isValidOrRejected(() => parseBody(body)));

    fc.assert(property, { numRuns: 300 });
  });

  it.each<[string, (csvText: string) => unknown, string]>([
    ['parseMeteoSwissStations', parseMeteoSwissStations, feeds.METEOSWISS_STATIONS_CSV],
    ['parseMeteoSwissReadings', parseMeteoSwissReadings, feeds.createVqha80Csv({ fu3010z0: 9.4, dkl010z0: 184 })],
  ])('%s on mutated text', (_name, parseText, validText) => {
    const property = fc.property(createTextMutations(validText), (text) => isValidOrRejected(() => parseText(text)));

    fc.assert(property, { numRuns: 300 });
  });
});
