import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeLogger } from '@dev/fakes/FakeLogger';
import { createHttpClient, type FetchFunction } from '@functions/providers/createHttpClient';

/** A ProviderContext whose requests are all answered by `fetchUrl`. */
export function createTestProviderContext(fetchUrl: FetchFunction, clock = new FakeClock()) {
  return { http: createHttpClient(fetchUrl, 'Favonio'), clock, logger: new FakeLogger(), environment: {} };
}
