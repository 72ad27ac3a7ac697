import type { Site } from '@favonio/domain';

import { WindByHourCard } from '@/features/Assessment/components/WindByHourCard';
import { WindNowCard } from '@/features/Assessment/components/WindNowCard';
import { SiteBriefingCard } from '@/features/Briefing/components/SiteBriefingCard';
import { SiteNoteCard } from '@/features/Favourites/components/SiteNoteCard';
import { NextDaysCard } from '@/features/Outlook/components/NextDaysCard';
import { NearestStationsCard } from '@/features/Stations/components/NearestStationsCard';
import { WindgramCard } from '@/features/Windgram/components/WindgramCard';

import { ClubCard } from './ClubCard';
import { LinkedSitesCard } from './LinkedSitesCard';
import { PositionCard } from './PositionCard';

/** Unless the site is open, the club's reasons come before the weather. A retired site has no weather. */
export function SiteCards({ site }: { site: Site }) {
  const isTakeoff = site.type === 'takeoff';
  const isOpen = site.status === 'open';

  if (site.status === 'retired') {
    return (
      <>
        <ClubCard site={site} />
        <SiteNoteCard site={site} />
      </>
    );
  }
  return (
    <>
      {!isOpen && <ClubCard site={site} />}
      {isTakeoff && <WindNowCard site={site} />}
      {isTakeoff && <WindByHourCard site={site} />}
      {isOpen && <ClubCard site={site} />}
      <LinkedSitesCard site={site} />
      {isTakeoff && <WindgramCard site={site} />}
      <NearestStationsCard site={site} />
      <NextDaysCard site={site} />
      <SiteNoteCard site={site} />
      <SiteBriefingCard site={site} />
      <PositionCard site={site} />
    </>
  );
}
