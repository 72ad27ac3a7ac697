import { FakeClock } from '@dev/fakes/FakeClock';
import { FakeLogger } from '@dev/fakes/FakeLogger';
import { SAMPLE_CREDIT } from '@dev/sampleProviders/SampleContext';
import { createHttpApp } from '@functions/handlers/http/createHttpApp';
import { createMapCreditRouter } from '@functions/handlers/routes/createMapCreditRouter';
import { createTileRouter } from '@functions/handlers/routes/createTileRouter';
import type { TileProvider } from '@functions/providers/TileProvider';

/** The routes of the tile function and the map credit, on a provider that answers with `fetchTile`. */
export function createTestTileApp(fetchTile: TileProvider['fetchTile'], glyphDirectory: string) {
  const dependencies = {
    clock: new FakeClock(),
    logger: new FakeLogger(),
    functionsUrl: 'https://backend.test',
    allowedOrigins: [],
    providers: { tiles: { baseMapCredit: SAMPLE_CREDIT, fetchTile } },
  };
  return createHttpApp(dependencies, [
    createTileRouter(dependencies, glyphDirectory),
    createMapCreditRouter(dependencies),
  ]);
}
