import { DAY_MS } from '@favonio/domain';
import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { createFlyingDayServices } from '@tests/support/app/createFlyingDayServices';
import { restartTestServices } from '@tests/support/app/createTestServices';
import { layOutMap } from '@tests/support/app/mapHelpers';
import { signInTestMember } from '@tests/support/app/signInTestMember';
import { createTestFavourite, createTestLicence, createTestSiteNote } from '@tests/support/fixtures/createTestMember';
import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { renderApp } from './renderApp';
import { trackFirestoreReads } from './trackFirestoreReads';

const SITE_IDS = range(30).map((siteIndex) => `site-${siteIndex}`);

/** Starts the app for a member with 30 favourites, 30 notes and 3 licences. */
async function runFirstStart() {
  const services = createFlyingDayServices();
  const { sites, favourites, siteNotes, members } = services.repositories;
  sites.putEntities(...SITE_IDS.map((id) => createTestSite({ id })));
  favourites.putEntities(...SITE_IDS.map((siteId) => createTestFavourite('site', siteId)));
  siteNotes.putEntities(...SITE_IDS.map((siteId) => createTestSiteNote('Note', siteId)));
  members.licences = range(3).map((licenceIndex) => createTestLicence({ id: `licence-${licenceIndex}` }));
  const counter = trackFirestoreReads(services.repositories);
  await signInTestMember(services);
  await renderApp(services);
  return { services, counter };
}

describe("the Firestore reads of a member's start", () => {
  it('include every document without a cache', async () => {
    const { counter } = await runFirstStart();

    expect(counter.readCount).toBeGreaterThan(90);
  });

  it('are 14, of a budget of 20, with a cache from the day before', async () => {
    const { services, counter } = await runFirstStart();
    screen.unmount();
    services.serverClock.advanceTime(DAY_MS);
    services.deviceClock.advanceTime(DAY_MS);
    counter.readCount = 0;

    await renderApp(await restartTestServices(services));
    await layOutMap();

    expect(counter.readCount).toBe(14);
  });
});
