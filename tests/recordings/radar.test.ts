import { readFileSync } from 'node:fs';

import { FORECAST_LAYERS } from '@favonio/domain';
import { max } from 'd3-array';

import { decodeRadarFile } from '@functions/providers/meteoSwissRadar/decodeRadarFile';
import { reprojectComposite } from '@functions/providers/meteoSwissRadar/reprojectComposite';
import { quantiseField } from '@functions/services/forecastMaps/fields/quantiseField';
import { VALUE_TABLES } from '@functions/services/forecastMaps/fields/valueTables';
import { renderFieldImage } from '@functions/services/forecastMaps/rendering/renderFieldImage';

import { getRecordingPath } from './getRecordingPath';

const HEAVY_RAIN = { name: 'rzc262811700vl.001.h5', time: '2026-10-08T17:00Z' };

function decodeRecording({ name, time }: { name: string; time: string }) {
  const bytes = readFileSync(getRecordingPath(`forecasts/meteoswiss/radar/${name}`));
  return decodeRadarFile({ name, time: Date.parse(time) }, bytes);
}

describe('real MeteoSwiss radar files', () => {
  it.each([
    { ...HEAVY_RAIN, expectedCellCount: 77_246 },
    { name: 'rzc262830400vl.001.h5', time: '2026-10-10T04:00Z', expectedCellCount: 40_801 },
    { name: 'rzc262502210vl.001.h5', time: '2026-09-07T22:10Z', expectedCellCount: 441 },
  ])('decodes $time to $expectedCellCount cells of 0.1 mm/h or more', async ({ expectedCellCount, ...recording }) => {
    const rates = [...(await decodeRecording(recording))];

    expect(rates.filter((rate) => rate >= 0.1).length).toBe(expectedCellCount);
  });

  it('has 101,489 cells outside coverage', async () => {
    expect([...(await decodeRecording(HEAVY_RAIN))].filter(Number.isNaN).length).toBe(101_489);
  });

  it('keeps the peak of 120 mm/h through the reprojection', async () => {
    expect(max((await reprojectComposite(await decodeRecording(HEAVY_RAIN))).ratesMmPerHour)).toBe(120);
  });

  it('renders widespread rain in less than 60 kB', async () => {
    const { grid, ratesMmPerHour } = await reprojectComposite(await decodeRecording(HEAVY_RAIN));
    const field = quantiseField(grid, ratesMmPerHour, VALUE_TABLES.precipitationMmPerHour);

    const image = field && (await renderFieldImage(FORECAST_LAYERS.radar, field));

    expect(image?.length).toBeLessThan(60_000);
  });
});
