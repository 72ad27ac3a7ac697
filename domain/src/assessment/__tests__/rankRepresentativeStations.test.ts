import { createTestStation } from '@tests/support/fixtures/createTestStation';

import { rankRepresentativeStations } from '../rankRepresentativeStations';

const site = { lat: 46.7, lon: 7.8, altitudeM: 2000 };

describe('rankRepresentativeStations', () => {
  it('prefers a station 5.6 km away at the same height to one 500 m below the site', () => {
    const slopeStation = createTestStation({ ...site, id: 'slope', altitudeM: 1500 });
    const ridgeStation = createTestStation({ ...site, id: 'ridge', lat: 46.75 });

    expect(rankRepresentativeStations(site, [slopeStation, ridgeStation])).toEqual([ridgeStation, slopeStation]);
  });

  it.each([
    ['700 m lower', 1, { altitudeM: 1300 }],
    ['701 m higher', 0, { altitudeM: 2701 }],
    ['of unknown altitude', 0, { altitudeM: null }],
    ['14.5 km away', 1, { lat: 46.83 }],
    ['15.6 km away', 0, { lat: 46.84 }],
  ])('given a station %s returns %d stations', (_description, expectedCount, overrides) => {
    expect(rankRepresentativeStations(site, [createTestStation({ ...site, ...overrides })])).toHaveLength(
      expectedCount,
    );
  });
});
