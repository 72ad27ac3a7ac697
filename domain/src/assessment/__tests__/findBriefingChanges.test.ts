import { createTestFoehnForecast } from '@tests/support/fixtures/createTestFoehnForecast';
import { createTestNotice, createTestSite } from '@tests/support/fixtures/createTestSite';
import { createTestSiteForecasts, getTestHourMs } from '@tests/support/fixtures/createTestSiteForecasts';

import { findBriefingChanges, type BriefingSources } from '../findBriefingChanges';
import { LIMIT_PRESETS } from '../windLimits';

const site = createTestSite();
const notice = createTestNotice({ validTo: '2027-04-16' });
const saved: BriefingSources = {
  sites: [site],
  notices: [notice],
  forecasts: createTestSiteForecasts([site.id]),
  foehn: createTestFoehnForecast(),
};
const gustySaturdayForecasts = createTestSiteForecasts([site.id], (_id, hour) => (hour >= 38 ? { gustKmh: 50 } : {}));

/** Compares with a briefing from Friday 09:00. `currentHour` counts from Friday's midnight. */
function findChanges(updatedSources: Partial<BriefingSources>, currentHour = 9) {
  return findBriefingChanges({
    saved,
    savedAtMs: getTestHourMs(9),
    current: { ...saved, ...updatedSources },
    currentHourMs: getTestHourMs(currentHour),
    limits: LIMIT_PRESETS.paraglider,
    siteIds: [site.id],
  });
}

describe('findBriefingChanges', () => {
  it.each<[string, Partial<BriefingSources>]>([
    ['status', { sites: [{ ...site, status: 'restricted' }] }],
    ['noticeAdded', { notices: [notice, { ...notice, id: 'second' }] }],
    ['noticeChanged', { notices: [{ ...notice, validTo: '2027-04-17' }] }],
    ['noticeRemoved', { notices: [] }],
    ['foehn', { foehn: createTestFoehnForecast({ getSurfaceHpa: () => -9 }) }],
    ['window', { forecasts: gustySaturdayForecasts }],
  ])('finds a change of type %s', (expectedType, updatedSources) => {
    expect(findChanges(updatedSources).map(({ type }) => type)).toEqual([expectedType]);
  });

  it('ignores a window that only shrinks because time passes', () => {
    expect(findChanges({}, 12)).toEqual([]);
  });

  it('ignores the removal of a notice that has expired', () => {
    expect(findChanges({ notices: [] }, 30).map(({ type }) => type)).not.toContain('noticeRemoved');
  });

  it('finds a cancelled window when the saved run is 33 hours old', () => {
    const forecasts = { ...gustySaturdayForecasts, runTime: getTestHourMs(35) };

    expect(findChanges({ forecasts }, 38)).toContainEqual({
      type: 'window',
      site,
      date: '2027-04-17',
      before: { suitability: 'suitable', window: { startHour: 14, endHour: 20 } },
      after: { suitability: 'unsuitable', factor: 'gust' },
    });
  });
});
