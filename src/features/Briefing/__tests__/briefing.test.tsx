import { MINUTE_MS, SECOND_MS } from '@favonio/domain';
import { act, screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { endSession } from '@/core/flows/sessionLifecycle';
import { cancelBriefingDownload, startBriefingDownload, useBriefingSync } from '@/core/models/Briefing/Briefing';
import { WhereToFly } from '@/features/Assessment/components/WhereToFly';
import { advanceTime } from '@tests/support/app/advanceTime';
import { pressButton } from '@tests/support/app/controlActions';
import {
  createFlyingDayServices,
  marbachegg,
  niederhorn,
  setSiteForecasts,
} from '@tests/support/app/createFlyingDayServices';
import { restartTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { completeOfflinePacks, fakeOfflineModule, HALF_DOWNLOADED_PACK } from '@tests/support/app/fakeOfflineModule';
import { renderScreen, renderWithServices } from '@tests/support/app/renderWithServices';
import { setFoehnForecast } from '@tests/support/fixtures/createTestFoehnForecast';
import { OUTLOOK_PATH } from '@tests/support/fixtures/createTestPointForecasts';
import { createTestNotice, createTestSite } from '@tests/support/fixtures/createTestSite';

import { BriefingCard } from '../components/BriefingCard';
import { SiteBriefingCard } from '../components/SiteBriefingCard';
import { BriefingScreen } from '../screens/BriefingScreen';

function SyncedSiteCard() {
  useBriefingSync();
  return <SiteBriefingCard site={niederhorn} />;
}

async function startSavingSite(services: TestServices): Promise<void> {
  await renderWithServices(<SyncedSiteCard />, services);
  await pressButton('Save for offline');
}

async function restartWithBriefing(services = createFlyingDayServices(), memberId: string | null = null) {
  await startBriefingDownload(services, { memberId, siteIds: [niederhorn.id], stationIds: [] });
  return restartTestServices(services);
}

beforeEach(async () => {
  cancelBriefingDownload();
  await createFlyingDayServices().offlineMaps.deleteAreasExcept([]);
  jest.clearAllMocks();
});

describe('saving a briefing', () => {
  it('creates an offline pack around the site', async () => {
    await startSavingSite(createFlyingDayServices());

    expect(await screen.findByText('Saved just now')).toBeOnTheScreen();
    expect(fakeOfflineModule.createPack.mock.calls[0]?.[0]).toMatchObject({
      mapStyle: 'https://backend.test/tiles/style.json',
      bounds: [expect.closeTo(7.738), expect.closeTo(46.684), expect.closeTo(7.816), expect.closeTo(46.738)],
      maxZoom: 14,
    });
  });

  it('estimates the size for all favourites', async () => {
    const card = <BriefingCard siteIds={[niederhorn.id, marbachegg.id]} stationIds={[]} />;

    await renderWithServices(card, createFlyingDayServices());

    expect(screen.getByText(/your 2 favourites, about 6.4 MB/)).toBeOnTheScreen();
  });

  it('keeps at most 4 forecast requests pending for 10 sites', async () => {
    const services = createFlyingDayServices();
    const sites = range(10).map((siteIndex) => createTestSite({ id: `site-${siteIndex}`, lon: 7 + siteIndex / 5 }));
    services.repositories.sites.putEntities(...sites);
    services.backend.setPending(OUTLOOK_PATH);
    await renderWithServices(<BriefingCard siteIds={sites.map(({ id }) => id)} stationIds={[]} />, services);

    await pressButton('Save for offline');

    expect(services.backend.requestedPaths.filter((path) => path.startsWith(OUTLOOK_PATH))).toHaveLength(4);
  });

  it('shows the progress of the map download', async () => {
    fakeOfflineModule.getPackStatus.mockResolvedValue(HALF_DOWNLOADED_PACK);

    await startSavingSite(createFlyingDayServices());

    expect(await screen.findByRole('progressbar', { value: { now: 64 } })).toBeOnTheScreen();
  });

  it('pauses the pack when cancelled', async () => {
    const services = createFlyingDayServices();
    fakeOfflineModule.getPackStatus.mockResolvedValue(HALF_DOWNLOADED_PACK);
    await startSavingSite(services);
    await screen.findByText('Map');

    await pressButton('Cancel');
    await advanceTime(services, SECOND_MS);

    expect(fakeOfflineModule.pausePackDownload).toHaveBeenCalledTimes(1);
  });

  it('leaves the pack running when a save directly follows a cancellation', async () => {
    const services = createFlyingDayServices();
    fakeOfflineModule.getPackStatus.mockResolvedValue(HALF_DOWNLOADED_PACK);
    await startSavingSite(services);
    await screen.findByText('Map');

    await pressButton('Cancel');
    fakeOfflineModule.pausePackDownload.mockClear();
    await pressButton('Save for offline');
    await advanceTime(services, SECOND_MS);

    expect(fakeOfflineModule.pausePackDownload).not.toHaveBeenCalled();
  });

  it('resumes the same pack after it stalled', async () => {
    const services = createFlyingDayServices();
    fakeOfflineModule.getPackStatus.mockResolvedValue(HALF_DOWNLOADED_PACK);
    await startSavingSite(services);
    await advanceTime(services, MINUTE_MS + SECOND_MS);
    completeOfflinePacks();

    await pressButton('Resume');

    expect(await screen.findByText('Saved just now')).toBeOnTheScreen();
    expect(fakeOfflineModule.createPack).toHaveBeenCalledTimes(1);
    expect(fakeOfflineModule.resumePackDownload).toHaveBeenCalledTimes(1);
  });

  it('resumes by itself when the connection returns', async () => {
    const services = createFlyingDayServices();
    services.network.setOnline(false);
    await startSavingSite(services);

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Saved just now')).toBeOnTheScreen();
  });

  it('reports full storage', async () => {
    const services = createFlyingDayServices();
    services.fileStorage.isFull = true;

    await startSavingSite(services);

    expect(await screen.findByText('The briefing was not saved')).toBeOnTheScreen();
  });

  it('marks only the part whose source is down as not saved', async () => {
    const services = createFlyingDayServices();
    services.backend.setStatus('/foehn', 503);

    await renderScreen(BriefingScreen, await restartWithBriefing(services));

    expect(screen.getAllByText('Not saved')).toHaveLength(1);
  });
});

describe('a saved briefing', () => {
  it('serves the ranking offline after the weather cache is evicted', async () => {
    const services = createFlyingDayServices();
    await restartWithBriefing(services);
    await services.cache.removeEntries('weather');
    services.network.setOnline(false);

    await renderWithServices(<WhereToFly origin={niederhorn} date="2027-04-17" />, await restartTestServices(services));

    expect(screen.getAllByText('Wind suits 08–20')).toHaveLength(2);
  });

  it('counts the favourites that were added after it', async () => {
    const card = <BriefingCard siteIds={[niederhorn.id, marbachegg.id]} stationIds={[]} />;

    await renderWithServices(card, await restartWithBriefing());

    expect(screen.getByText('1 site is not saved yet')).toBeOnTheScreen();
  });

  it('releases its files and its pack when deleted', async () => {
    const services = await restartWithBriefing();
    await renderScreen(BriefingScreen, services);

    await pressButton('Delete briefing');
    await pressButton('Delete');

    expect(services.fileStorage.files.size).toBe(0);
    expect(fakeOfflineModule.deletePack).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['mira', false],
    [null, true],
  ])('saved by member %p survives the end of a session: %p', async (memberId, expected) => {
    const services = await restartWithBriefing(createFlyingDayServices(), memberId);

    await endSession(services);

    expect(services.fileStorage.files.has('briefing/snapshot.json')).toBe(expected);
  });
});

describe('Since you saved', () => {
  it.each<[string, (services: TestServices) => void]>([
    ['No window, Föhn level, status or notice has changed.', () => {}],
    ['Changes show here after the next refresh.', ({ network }) => network.setOnline(false)],
    ['South Föhn likely', ({ backend }) => setFoehnForecast(backend, { getSurfaceHpa: () => 9 })],
    [
      'Niederhorn · Restricted',
      ({ repositories }) => repositories.sites.putEntities({ ...niederhorn, status: 'restricted' }),
    ],
    ['Niederhorn · New notice', ({ repositories }) => repositories.notices.putEntities(createTestNotice())],
    [
      'Now: Wind suits 08–14. Before: Wind suits 08–20.',
      (services) => setSiteForecasts(services, (_siteId, hour) => (hour >= 38 ? { gustKmh: 50 } : {})),
    ],
  ])('shows "%s"', async (expected, applyChange) => {
    const services = await restartWithBriefing();
    applyChange(services);

    await renderScreen(BriefingScreen, services);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
