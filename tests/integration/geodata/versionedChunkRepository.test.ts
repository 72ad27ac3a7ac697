import { z } from 'zod';

import { createVersionedChunkRepository } from '@functions/repositories/createVersionedChunkRepository';
import { createTestServiceContext } from '@tests/support/backend/createTestServiceContext';

async function createRepository(publishedVersions: string[]) {
  const repository = createVersionedChunkRepository(createTestServiceContext().firestore, 'test', z.string());
  for (const version of publishedVersions) {
    await repository.writeChunks(version, [{ id: 'a', bytes: Buffer.from(version) }]);
    await repository.publishVersion(version, `manifest of ${version}`, ['a']);
  }
  return repository;
}

describe('createVersionedChunkRepository', () => {
  it('keeps the current version when a chunk of the new one is missing', async () => {
    const repository = await createRepository(['v1']);
    await repository.writeChunks('v2', [{ id: 'a', bytes: Buffer.from('v2') }]);

    await expect(repository.publishVersion('v2', '', ['a', 'b'])).rejects.toThrow('lacks the chunks b');

    expect(await repository.readCurrentVersion()).toEqual({
      version: 'v1',
      previousVersion: null,
      manifest: 'manifest of v1',
    });
  });

  it('keeps the previous version and deletes older ones', async () => {
    const repository = await createRepository(['v1', 'v2', 'v3']);

    const chunks = await Promise.all(['v1', 'v2', 'v3'].map((version) => repository.readChunk(version, 'a')));

    expect(chunks.map((chunk) => chunk?.toString())).toEqual([undefined, 'v2', 'v3']);
  });

  it('keeps the previous version when the current one is published again', async () => {
    const repository = await createRepository(['v1', 'v2', 'v2']);

    expect(await repository.listChunkIds('v1')).toEqual(['a']);
  });

  it('rejects a chunk over the size limit', async () => {
    const repository = await createRepository([]);

    await expect(repository.writeChunks('v1', [{ id: 'a', bytes: new Uint8Array(1_000_001) }])).rejects.toThrow(
      'the maximum is 1000000',
    );
  });
});
