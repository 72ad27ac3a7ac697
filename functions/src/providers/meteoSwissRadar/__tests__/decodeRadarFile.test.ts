import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';
import { File, ready } from 'h5wasm/node';

import { DamagedFileError } from '../../DamagedFileError';
import { decodeRadarFile } from '../decodeRadarFile';

const RADAR_FILE = { name: 'rzc271060740vl.001.h5', time: Date.parse('2027-04-16T07:40Z') };
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'radar-test-'));

function createFileBytes({ rowCount = 640, endTime = '074000', datasetName = 'data' } = {}): Buffer {
  const filePath = path.join(temporaryDirectory, RADAR_FILE.name);
  const data = new Float64Array(rowCount * 710);
  data.set([NaN, 0, 2.5]);
  const file = new File(filePath, 'w');
  const dataset = file.create_group('dataset1');
  const metadata = dataset.create_group('what');
  metadata.create_attribute('enddate', '20270416');
  metadata.create_attribute('endtime', endTime);
  dataset.create_group('data1').create_dataset({ name: datasetName, data, shape: [rowCount, 710] });
  file.close();
  return readFileSync(filePath);
}

beforeAll(() => ready);
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe('decodeRadarFile', () => {
  it.each([
    [{ rowCount: 700 }, 'has the shape [700,710], expected [640,710]'],
    [{ endTime: '073500' }, 'The end time is 20270416T073500, expected 20270416T0740'],
    [{ datasetName: 'quality' }, '/dataset1/data1/data is missing'],
  ])('rejects a file with %j', async (options, expectedCause) => {
    await expect(decodeRadarFile(RADAR_FILE, createFileBytes(options))).rejects.toMatchObject({
      message: 'Radar file rzc271060740vl.001.h5 is damaged',
      cause: { message: expect.stringContaining(expectedCause) },
    });
  });

  it('rejects arbitrary bytes and truncated files', async () => {
    const fileBytes = createFileBytes();
    const truncatedArbitrary = fc.nat(fileBytes.length - 1).map((length) => fileBytes.subarray(0, length));

    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), truncatedArbitrary), (bytes) =>
        expect(decodeRadarFile(RADAR_FILE, bytes)).rejects.toThrow(DamagedFileError),
      ),
      { numRuns: 30 },
    );
  });

  it('keeps a cell outside coverage apart from a dry one', async () => {
    const rates = await decodeRadarFile(RADAR_FILE, createFileBytes());

    expect([...rates.subarray(0, 3)]).toEqual([NaN, 0, 2.5]);
  });
});
