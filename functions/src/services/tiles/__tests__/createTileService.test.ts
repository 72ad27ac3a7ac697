import { DAY_MS, MINUTE_MS } from '@favonio/domain';

import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeLogger } from '@dev/fakes/FakeLogger';
import { SAMPLE_CREDIT } from '@dev/sampleProviders/SampleContext';

import { ProviderError } from '../../../providers/ProviderError';
import { createTileService } from '../createTileService';

const IMAGE = Buffer.from('image');

function createService() {
  const clock = new FakeClock();
  const fetchTile = jest.fn().mockResolvedValue(IMAGE);
  const service = createTileService({ clock, logger: new FakeLogger() }, { baseMapCredit: SAMPLE_CREDIT, fetchTile });
  return { clock, fetchTile, getTile: (x = 534) => service.getTile('nationalMap', { zoom: 10, x, y: 361 }) };
}

describe('createTileService', () => {
  it('makes one provider request for concurrent and later calls', async () => {
    const { fetchTile, getTile } = createService();

    await Promise.all([getTile(), getTile()]);
    await getTile();

    expect(fetchTile).toHaveBeenCalledTimes(1);
  });

  it('fetches a tile again after a day', async () => {
    const { clock, fetchTile, getTile } = createService();
    await getTile();
    fetchTile.mockResolvedValue(Buffer.from('new edition'));

    clock.advanceTime(DAY_MS);

    expect(String(await getTile())).toBe('new edition');
  });

  it('serves an expired tile while the provider fails', async () => {
    const { clock, fetchTile, getTile } = createService();
    await getTile();
    fetchTile.mockRejectedValue(new ProviderError('HTTP 500', { httpStatus: 500 }));

    clock.advanceTime(DAY_MS);

    expect(await getTile()).toBe(IMAGE);
  });

  it('evicts the oldest tile when the cache exceeds 128 MiB', async () => {
    const { fetchTile, getTile } = createService();
    fetchTile.mockResolvedValue(Buffer.alloc(65 * 1024 * 1024));

    for (const x of [534, 535, 534]) {
      await getTile(x);
    }

    expect(fetchTile.mock.calls.length).toBe(3);
  });

  it.each([
    [429, MINUTE_MS],
    [403, 30 * MINUTE_MS],
  ])('pauses provider requests after HTTP %i for %i ms', async (httpStatus, backoffMs) => {
    const { clock, fetchTile, getTile } = createService();
    fetchTile.mockRejectedValueOnce(new ProviderError('Refused', { httpStatus }));
    await expect(getTile()).rejects.toThrow('Refused');

    clock.advanceTime(backoffMs - 1);
    await expect(getTile(535)).rejects.toMatchObject({ code: 'rateLimited' });
    clock.advanceTime(1);

    expect(await getTile(535)).toBe(IMAGE);
  });

  it('retries at once after another failure', async () => {
    const { fetchTile, getTile } = createService();
    fetchTile.mockRejectedValueOnce(new ProviderError('Timeout'));
    await expect(getTile()).rejects.toThrow('Timeout');

    expect(await getTile()).toBe(IMAGE);
  });
});
