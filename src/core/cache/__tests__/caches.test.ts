import { DAY_MS } from '@favonio/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestServices, restartTestServices, type TestServices } from '@tests/support/app/createTestServices';

import type { CachedQuery, Retention } from '../CachedQuery';
import type { Download } from '../createDownloadCache';

const CELL: Download = { category: 'geodata', path: '/cells/1' };

function createTextQuery(name: string, retention: Retention): CachedQuery<string> {
  return { key: [name], retention, refreshIntervalMs: Infinity, loadValue: async () => ({ value: '' }) };
}

async function readAfterRestart(services: TestServices, query: CachedQuery<string>): Promise<string | undefined> {
  const { cache } = await restartTestServices(services);
  await cache.restoreEntries();
  return cache.getEntry(query)?.value;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('the offline cache', () => {
  const sitesQuery = createTextQuery('sites', 'permanent');
  const windQuery = createTextQuery('wind', 'weather');

  it('opens a record of format version 1', async () => {
    const record =
      '{"formatVersion":1,"key":["sites"],"entry":{"value":"stored","retention":"permanent","syncedAtMs":1}}';
    await AsyncStorage.setItem('query:sites', record);

    expect(await readAfterRestart(createTestServices(), sitesQuery)).toBe('stored');
  });

  it.each(['', '{"formatVersion":1', 'null', '{"formatVersion":1,"key":["wind"],"entry":{}}', 'file'])(
    'restores the other entries beside the corrupt record %p',
    async (record) => {
      const services = createTestServices();
      services.cache.setEntry(sitesQuery, { value: 'stored' });
      await AsyncStorage.setItem('query:wind', record);

      expect(await readAfterRestart(services, sitesQuery)).toBe('stored');
    },
  );

  it('keeps a 3 MB entry in a file', async () => {
    const services = createTestServices();

    services.cache.setEntry(sitesQuery, { value: 'x'.repeat(3_000_000) });

    expect(await readAfterRestart(services, sitesQuery)).toHaveLength(3_000_000);
    expect(await AsyncStorage.getItem('query:sites')).toBe('file');
  });

  it('keeps the new value in memory and the old one on disk when storage is full', async () => {
    const services = createTestServices();
    services.cache.setEntry(sitesQuery, { value: 'old' });
    await services.cache.waitForWrites();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    services.cache.setEntry(sitesQuery, { value: 'new' });

    expect(await readAfterRestart(services, sitesQuery)).toBe('old');
    expect(services.cache.getEntry(sitesQuery)?.value).toBe('new');
  });

  it.each([
    ['weather', undefined],
    ['permanent', 'old'],
    ['member', 'old'],
  ] as const)('after 8 days holds a %s entry as %p', async (retention, expected) => {
    const services = createTestServices();
    const query = createTextQuery('aged', retention);
    services.cache.setEntry(query, { value: 'old' });
    services.deviceClock.advanceTime(8 * DAY_MS);

    services.cache.setEntry(windQuery, { value: 'new' });

    expect(await readAfterRestart(services, query)).toBe(expected);
  });

  it('evicts the oldest weather entry past the size limit', async () => {
    const services = createTestServices();
    services.cache.setEntry(windQuery, { value: 'x'.repeat(2_500_000) });
    services.deviceClock.advanceTime(1);

    services.cache.setEntry(createTextQuery('rain', 'weather'), { value: 'x'.repeat(2_500_000) });
    await services.cache.waitForWrites();

    expect(await AsyncStorage.getAllKeys()).toEqual(['query:rain']);
  });

  it('removes a member entry whose write is still pending', async () => {
    const { cache } = createTestServices();
    cache.setEntry(createTextQuery('card', 'member'), { value: 'private' });

    await cache.removeEntries('member');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('the download cache', () => {
  function createServicesWithCell(): TestServices {
    const services = createTestServices();
    services.backend.setJson(CELL.path, ['cable']);
    return services;
  }

  it('reads a downloaded file offline', async () => {
    const { downloads, network } = createServicesWithCell();
    await downloads.loadUri(CELL);

    network.setOnline(false);

    expect(await downloads.loadText(CELL, JSON.parse)).toEqual(['cable']);
  });

  it('replaces a corrupt file', async () => {
    const { downloads, fileStorage } = createServicesWithCell();
    const uri = await downloads.loadUri(CELL);

    await fileStorage.writeFile(uri.replace('file:///', ''), '["cab');

    expect(await downloads.loadText(CELL, JSON.parse)).toEqual(['cable']);
  });

  it("returns the backend's address when storage is full", async () => {
    const { downloads, fileStorage } = createServicesWithCell();
    fileStorage.isFull = true;

    expect(await downloads.loadUri(CELL)).toBe('https://backend.test/api/cells/1');
  });

  it('keeps a pinned file when the others are deleted', async () => {
    const { downloads, network } = createServicesWithCell();
    await downloads.pinFile(CELL);
    network.setOnline(false);

    await downloads.deleteUnpinnedFiles();

    expect(await downloads.loadText(CELL, JSON.parse)).toEqual(['cable']);
  });
});
