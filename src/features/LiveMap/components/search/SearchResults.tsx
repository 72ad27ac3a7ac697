import type { Position } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { SectionHeader } from '@/components/SectionHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { LoadingState } from '@/components/states/LoadingState';
import { SkeletonRows } from '@/components/states/SkeletonRows';

import { useMapSearch } from '../../hooks/useMapSearch';
import { LayerStatus } from '../status/LayerStatus';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  query: string;
  center: Position | undefined;
  onShowOnMap: (position: Position) => void;
}

export function SearchResults({ query, center, onShowOnMap }: SearchResultsProps) {
  const { t } = useTranslation('liveMap');
  const { results, sites, stations } = useMapSearch(query, center);

  function renderBody() {
    if (results.length > 0) {
      return (
        <Card isList>
          <DividedList>
            {results.map((result) => (
              <SearchResultRow key={result.id} result={result} onShowOnMap={() => onShowOnMap(result)} />
            ))}
          </DividedList>
        </Card>
      );
    }
    if (sites.status === 'loading' || stations.status === 'loading') {
      return (
        <LoadingState>
          <SkeletonRows />
        </LoadingState>
      );
    }
    return (
      query !== '' && (
        <Card>
          <EmptyState icon="search" title={t('search.emptyTitle', { query })} message={t('search.emptyMessage')} />
        </Card>
      )
    );
  }

  return (
    <>
      <LayerStatus
        layers={[
          { layerId: 'sites', ...sites },
          { layerId: 'stations', ...stations },
        ]}
      />
      {query === '' && results.length > 0 && <SectionHeader title={t('search.nearby')} />}
      {renderBody()}
    </>
  );
}
