import type { Position } from '@favonio/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { layout, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { SearchResults } from './SearchResults';

interface MapSearchProps {
  /** Null while the search is closed. */
  query: string | null;
  center: Position | undefined;
  onQueryChange: (query: string | null) => void;
  onShowOnMap: (position: Position) => void;
}

/** A field above the map. While it is open, its results cover the map. */
export function MapSearch({ query, center, onQueryChange, onShowOnMap }: MapSearchProps) {
  const { t } = useTranslation(['liveMap', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenVisible = useIsScreenVisible();
  const inputRef = useRef<TextInput>(null);
  const isOpen = query !== null;
  const isActive = isOpen && isScreenVisible;
  const closeSearch = () => onQueryChange(null);

  useAndroidBack(closeSearch, { isEnabled: isActive });
  useEffect(() => {
    if (!isActive) {
      inputRef.current?.blur();
    }
  }, [isActive]);

  return (
    <View style={[isOpen ? styles.openSearch : styles.closedSearch, { paddingTop: insets.top }]}>
      <Row gap="xs" style={[styles.header, isOpen && styles.openHeader]}>
        {isOpen && (
          <IconButton
            icon={<Icon name="chevron-left" size={26} />}
            label={t('common:actions.back')}
            onPress={closeSearch}
          />
        )}
        <View style={styles.field}>
          <SearchField
            ref={inputRef}
            placeholder={t('search.placeholder')}
            value={query ?? ''}
            isFloating={!isOpen}
            onChangeText={onQueryChange}
            onFocus={() => onQueryChange(query ?? '')}
          />
        </View>
      </Row>
      {isOpen && (
        <ScrollView
          contentContainerStyle={styles.results}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          <SearchResults query={query.trim()} center={center} onShowOnMap={onShowOnMap} />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  openSearch: { flex: 1, backgroundColor: colors.background },
  closedSearch: { pointerEvents: 'box-none' },
  header: {
    paddingTop: spacing.md,
    paddingRight: layout.screenPadding,
    paddingBottom: spacing.sm,
    paddingLeft: layout.screenPadding,
  },
  openHeader: { paddingLeft: spacing.xs },
  field: { flex: 1 },
  results: { gap: layout.cardGap, padding: layout.screenPadding, paddingTop: spacing.sm },
}));
