import { createGeoSphereCollection, GEOSPHERE_STATION } from '@tests/support/fixtures/stationFeeds';

import { parseGeoSphereReadings, parseGeoSphereStations } from '../geoSphereParsers';

describe('GeoSphere parsers', () => {
  it('converts the active stations inside the bounds', () => {
    const stations = [GEOSPHERE_STATION, { ...GEOSPHERE_STATION, is_active: false }, { ...GEOSPHERE_STATION, lon: 16 }];

    expect(parseGeoSphereStations({ stations })).toMatchObject([
      { id: 'geosphere-11121', name: 'Innsbruck-Flughafen' },
    ]);
  });

  it.each([
    [[5, null], '2027-04-16T07:30:00Z'],
    [[null, 5], '2027-04-16T07:40:00Z'],
  ])('gives the value of the padded series %j its own timestamp', (series, expectedTime) => {
    expect(parseGeoSphereReadings(createGeoSphereCollection({ FF: series }))).toMatchObject([
      { windKmh: 18, time: Date.parse(expectedTime) },
    ]);
  });

  it('discards a PRED that encodes a height', () => {
    expect(parseGeoSphereReadings(createGeoSphereCollection({ FF: [1, 1], PRED: [835.8, 1011.8] }))).toMatchObject([
      { pressureHpa: null },
      { pressureHpa: 1011.8, pressureReduction: 'providerReduced', qnhHpa: null },
    ]);
  });
});
