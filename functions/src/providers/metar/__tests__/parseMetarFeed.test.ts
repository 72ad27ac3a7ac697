import { FEED_TIME_MS, METAR_REPORT } from '@tests/support/fixtures/stationFeeds';

import { parseMetarFeed } from '../parseMetarFeed';

describe('parseMetarFeed', () => {
  it('names the station after the airfield and its code', () => {
    expect(parseMetarFeed([METAR_REPORT]).stations).toMatchObject([{ id: 'metar-LSZG', name: 'Grenchen (LSZG)' }]);
  });

  it.each([
    ['converts 10 kt to 18.5 km/h', { wspd: 10, wgst: 20 }, { windKmh: 18.5, gustKmh: 37 }],
    ['leaves an omitted gust null', {}, { gustKmh: null }],
    ['keeps the speed of a variable wind', { wdir: 'VRB' }, { windKmh: 18.5, dirDeg: null }],
    ['gives calm no direction', { wdir: 0, wspd: 0 }, { windKmh: 0, dirDeg: null }],
    ['uses obsTime, not reportTime', {}, { time: FEED_TIME_MS }],
    ['stores the pressure as QNH', {}, { pressureHpa: 1017, pressureReduction: 'qnh', qnhHpa: 1017 }],
  ])('%s', (_description, overrides, expected) => {
    expect(parseMetarFeed([{ ...METAR_REPORT, ...overrides }]).readings).toMatchObject([expected]);
  });
});
