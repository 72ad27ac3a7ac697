import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';

import { createTestObstacle } from '@tests/support/fixtures/createTestAirspace';

import { createObstacleCells } from '../createObstacleCells';

describe('createObstacleCells', () => {
  it('keeps every obstacle of a cell that fills several batches', async () => {
    const obstacles = Array.from({ length: 250 }, (_, index) =>
      createTestObstacle({ structureId: `BE\n${100 + index}` }),
    );

    const { chunks } = await createObstacleCells(Readable.from(obstacles));

    expect(chunks.map(({ bytes }) => JSON.parse(gunzipSync(bytes).toString()))).toEqual([obstacles]);
  });
});
