import { obstacleSchema, type Obstacle } from '@favonio/domain';
import fc from 'fast-check';

import { createTestProviderContext } from '@tests/support/backend/createTestProviderContext';
import { createKmzArchive, createPlacemarkXml } from '@tests/support/fixtures/createKmzArchive';

import { describeError } from '../../../describeError';
import { createBazlProvider } from '../createBazlProvider';
import { parseBazlObstacles } from '../parseBazlObstacles';

async function readArchive(archive: Buffer) {
  const context = createTestProviderContext(async () => new Response(new Uint8Array(archive)));
  const register = await createBazlProvider(context).fetchRegister(null);
  const obstacles: Obstacle[] = [];
  for await (const obstacle of register?.obstacles ?? []) {
    obstacles.push(obstacle);
  }
  return { obstacles, logText: context.logger.getText() };
}

async function readPlacemarks(...placemarks: string[]) {
  return readArchive(await createKmzArchive(placemarks));
}

async function createArchiveWithAlteredDigit(): Promise<Buffer> {
  const archive = await createKmzArchive([createPlacemarkXml()], { compress: false });
  archive.write('8', archive.indexOf('7.79'));
  return archive;
}

describe('createBazlProvider', () => {
  it('takes the line of a cable that has both a line and a point', async () => {
    const { obstacles } = await readPlacemarks(createPlacemarkXml());

    expect(obstacles).toEqual([
      {
        structureId: 'BE-1',
        type: 'cable',
        path: [
          [7.77, 46.713],
          [7.79, 46.713],
        ],
        heightAboveGroundM: 45,
        topAltitudeM: 1525,
      },
    ]);
  });

  it('keeps every line of a placemark that has several', async () => {
    const secondLine = '<kml:LineString><kml:coordinates>8,47 8.1,47</kml:coordinates></kml:LineString>';
    const placemark = createPlacemarkXml().replace('</kml:MultiGeometry>', `${secondLine}</kml:MultiGeometry>`);

    const { obstacles } = await readPlacemarks(placemark);

    expect(obstacles.map(({ path }) => path.join(' '))).toEqual(['7.77,46.713 7.79,46.713', '8,47 8.1,47']);
  });

  it('keeps a point with an unknown type and no heights', async () => {
    const placemark = createPlacemarkXml({ fields: { obstacleType: 'TREE' }, coordinates: ['8,47'] });

    expect((await readPlacemarks(placemark)).obstacles).toMatchObject([
      { type: 'other', path: [[8, 47]], heightAboveGroundM: null, topAltitudeM: null },
    ]);
  });

  it.each(['', 'east,north', '0,0,0'])('skips and logs a placemark with the coordinates "%s"', async (coordinate) => {
    const invalidPlacemark = createPlacemarkXml({ coordinates: [coordinate] });

    const { obstacles, logText } = await readPlacemarks(invalidPlacemark, createPlacemarkXml());

    expect(obstacles).toHaveLength(1);
    expect(logText).toContain('"skippedCount":1');
  });

  it.each<[string, () => Promise<Buffer>, RegExp]>([
    ['an HTML page', async () => Buffer.from('<html>Maintenance in progress</html>'), /central directory/i],
    ['a truncated download', async () => (await createKmzArchive([])).subarray(0, 80), /central directory/i],
    ['an archive without KML', () => createKmzArchive([], { fileName: 'readme.txt' }), /no \.kml entry/],
    ['malformed XML', () => createKmzArchive([createPlacemarkXml(), '<kml:Placemark>']), /close tag/],
    ['an altered byte', createArchiveWithAlteredDigit, /CRC-32/],
  ])('rejects %s', async (_title, createArchive, expectedCause) => {
    expect(await readArchive(await createArchive()).catch(describeError)).toMatch(expectedCause);
  });
});

describe('parseBazlObstacles', () => {
  it('returns only valid obstacles for any text', () => {
    const coordinateText = fc.oneof(fc.string(), fc.constant('7.77,46.713 7.79,46.713'));
    fc.assert(
      fc.property(fc.string(), fc.string(), fc.array(coordinateText), (name, fieldText, coordinateTexts) => {
        const fields = new Map(Object.entries({ obstacleType: fieldText, maxHeightAGL: fieldText }));
        const obstacles = parseBazlObstacles({ name, fields, coordinateTexts });

        expect(obstacleSchema.array().safeParse(obstacles).error).toBeUndefined();
      }),
    );
  });
});
