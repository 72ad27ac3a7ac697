import { range } from 'd3-array';
import fc from 'fast-check';

import { ProviderError } from '../../ProviderError';
import { DAILY_VARIABLES, parseDailyForecasts } from '../parseDailyForecasts';
import { parsePressureSeries, PRESSURE_VARIABLES } from '../parsePressureSeries';
import { parseProfile, PROFILE_VARIABLES } from '../parseProfile';

const MIDNIGHT_SECONDS = Date.parse('2027-04-16T00:00:00+02:00') / 1000;
const DAY_SECONDS = 86_400;

function createBody(fields: object) {
  return { elevation: 1200, utc_offset_seconds: 7200, ...fields };
}

function createHourlyBody(columns: object) {
  return createBody({ hourly: { time: [MIDNIGHT_SECONDS], ...columns } });
}

describe('parsePressureSeries', () => {
  it('returns one series for each location, in order', () => {
    const body = [createHourlyBody({ pressure_msl: [1008] }), createHourlyBody({ pressure_msl: [1016] })];

    expect(parsePressureSeries(body, 2)).toMatchObject([
      [{ seaLevelPressureHpa: 1008 }],
      [{ seaLevelPressureHpa: 1016 }],
    ]);
  });

  it('returns null for a level without a temperature', () => {
    const body = createHourlyBody({
      pressure_msl: [1008],
      geopotential_height_850hPa: [1500],
      temperature_850hPa: [null],
    });

    expect(parsePressureSeries(body, 1)).toMatchObject([[{ hpa850: null }]]);
  });

  it.each([
    ['too few locations', [], 'returned 0 locations, expected 1'],
    ['only null values', createHourlyBody({ pressure_msl: [null] }), 'no pressure values'],
    ['a column of the wrong length', createHourlyBody({ pressure_msl: [1008, 1009] }), 'pressure_msl'],
    ['an error object', { error: true, reason: 'Overloaded' }, 'forecast is invalid'],
  ])('rejects %s', (_name, body, expectedMessage) => {
    expect(() => parsePressureSeries(body, 1)).toThrow(expectedMessage);
  });
});

describe('parseProfile', () => {
  const body = createHourlyBody({
    wind_speed_10m: [10],
    geopotential_height_950hPa: [560],
    temperature_950hPa: [18],
    geopotential_height_850hPa: [1500],
    temperature_850hPa: [10],
  });

  it('drops levels below the ground', () => {
    expect(parseProfile(body).soundings[0]?.levels.map((level) => level.altitudeM)).toEqual([1200, 1500]);
  });

  it('converts m/s to km/h', () => {
    const { soundings } = parseProfile({ ...body, hourly_units: { wind_speed_10m: 'm/s' } });

    expect(soundings[0]?.levels[0]?.windKmh).toBe(36);
  });

  it('returns null for absent variables', () => {
    expect(parseProfile(body).soundings[0]?.levels[1]).toMatchObject({ dewPointC: null, windKmh: null, dirDeg: null });
  });

  it.each([
    ['a null elevation', { ...body, elevation: null }, 'elevation null'],
    ['a response without levels', createHourlyBody({ temperature_2m: [12] }), 'no pressure-level values'],
  ])('rejects %s', (_name, invalidBody, expectedMessage) => {
    expect(() => parseProfile(invalidBody)).toThrow(expectedMessage);
  });
});

describe('parseDailyForecasts', () => {
  it('prefers the MeteoSwiss model and falls back where its value is null', () => {
    const daily = {
      time: [MIDNIGHT_SECONDS, MIDNIGHT_SECONDS + DAY_SECONDS],
      sunshine_duration_meteoswiss_icon_seamless: [0, null],
      sunshine_duration_best_match: [30_000, 20_000],
    };

    expect(parseDailyForecasts(createBody({ daily })).map((day) => day.sunshineSeconds)).toEqual([0, 20_000]);
  });

  it('rejects a response with only null values', () => {
    const body = createBody({ daily: { time: [MIDNIGHT_SECONDS], sunshine_duration: [null] } });

    expect(() => parseDailyForecasts(body)).toThrow('no values');
  });

  describe('across the October clock change', () => {
    const startSeconds = Date.parse('2027-10-28T00:00:00+02:00') / 1000;
    const dayIndexes = range(7);
    const hourIndexes = range(7 * 24);
    const body = createBody({
      daily: { time: dayIndexes.map((index) => startSeconds + index * DAY_SECONDS), sunshine_duration: dayIndexes },
      hourly: {
        time: hourIndexes.map((index) => startSeconds + index * 3600),
        wind_speed_700hPa_best_match: hourIndexes.map((index) => index % 24),
        wind_direction_700hPa_best_match: hourIndexes,
      },
    });

    it('returns seven distinct local dates', () => {
      expect(parseDailyForecasts(body).map((day) => day.date.slice(5))).toEqual([
        '10-28',
        '10-29',
        '10-30',
        '10-31',
        '11-01',
        '11-02',
        '11-03',
      ]);
    });

    it('reads the upper wind at 14:00 clock time', () => {
      expect(parseDailyForecasts(body).map((day) => day.upperWind?.windKmh)).toEqual([14, 14, 14, 15, 15, 15, 15]);
    });
  });
});

describe.each([
  ['parsePressureSeries', (body: unknown) => parsePressureSeries(body, 1), PRESSURE_VARIABLES],
  ['parseProfile', parseProfile, PROFILE_VARIABLES],
  ['parseDailyForecasts', parseDailyForecasts, DAILY_VARIABLES],
])('%s on generated input', (_name, parseBody, variables) => {
  const twoRows = { minLength: 2, maxLength: 2 };
  const column = fc.array(fc.option(fc.integer({ min: -100, max: 9000 })), twoRows);
  const table = fc
    .tuple(fc.array(fc.nat(), twoRows), fc.dictionary(fc.constantFrom(...variables), column, { size: 'large' }))
    .map(([time, columns]) => ({ time, ...columns }));
  const response = fc.record({ hourly: table, daily: table }).map(createBody);

  it('returns a result or throws a ProviderError', () => {
    fc.assert(
      fc.property(fc.oneof(fc.jsonValue(), response), (body) => {
        try {
          return typeof parseBody(body) === 'object';
        } catch (error) {
          return error instanceof ProviderError;
        }
      }),
    );
  });
});
