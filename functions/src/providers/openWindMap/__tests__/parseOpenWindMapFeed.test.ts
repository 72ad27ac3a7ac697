import { FEED_TIME_MS, OPENWINDMAP_SENSOR } from '@tests/support/fixtures/stationFeeds';

import { parseOpenWindMapFeed } from '../parseOpenWindMapFeed';

function parseSensor(overrides: object) {
  return parseOpenWindMapFeed({ data: [{ ...OPENWINDMAP_SENSOR, ...overrides }] });
}

describe('parseOpenWindMapFeed', () => {
  it('converts a sensor to a station without an altitude and a reading', () => {
    expect(parseSensor({})).toMatchObject({
      stations: [{ id: 'openwindmap-7', name: 'Niesen Startplatz', lat: 46.645, lon: 7.651, altitudeM: null }],
      readings: [{ stationId: 'openwindmap-7', time: FEED_TIME_MS, windKmh: 4.3, gustKmh: 8, dirDeg: 68 }],
    });
  });

  it.each([
    { status: { state: 'off' } },
    { meta: { name: 'WindBird de démo' } },
    { location: { latitude: 46.6, longitude: 7.6, success: false } },
    { location: { latitude: null, longitude: 0, success: true } },
    { location: { latitude: 0.12345, longitude: 0.12345, success: true } },
  ])('drops a sensor with %j', (overrides) => {
    expect(parseSensor(overrides)).toEqual({ stations: [], readings: [] });
  });

  it('returns no reading for a date without wind', () => {
    expect(parseSensor({ measurements: { date: '2027-04-16T07:40:00Z', wind_speed_avg: null } }).readings).toEqual([]);
  });
});
