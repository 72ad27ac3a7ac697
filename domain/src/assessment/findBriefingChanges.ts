import type { IsoDate } from '../common';
import { getCurrentFoehnIndicator, type FoehnForecast, type FoehnIndicator } from '../foehn';
import type { Notice, Site, SiteStatus } from '../sites';
import { getZurichDate } from '../time';
import { createAssessmentInputs, type AssessmentSources } from './AssessmentInputs';
import { assessComingDays } from './createDayAssessor';
import { summariseDay, type DaySummary } from './summariseDay';
import type { WindLimits } from './windLimits';

export interface BriefingSources extends AssessmentSources {
  notices: Notice[];
}

export type BriefingChange =
  | { type: 'foehn'; before: FoehnIndicator; after: FoehnIndicator }
  | { type: 'status'; site: Site; before: SiteStatus }
  | { type: 'noticeAdded' | 'noticeChanged' | 'noticeRemoved'; site: Site; notice: Notice }
  | { type: 'window'; site: Site; date: IsoDate; before: DaySummary; after: DaySummary };

interface Comparison {
  siteIds: string[];
  saved: BriefingSources;
  savedAtMs: number;
  current: BriefingSources;
  currentHourMs: number;
  limits: WindLimits;
}

function getMainIndicator(forecast: FoehnForecast | null, timeMs: number): FoehnIndicator | null {
  const mainPair = forecast?.pairs[0];
  return forecast && mainPair ? getCurrentFoehnIndicator(forecast, mainPair, timeMs) : null;
}

function findFoehnChanges({ saved, savedAtMs, current, currentHourMs }: Comparison): BriefingChange[] {
  const before = getMainIndicator(saved.foehn, savedAtMs);
  const after = getMainIndicator(current.foehn, currentHourMs);
  if (!before || !after) {
    return [];
  }
  const isSame = before.level === after.level && before.episodes[0]?.direction === after.episodes[0]?.direction;
  return isSame ? [] : [{ type: 'foehn', before, after }];
}

function hasSameContent(first: Notice, second: Notice): boolean {
  return first.text === second.text && first.validFrom === second.validFrom && first.validTo === second.validTo;
}

/** A notice that simply ran out is not a change. */
function findNoticeChanges(site: Site, { saved, current, currentHourMs }: Comparison): BriefingChange[] {
  const today = getZurichDate(currentHourMs);
  const isRelevant = (notice: Notice) => notice.siteId === site.id && notice.validTo >= today;
  const savedNotices = saved.notices.filter(isRelevant);
  const currentNotices = current.notices.filter(isRelevant);

  const addedOrChanged = currentNotices.flatMap((notice): BriefingChange[] => {
    const savedNotice = savedNotices.find(({ id }) => id === notice.id);
    if (!savedNotice) {
      return [{ type: 'noticeAdded', site, notice }];
    }
    return hasSameContent(savedNotice, notice) ? [] : [{ type: 'noticeChanged', site, notice }];
  });
  const removed = savedNotices
    .filter((notice) => !currentNotices.some(({ id }) => id === notice.id))
    .map((notice): BriefingChange => ({ type: 'noticeRemoved', site, notice }));
  return [...addedOrChanged, ...removed];
}

function describeWindow(summary: DaySummary): string {
  return 'window' in summary
    ? `${summary.suitability} ${summary.window.startHour}-${summary.window.endHour}`
    : summary.suitability;
}

/** Both sides use the current hour and limits. The saved runs keep the age that they had at `savedAtMs`. */
function findWindowChanges(savedSite: Site, site: Site, comparison: Comparison): BriefingChange[] {
  const { saved, savedAtMs, current, limits, currentHourMs } = comparison;
  const savedDays = assessComingDays(savedSite, { ...createAssessmentInputs(saved, limits, savedAtMs), currentHourMs });
  const currentDays = assessComingDays(site, createAssessmentInputs(current, limits, currentHourMs));

  return currentDays.flatMap(({ date, hours }, dayIndex): BriefingChange[] => {
    const before = summariseDay(savedDays[dayIndex]?.hours ?? []);
    const after = summariseDay(hours);
    const hasChanged = before.suitability !== 'unknown' && describeWindow(before) !== describeWindow(after);
    return hasChanged ? [{ type: 'window', site, date, before, after }] : [];
  });
}

function findSiteChanges(siteId: string, comparison: Comparison): BriefingChange[] {
  const savedSite = comparison.saved.sites.find(({ id }) => id === siteId);
  const site = comparison.current.sites.find(({ id }) => id === siteId);
  if (!savedSite || !site) {
    return [];
  }
  const statusChanges: BriefingChange[] =
    savedSite.status === site.status ? [] : [{ type: 'status', site, before: savedSite.status }];
  const windowChanges = site.type === 'takeoff' ? findWindowChanges(savedSite, site, comparison) : [];
  return [...statusChanges, ...findNoticeChanges(site, comparison), ...windowChanges];
}

/** What differs between a saved briefing and the current data. */
export function findBriefingChanges(comparison: Comparison): BriefingChange[] {
  return [
    ...findFoehnChanges(comparison),
    ...comparison.siteIds.flatMap((siteId) => findSiteChanges(siteId, comparison)),
  ];
}
