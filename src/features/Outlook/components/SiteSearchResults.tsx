import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { useSites } from '@/core/models/Site/Site';
import { SiteRow } from '@/features/Sites/components/SiteRow';
import { useSearch } from '@/hooks/useSearch';

const MAX_RESULT_COUNT = 8;

interface SiteSearchResultsProps {
  query: string;
  onSelect: (site: Site) => void;
}

function getSiteName(site: Site): string {
  return site.name;
}

function MatchingSites({ sites, query, onSelect }: SiteSearchResultsProps & { sites: Site[] }) {
  const { t } = useTranslation('outlook');
  const matches = useSearch(sites, query, getSiteName);
  if (matches.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary">{t('search.noMatch', { query: query.trim() })}</AppText>
      </Card>
    );
  }
  return (
    <Card isList>
      <DividedList>
        {matches.slice(0, MAX_RESULT_COUNT).map((site) => (
          <SiteRow key={site.id} site={site} onPress={() => onSelect(site)} />
        ))}
      </DividedList>
    </Card>
  );
}

export function SiteSearchResults(props: SiteSearchResultsProps) {
  const { t } = useTranslation('outlook');
  return (
    <AsyncPanel resource={useSites()} errorTitle={t('search.sitesFailed')} skeleton={<SkeletonRows />}>
      {(sites) => <MatchingSites sites={sites} {...props} />}
    </AsyncPanel>
  );
}
