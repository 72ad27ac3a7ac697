import { createTestFoehnForecast } from '@tests/support/fixtures/createTestFoehnForecast';
import { createTestSite } from '@tests/support/fixtures/createTestSite';
import {
  createTestAssessmentInputs,
  createTestSiteForecasts,
  getTestHourMs,
} from '@tests/support/fixtures/createTestSiteForecasts';

import { createAssessmentInputs, type AssessmentInputs } from '../AssessmentInputs';
import { createDayAssessor } from '../createDayAssessor';
import { findRankingMainFactor, rankTakeoffs } from '../rankTakeoffs';
import { summariseDay } from '../summariseDay';
import { LIMIT_PRESETS } from '../windLimits';

const nearSite = createTestSite({ id: 'near' });
const farSite = createTestSite({ id: 'far', lon: 8.1 });
const landing = createTestSite({ id: 'landing', type: 'landing', orientations: [] });
const options = { origin: nearSite, date: '2027-04-16', maxDistanceM: 50_000 };

function summariseNearSite(inputs: AssessmentInputs, date = '2027-04-16') {
  return summariseDay(createDayAssessor(inputs, date)(nearSite).hours);
}

function rankSiteIds(inputs: AssessmentInputs, maxDistanceM = options.maxDistanceM): string[] {
  return rankTakeoffs(inputs, { ...options, maxDistanceM }).map(({ site }) => site.id);
}

describe('the summary of a day', () => {
  it('leaves out the hours that have ended', () => {
    const inputs = { ...createTestAssessmentInputs([nearSite]), currentHourMs: getTestHourMs(15) };

    expect(summariseNearSite(inputs)).toEqual({ suitability: 'suitable', window: { startHour: 15, endHour: 20 } });
  });

  it('names the longest suitable window', () => {
    const inputs = createTestAssessmentInputs([nearSite], (_id, hour) =>
      hour === 11 || hour >= 17 ? { dirDeg: 0 } : {},
    );

    expect(summariseNearSite(inputs)).toEqual({ suitability: 'suitable', window: { startHour: 12, endHour: 17 } });
  });

  it('names the most frequent factor when no hour suits', () => {
    const inputs = createTestAssessmentInputs([nearSite], (_id, hour) =>
      hour < 11 ? { dirDeg: 0 } : { precipitationMmPerHour: 2 },
    );

    expect(summariseNearSite(inputs)).toEqual({ suitability: 'unsuitable', factor: 'rain' });
  });

  it("is unknown beyond the model's range", () => {
    expect(summariseNearSite(createTestAssessmentInputs([nearSite]), '2027-04-18')).toEqual({ suitability: 'unknown' });
  });

  it.each([
    [31, 31, 'suitable'],
    [32, 0, 'unknown'],
    [0, 32, 'unknown'],
  ])('with a wind run of %d hours and a Föhn run of %d hours is %s', (windAgeHours, foehnAgeHours, expected) => {
    const sources = {
      sites: [nearSite],
      forecasts: { ...createTestSiteForecasts([nearSite.id]), runTime: getTestHourMs(9 - windAgeHours) },
      foehn: { ...createTestFoehnForecast(), runTime: getTestHourMs(9 - foehnAgeHours) },
    };

    const inputs = createAssessmentInputs(sources, LIMIT_PRESETS.paraglider, getTestHourMs(9));

    expect(summariseNearSite(inputs).suitability).toBe(expected);
  });

  it('is unknown for a site that the forecast lacks', () => {
    expect(summariseNearSite(createTestAssessmentInputs([farSite]))).toEqual({ suitability: 'unknown' });
  });
});

describe('createDayAssessor', () => {
  it('applies the wind at a linked landing', () => {
    const takeoff = { ...nearSite, landingSiteIds: ['landing'] };
    const inputs = createTestAssessmentInputs([takeoff, landing], (id) => (id === 'landing' ? { gustKmh: 35 } : {}));

    const { hours } = createDayAssessor(inputs, '2027-04-16')(takeoff);

    expect(hours[0]?.reasons).toEqual([{ factor: 'landingGust', suitability: 'unsuitable', value: 35 }]);
  });

  it('marks the hours that are not wholly in daylight in December', () => {
    const { hours } = createDayAssessor(createTestAssessmentInputs([nearSite]), '2027-12-21')(nearSite);

    expect(hours.filter(({ reasons }) => reasons[0]?.factor === 'dark').map(({ hour }) => hour)).toEqual([
      8, 16, 17, 18, 19,
    ]);
  });
});

describe('rankTakeoffs', () => {
  it('prefers a longer window to a shorter distance', () => {
    const inputs = createTestAssessmentInputs([nearSite, farSite], (id, hour) =>
      id === 'near' && hour > 12 ? { dirDeg: 0 } : {},
    );

    expect(rankSiteIds(inputs)).toEqual(['far', 'near']);
  });

  it('orders equal windows by distance', () => {
    expect(rankSiteIds(createTestAssessmentInputs([farSite, nearSite]))).toEqual(['near', 'far']);
  });

  it('leaves out landings and take-offs beyond maxDistanceM', () => {
    expect(rankSiteIds(createTestAssessmentInputs([farSite, nearSite, landing]), 10_000)).toEqual(['near']);
  });

  it('explains a ranking in which nothing suits', () => {
    const inputs = createTestAssessmentInputs([farSite, nearSite], () => ({ upperWindKmh: 50 }));

    expect(findRankingMainFactor(rankTakeoffs(inputs, options))).toBe('upperWind');
  });

  it('names darkness on a December evening, although one take-off is closed', () => {
    const inputs = createTestAssessmentInputs([nearSite, { ...farSite, status: 'closed' }]);
    const currentHourMs = Date.parse('2027-12-21T17:00:00+01:00');

    const ranking = rankTakeoffs({ ...inputs, currentHourMs }, { ...options, date: '2027-12-21' });

    expect(findRankingMainFactor(ranking)).toBe('dark');
  });
});
