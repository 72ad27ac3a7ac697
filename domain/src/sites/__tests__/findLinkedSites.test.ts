import { createTestSite } from '@tests/support/fixtures/createTestSite';

import { findLinkedSites } from '../findLinkedSites';

const takeoff = createTestSite({ lat: 46.7, altitudeM: 1600, landingSiteIds: ['far', 'near', 'missing'] });
const nearLanding = createTestSite({ id: 'near', type: 'landing', lat: 46.67, altitudeM: 600 });
const farLanding = createTestSite({ id: 'far', type: 'landing', lat: 46.6, altitudeM: 1600 });
const sites = [takeoff, farLanding, nearLanding, createTestSite({ id: 'unlinked', type: 'landing' })];

describe('findLinkedSites', () => {
  it('returns the existing landings of a take-off, nearest first', () => {
    expect(findLinkedSites(takeoff, sites).map((link) => link.site.id)).toEqual(['near', 'far']);
  });

  it('returns the take-offs of a landing with the required glide ratio', () => {
    expect(findLinkedSites(nearLanding, sites)).toEqual([
      {
        site: takeoff,
        distanceM: expect.closeTo(3335, -1),
        heightDifferenceM: 1000,
        glideRatio: expect.closeTo(3.335),
      },
    ]);
  });

  it('gives no glide ratio for a landing at the altitude of the take-off', () => {
    expect(findLinkedSites(takeoff, [farLanding])).toMatchObject([{ glideRatio: null }]);
  });

  it('ignores a linked landing that has become a take-off', () => {
    expect(findLinkedSites(takeoff, [{ ...nearLanding, type: 'takeoff' }])).toEqual([]);
  });
});
