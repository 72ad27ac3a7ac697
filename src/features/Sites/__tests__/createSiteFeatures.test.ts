import { createTestNotice, createTestSite } from '@tests/support/fixtures/createTestSite';

import { createSiteFeatures } from '../map/createSiteFeatures';

const NOTICES = new Map([['niederhorn', [createTestNotice()]]]);

describe('createSiteFeatures', () => {
  it('gives an open take-off one wedge per orientation and no badge', () => {
    const { features } = createSiteFeatures([createTestSite({ orientations: ['S', 'SW'] })], undefined);

    expect(features[0]?.properties).toEqual({
      id: 'niederhorn',
      name: 'Niederhorn',
      siteType: 'takeoff',
      pin: 'takeoffPin',
      S: 'wedge',
      SW: 'wedge',
    });
  });

  it.each([
    ['takeoff', 'open', 'takeoffPin', 'noticeBadge'],
    ['takeoff', 'restricted', 'takeoffPin', 'restrictedBadge'],
    ['takeoff', 'closed', 'closedTakeoffPin', 'closedBadge'],
    ['landing', 'open', 'landingPin', 'noticeBadge'],
    ['landing', 'closed', 'closedLandingPin', 'closedBadge'],
  ] as const)('draws a %s that is %s and has a notice as %s with %s', (type, status, pin, badge) => {
    const { features } = createSiteFeatures([createTestSite({ type, status })], NOTICES);

    expect(features[0]?.properties).toMatchObject({ pin, badge });
  });
});
