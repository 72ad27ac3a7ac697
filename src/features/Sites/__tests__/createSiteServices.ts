import type { Site } from '@favonio/domain';

import { createTestServices, type TestServices } from '@tests/support/app/createTestServices';
import { createTestClub, createTestSite } from '@tests/support/fixtures/createTestSite';

/** Club A with the take-off Niederhorn and its landing Lehn. */
export function createSiteServices(takeoffOverrides: Partial<Site> = {}): TestServices {
  const services = createTestServices();
  services.repositories.clubs.putEntities(
    createTestClub({ contactNote: 'Club evening on Fridays.', websiteUrl: 'https://club.test' }),
  );
  services.repositories.sites.putEntities(
    createTestSite({ landingSiteIds: ['lehn'], ...takeoffOverrides }),
    createTestSite({
      id: 'lehn',
      name: 'Lehn',
      type: 'landing',
      orientations: [],
      lat: 46.681,
      lon: 7.824,
      altitudeM: 562,
    }),
  );
  return services;
}
