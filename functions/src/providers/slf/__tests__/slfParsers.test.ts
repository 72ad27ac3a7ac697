import { FEED_TIME_MS, SLF_MEASUREMENT, SLF_STATION } from '@tests/support/fixtures/stationFeeds';

import { parseSlfReadings, parseSlfStations } from '../slfParsers';

describe('SLF parsers', () => {
  it('converts a station', () => {
    expect(parseSlfStations([SLF_STATION])).toEqual([
      { id: 'slf-MAN1', name: 'Männlichen', lat: 46.618, lon: 7.938, altitudeM: 2341, source: 'slf' },
    ]);
  });

  it('converts 10 m/s to 36 km/h', () => {
    expect(parseSlfReadings([SLF_MEASUREMENT])).toMatchObject([
      { stationId: 'slf-MAN1', time: FEED_TIME_MS, windKmh: 36, gustKmh: 54, dirDeg: 170, tempC: null },
    ]);
  });

  it('skips only the row with an invalid date', () => {
    expect(parseSlfReadings([{ ...SLF_MEASUREMENT, measure_date: 'today' }, SLF_MEASUREMENT])).toHaveLength(1);
  });
});
