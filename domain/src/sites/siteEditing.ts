import { roundToDecimals } from '../common';
import { canEditClub, isAdmin, type Member } from '../members';
import { siteInputSchema, type Site, type SiteInput } from './site';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

/** Only an admin changes a retired site. */
export function canEditSite(member: Member | null, site: Site): boolean {
  return site.status === 'retired' ? isAdmin(member) : canEditClub(member, site.clubId);
}

export function canCreateSites(member: Member | null): boolean {
  return member !== null && (isAdmin(member) || member.editorClubIds.some((clubId) => canEditClub(member, clubId)));
}

function getInitialClubId(member: Member, presetClubId: string | undefined): string {
  if (presetClubId !== undefined && canEditClub(member, presetClubId)) {
    return presetClubId;
  }
  return member.editorClubIds[0] ?? '';
}

/** The form values of a new site. A number that the editor has yet to enter is NaN. */
export function createNewSiteInput(
  member: Member,
  { clubId, lat = NaN, lon = NaN }: Partial<Pick<SiteInput, 'clubId' | 'lat' | 'lon'>>,
): SiteInput {
  return {
    clubId: getInitialClubId(member, clubId),
    name: '',
    type: 'takeoff',
    lat: roundToDecimals(lat, COORDINATE_DECIMAL_COUNT),
    lon: roundToDecimals(lon, COORDINATE_DECIMAL_COUNT),
    altitudeM: NaN,
    orientations: [],
    description: '',
    restrictions: '',
    status: 'open',
    landingSiteIds: [],
  };
}

export function listChangedSiteFields(previous: SiteInput, current: SiteInput): (keyof SiteInput)[] {
  return siteInputSchema
    .keyof()
    .options.filter((fieldName) => JSON.stringify(previous[fieldName]) !== JSON.stringify(current[fieldName]));
}
