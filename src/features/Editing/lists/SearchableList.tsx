import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/SearchField';
import { useSearch } from '@/hooks/useSearch';

import { WriteError } from '../components/WriteError';
import { CardSegment } from './CardSegment';
import { ResourceList, type ResourceListProps } from './ResourceList';

const NO_ITEMS: never[] = [];

interface SearchableListProps<Item> extends Omit<ResourceListProps<Item>, 'toolbar' | 'renderItem'> {
  searchPlaceholder: string;
  /** Must be referentially stable. */
  getSearchText: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** The failure of a write that a row started. */
  writeError?: Error | null;
}

/** A list that is completely on the phone, with a search field. */
export function SearchableList<Item extends { id: string }>(props: SearchableListProps<Item>) {
  const { resource, emptyState, searchPlaceholder, getSearchText, renderRow, writeError, ...listProps } = props;
  const { t } = useTranslation('siteEditor');
  const [searchText, setSearchText] = useState('');
  const items = resource.data ?? NO_ITEMS;
  const matches = useSearch(items, searchText, getSearchText);

  return (
    <ResourceList
      {...listProps}
      resource={{ ...resource, data: resource.data && matches }}
      emptyState={items.length === 0 ? emptyState : { icon: 'search', ...t('noMatches', { returnObjects: true }) }}
      toolbar={
        <>
          <SearchField placeholder={searchPlaceholder} value={searchText} onChangeText={setSearchText} />
          {writeError && <WriteError error={writeError} />}
        </>
      }
      renderItem={({ item, index }) => (
        <CardSegment rowIndex={index} rowCount={matches.length}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
