import { createTestSite } from '@tests/support/fixtures/createTestSite';
import { createTestAssessmentInputs, getTestHourMs } from '@tests/support/fixtures/createTestSiteForecasts';

import { assessCurrentWind } from '../assessCurrentWind';
import type { SiteForecastHour } from '../siteForecasts';

type Measurements = Parameters<typeof assessCurrentWind>[2];

const site = createTestSite();
const reading = { windKmh: 12, gustKmh: 18, dirDeg: 180 };

describe('assessCurrentWind', () => {
  it.each<[string, Partial<Measurements>, Partial<SiteForecastHour>, string | undefined]>([
    ['prefers the measured wind to the forecast', {}, { gustKmh: 50 }, undefined],
    ['does not replace a missing reading with the forecast', { reading: null }, {}, 'missingWind'],
    [
      'does not replace a missing gust with the forecast',
      { reading: { ...reading, gustKmh: null } },
      {},
      'missingWind',
    ],
    ['takes precipitation from the forecast', {}, { precipitationMmPerHour: 1 }, 'rain'],
    ['prefers the measured Föhn difference to the forecast', { southMinusNorthHpa: 5 }, {}, 'southFoehn'],
    ['reports darkness at 02:00', { nowMs: getTestHourMs(2) }, {}, 'dark'],
  ])('%s', (_description, overrides, forecastWeather, expectedFactor) => {
    const inputs = createTestAssessmentInputs([site], () => forecastWeather);
    const measurements = { reading, southMinusNorthHpa: null, nowMs: getTestHourMs(9.5), ...overrides };

    expect(assessCurrentWind(site, inputs, measurements).reasons[0]?.factor).toBe(expectedFactor);
  });
});
