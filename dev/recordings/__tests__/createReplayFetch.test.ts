import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { createTemporaryDirectory } from '@tests/support/createTemporaryDirectory';

import { createReplayFetch } from '../createReplayFetch';
import type { RecordingIndex } from '../readRecordingIndex';

const FEED_URL = 'https://provider.test/feed.csv';
const INDEX: RecordingIndex = {
  recordedAt: '2026-11-22T08:02:00Z',
  sitesFile: 'sites.csv',
  files: { [FEED_URL]: 'feed.csv' },
  directories: { 'https://provider.test/terrain/': 'terrain/' },
};
const directory = createTemporaryDirectory();

beforeAll(async () => {
  writeFileSync(path.join(directory, 'index.json'), JSON.stringify(INDEX));
  writeFileSync(path.join(directory, 'feed.csv'), 'KLO;9');
  mkdirSync(path.join(directory, 'terrain/1/1'), { recursive: true });
  await sharp(Buffer.from([10, 20, 30, 40]), { raw: { width: 2, height: 2, channels: 1 } }).toFile(
    path.join(directory, 'terrain/1/1/0.png'),
  );
});

describe('createReplayFetch', () => {
  it('answers a recorded address, whatever its query', async () => {
    const response = await createReplayFetch(directory)(`${FEED_URL}?station=KLO`);

    expect(await response.text()).toBe('KLO;9');
  });

  it('answers 304 to the ETag that it sent', async () => {
    const replayFetch = createReplayFetch(directory);
    const etag = (await replayFetch(FEED_URL)).headers.get('ETag') ?? '';

    expect((await replayFetch(FEED_URL, { headers: { 'If-None-Match': etag } })).status).toBe(304);
  });

  it('enlarges the matching quarter of the parent for a missing tile', async () => {
    const response = await createReplayFetch(directory)('https://provider.test/terrain/2/2/1.png');

    const pixels = await sharp(Buffer.from(await response.arrayBuffer()))
      .extractChannel(0)
      .raw()
      .toBuffer();
    expect([...pixels]).toEqual([30, 30, 30, 30]);
  });

  it.each(['other.csv', 'terrain/2/0/0.png', 'terrain/index.json'])('answers 404 for %s', async (urlPath) => {
    expect((await createReplayFetch(directory)(`https://provider.test/${urlPath}`)).status).toBe(404);
  });
});
