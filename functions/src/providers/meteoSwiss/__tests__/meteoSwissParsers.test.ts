import { FakeLogger } from '@dev/fakes/FakeLogger';
import { createVqha80Csv, FEED_TIME_MS, METEOSWISS_STATIONS_CSV } from '@tests/support/fixtures/stationFeeds';

import { parseMeteoSwissReadings } from '../parseMeteoSwissReadings';
import { parseMeteoSwissStations } from '../parseMeteoSwissStations';

const VALID_CSV = createVqha80Csv({ fu3010z0: '9.40', fu3010z1: '13.70', dkl010z0: '184.00', tre200s0: '-4.10' });

describe('parseMeteoSwissReadings', () => {
  it('converts a row, with null for each dash', () => {
    expect(parseMeteoSwissReadings(VALID_CSV)).toEqual([
      {
        stationId: 'meteoswiss-KLO',
        time: FEED_TIME_MS,
        windKmh: 9.4,
        gustKmh: 13.7,
        dirDeg: 184,
        tempC: -4.1,
        humidityPct: null,
        pressureHpa: null,
        pressureReduction: null,
        qnhHpa: null,
      },
    ]);
  });

  it('prefers QFF to QNH and QFE', () => {
    const [reading] = parseMeteoSwissReadings(createVqha80Csv({ prestas0: 953.5, pp0qffs0: 1014.9, pp0qnhs0: 1016.8 }));

    expect(reading).toMatchObject({ pressureHpa: 1014.9, pressureReduction: 'qff', qnhHpa: 1016.8 });
  });

  it('uses QNH at a station without QFF', () => {
    const [reading] = parseMeteoSwissReadings(createVqha80Csv({ prestas0: 953.5, pp0qnhs0: 1016.8 }));

    expect(reading).toMatchObject({ pressureHpa: 1016.8, pressureReduction: 'qnh' });
  });

  it('uses the tower columns when only they have wind', () => {
    const [reading] = parseMeteoSwissReadings(createVqha80Csv({ fu3towz0: 11.5, fu3towz1: 17.6, dv1towz0: 115 }));

    expect(reading).toMatchObject({ windKmh: 11.5, gustKmh: 17.6, dirDeg: 115 });
  });

  it('returns no reading for a timestamp without values', () => {
    expect(parseMeteoSwissReadings(createVqha80Csv({}))).toEqual([]);
  });

  it.each([
    ['a truncated last row', `${VALID_CSV}LUG;202704160740;6.1;95;35`],
    ['text in a numeric cell', createVqha80Csv({ 'Station/Location': 'LUG', fu3010z0: '"n/a' }, { fu3010z0: 9 })],
    ['an invalid date', createVqha80Csv({ 'Station/Location': 'LUG', Date: '202713450740' }, { fu3010z0: 9 })],
  ])('skips and logs only the row with %s', (_description, csvText) => {
    const logger = new FakeLogger();

    expect(parseMeteoSwissReadings(csvText, logger).map((reading) => reading.stationId)).toEqual(['meteoswiss-KLO']);
    expect(logger.entries).toMatchObject([{ level: 'warn', details: { skippedRowCount: 1 } }]);
  });

  it.each(['', '<html>\n<body>Maintenance</body>\n</html>', createVqha80Csv()])('rejects %j', (csvText) => {
    expect(() => parseMeteoSwissReadings(csvText)).toThrow('MeteoSwiss VQHA80 has no valid row');
  });
});

describe('parseMeteoSwissStations', () => {
  it('converts each row, with null for an empty altitude', () => {
    expect(parseMeteoSwissStations(METEOSWISS_STATIONS_CSV)).toMatchObject([
      { id: 'meteoswiss-KLO', name: 'Zürich / Kloten', lat: 47.48, lon: 8.536, altitudeM: 426, exposure: 'plain' },
      { id: 'meteoswiss-LUG', altitudeM: null, exposure: 'slope' },
    ]);
  });
});
