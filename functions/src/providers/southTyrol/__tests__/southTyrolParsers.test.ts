import { SOUTH_TYROL_SENSOR, SOUTH_TYROL_STATION } from '@tests/support/fixtures/stationFeeds';

import { parseSouthTyrolReadings, parseSouthTyrolStations } from '../southTyrolParsers';

const PRESSURE_SENSOR = { ...SOUTH_TYROL_SENSOR, TYPE: 'LD.RED', VALUE: 1017.3 };

describe('South Tyrol parsers', () => {
  it('converts a station', () => {
    expect(parseSouthTyrolStations({ features: [SOUTH_TYROL_STATION] })).toEqual([
      { id: 'southtyrol-83200MS', name: 'Bozen', lat: 46.498, lon: 11.313, altitudeM: 254, source: 'southtyrol' },
    ]);
  });

  it('combines the sensors of one time into one reading', () => {
    const sensorWithoutValue = { SCODE: '83200MS', TYPE: 'WG.BOE' };

    expect(parseSouthTyrolReadings([SOUTH_TYROL_SENSOR, PRESSURE_SENSOR, sensorWithoutValue])).toMatchObject([
      { windKmh: 9, gustKmh: null, pressureHpa: 1017.3, pressureReduction: 'providerReduced' },
    ]);
  });

  it('keeps an older value out of the newer reading', () => {
    const oldPressureSensor = { ...PRESSURE_SENSOR, DATE: '2027-04-16T06:00:00CEST' };

    expect(parseSouthTyrolReadings([SOUTH_TYROL_SENSOR, oldPressureSensor])).toMatchObject([
      { windKmh: 9, pressureHpa: null },
      { windKmh: null, pressureHpa: 1017.3 },
    ]);
  });

  it.each([
    ['2027-04-16T09:40:00CEST', '2027-04-16T07:40:00Z'],
    ['2027-01-16T09:40:00CET', '2027-01-16T08:40:00Z'],
  ])('reads %s as %s', (date, expectedTime) => {
    expect(parseSouthTyrolReadings([{ ...SOUTH_TYROL_SENSOR, DATE: date }])[0]?.time).toBe(Date.parse(expectedTime));
  });
});
