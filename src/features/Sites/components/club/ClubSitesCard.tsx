import type { Site } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { SectionHeader } from '@/components/SectionHeader';
import { NewClubSiteButton } from '@/features/SiteEditor/components/NewClubSiteButton';

import { SiteRow } from '../SiteRow';

/** An import can assign the whole collection to one club. */
const PAGE_SIZE = 30;

export function ClubSitesCard({ clubId, sites }: { clubId: string; sites: Site[] }) {
  const { t } = useTranslation('sites');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Card>
      <SectionHeader icon="map-pin" title={t('club.sites')} detail={String(sites.length)} />
      <NewClubSiteButton clubId={clubId} />
      {sites.length === 0 ? (
        <AppText color="textSecondary">{t('club.noSites')}</AppText>
      ) : (
        <DividedList>
          {sites.slice(0, visibleCount).map((site) => (
            <SiteRow key={site.id} site={site} />
          ))}
        </DividedList>
      )}
      {sites.length > visibleCount && (
        <Button label={t('club.moreSites')} variant="text" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </Card>
  );
}
