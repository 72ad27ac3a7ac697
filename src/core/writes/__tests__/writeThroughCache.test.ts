import { clubsQuery } from '@/core/models/Club/Club';
import { createTestServices } from '@tests/support/app/createTestServices';
import { createTestClub } from '@tests/support/fixtures/createTestSite';

import { writeThroughCache } from '../writeThroughCache';

function setUpCache() {
  const { cache } = createTestServices();
  return {
    getEntry: () => cache.getEntry(clubsQuery),
    syncClub: (name: string) => cache.setEntry(clubsQuery, { value: [createTestClub({ name })], syncToken: 'cursor' }),
    writeClub: (sendRequest = async () => {}) =>
      writeThroughCache(cache, clubsQuery, { sendRequest, updated: [createTestClub({ name: 'Written' })] }),
  };
}

describe('writeThroughCache', () => {
  it('applies a confirmed write and keeps the sync cursor', async () => {
    const { getEntry, syncClub, writeClub } = setUpCache();
    syncClub('Stored');

    await writeClub();

    expect(getEntry()).toMatchObject({ value: [{ name: 'Written' }], syncToken: 'cursor' });
  });

  it('changes nothing when the write fails', async () => {
    const { getEntry, syncClub, writeClub } = setUpCache();
    syncClub('Stored');

    await expect(writeClub(() => Promise.reject(new Error('Denied')))).rejects.toThrow('Denied');

    expect(getEntry()?.value).toMatchObject([{ name: 'Stored' }]);
  });

  it('keeps a version that was synced during the write', async () => {
    const { getEntry, syncClub, writeClub } = setUpCache();
    syncClub('Stored');

    await writeClub(async () => syncClub('Synced'));

    expect(getEntry()?.value).toMatchObject([{ name: 'Synced' }]);
  });

  it('creates no partial copy before the first sync', async () => {
    const { getEntry, writeClub } = setUpCache();

    await writeClub();

    expect(getEntry()).toBeUndefined();
  });
});
