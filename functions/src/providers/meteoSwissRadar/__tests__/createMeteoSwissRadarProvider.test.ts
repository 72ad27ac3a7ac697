import { HOUR_MS } from '@favonio/domain';
import fc from 'fast-check';

import { FakeClock } from '@dev/fakes/FakeClock';
import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';

import type { FetchFunction } from '../../createHttpClient';
import { ProviderError } from '../../ProviderError';
import { createMeteoSwissRadarProvider } from '../createMeteoSwissRadarProvider';
import { parseRadarListing } from '../parseRadarListing';

const AFTER_MIDNIGHT_MS = Date.parse('2027-04-16T00:12Z');

function createListing(...fileNames: string[]) {
  return { assets: Object.fromEntries(fileNames.map((fileName) => [fileName, {}])) };
}

function createProvider(fetchUrl: FetchFunction) {
  const context = createTestProviderContext(fetchUrl, new FakeClock(AFTER_MIDNIGHT_MS));
  return createMeteoSwissRadarProvider({ ...context, environment: { METEOSWISS_RADAR_URL: 'https://radar.test' } });
}

async function listFileNames(listingsByItemId: Record<string, object>): Promise<string[]> {
  const provider = createProvider(async (url) => {
    const listing = listingsByItemId[url.slice(url.lastIndexOf('/') + 1)];
    return listing ? Response.json(listing) : new Response(null, { status: 404 });
  });
  return (await provider.listFiles(AFTER_MIDNIGHT_MS - 2 * HOUR_MS)).map((file) => file.name);
}

describe('parseRadarListing', () => {
  it.each(['vl', 'rl', 'tl'])('finds a file whose name has the radar code %s', (radarCode) => {
    const name = `rzc271060740${radarCode}.001.h5`;

    expect(parseRadarListing(createListing(name))).toEqual([{ name, time: Date.parse('2027-04-16T07:40Z') }]);
  });

  it.each(['tzc271060740vl.801.h5', 'cpc2710607409_00060.001.h5', 'rzc279990740vl.001.h5', '../rzc271060740vl.001.h5'])(
    'ignores %s',
    (fileName) => {
      expect(parseRadarListing(createListing(fileName))).toEqual([]);
    },
  );

  it('finds no file among arbitrary assets', () => {
    const assetsArbitrary = fc.dictionary(fc.string(), fc.jsonValue());

    fc.assert(fc.property(assetsArbitrary, (assets) => expect(parseRadarListing({ assets })).toEqual([])));
  });

  it('rejects arbitrary JSON with a ProviderError', () => {
    fc.assert(fc.property(fc.jsonValue(), (body) => expect(() => parseRadarListing(body)).toThrow(ProviderError)));
  });
});

describe('listFiles', () => {
  it("reads yesterday's item too just after midnight UTC", async () => {
    const fileNames = await listFileNames({
      '20270415-ch': createListing('rzc271052355vl.001.h5', 'rzc271051200vl.001.h5'),
      '20270416-ch': createListing('rzc271060005rl.001.h5'),
    });

    expect(fileNames).toEqual(['rzc271052355vl.001.h5', 'rzc271060005rl.001.h5']);
  });

  it("does not fail while today's item is absent", async () => {
    expect(await listFileNames({ '20270415-ch': createListing('rzc271052355vl.001.h5') })).toHaveLength(1);
  });

  it('revalidates a listing with its ETag', async () => {
    const fetchUrl = jest
      .fn<ReturnType<FetchFunction>, Parameters<FetchFunction>>()
      .mockResolvedValueOnce(Response.json(createListing('rzc271060005vl.001.h5'), { headers: { ETag: '"a"' } }))
      .mockResolvedValueOnce(new Response(null, { status: 304 }));
    const provider = createProvider(fetchUrl);
    const midnightMs = Date.parse('2027-04-16T00:00Z');
    await provider.listFiles(midnightMs);

    expect(await provider.listFiles(midnightMs)).toHaveLength(1);
    expect(fetchUrl.mock.lastCall?.[1]?.headers).toMatchObject({ 'If-None-Match': '"a"' });
  });
});

describe('fetchScan', () => {
  it("requests the listed name in the directory of the file's day", async () => {
    const provider = createProvider(async () => new Response(null, { status: 403 }));

    await expect(
      provider.fetchScan({ name: 'rzc271052355rl.001.h5', time: Date.parse('2027-04-15T23:55Z') }),
    ).rejects.toThrow('GET https://radar.test/ch.meteoschweiz.ogd-radar-precip/20270415-ch/rzc271052355rl.001.h5');
  });
});
