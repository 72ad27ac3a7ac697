import { FakeClock } from '@dev/fakes/FakeClock';

import { createMemoryCache } from '../createMemoryCache';

function createTestCache(clock = new FakeClock()) {
  return createMemoryCache<string>({ clock, timeToLiveMs: 1000, maxEntryCount: 10 });
}

describe('createMemoryCache', () => {
  it('loads once for concurrent calls', async () => {
    const cache = createTestCache();
    const loadValue = jest.fn().mockResolvedValue('first');

    await Promise.all([cache.getOrLoad('key', loadValue), cache.getOrLoad('key', loadValue)]);

    expect(loadValue).toHaveBeenCalledTimes(1);
  });

  it('loads again after timeToLiveMs', async () => {
    const clock = new FakeClock();
    const cache = createTestCache(clock);
    await cache.getOrLoad('key', async () => 'first');

    clock.advanceTime(1000);

    expect(await cache.getOrLoad('key', async () => 'second')).toBe('second');
  });

  it('does not cache a rejection', async () => {
    const cache = createTestCache();
    await expect(cache.getOrLoad('key', () => Promise.reject(new Error('load failed')))).rejects.toThrow();

    expect(await cache.getOrLoad('key', async () => 'second')).toBe('second');
  });
});
