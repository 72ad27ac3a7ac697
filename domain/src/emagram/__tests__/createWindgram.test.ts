import { createTestProfileForecast, TEST_SOUNDING_LEVELS } from '@tests/support/fixtures/createTestPointForecasts';

import { createWindgram } from '../createWindgram';

const forecast = createTestProfileForecast();

describe('createWindgram', () => {
  it('has a column for each hour from 10:00 to 17:00 in Zurich', () => {
    const { columns } = createWindgram(forecast, '2027-04-17', 1566);

    expect(columns.map(({ time }) => new Date(time).getUTCHours())).toEqual([8, 9, 10, 11, 12, 13, 14, 15]);
  });

  it.each([
    [1566, [1700, 1900, 2100, 2300, 2500, 2700, 2900, 3100, 3300, 3500]],
    [650, [800, 1100, 1400, 1700, 2000, 2300, 2600, 2900, 3200, 3500]],
  ])('has rows from a site at %d m to above the cloud base', (siteAltitudeM, expectedAltitudesM) => {
    expect(createWindgram(forecast, '2027-04-17', siteAltitudeM).altitudesM).toEqual(expectedAltitudesM);
  });

  it('masks the wind at 2000 m where the ground is at 2400 m', () => {
    const levels = TEST_SOUNDING_LEVELS.map((level) => ({ ...level, altitudeM: level.altitudeM + 1800 }));

    const { columns } = createWindgram(createTestProfileForecast(levels), '2027-04-17', 1800);

    expect(columns[0]?.cells[0]).toEqual({ altitudeM: 2000, wind: null });
  });

  it('has no wind on a day that the forecast does not cover', () => {
    const cells = createWindgram(forecast, '2027-04-19', 1566).columns.flatMap((column) => column.cells);

    expect(cells.filter((cell) => cell.wind !== null)).toEqual([]);
  });
});
