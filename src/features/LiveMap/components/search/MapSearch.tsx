import type { Position } from '@favonio/domain';
import { useRef, useState } from 'react';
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
  isOpen: boolean;
  center: Position | undefined;
  onOpenChange: (isOpen: boolean) => void;
  onShowOnMap: (position: Position) => void;
}

/** A field above the map. While it is open, its results cover the map. */
export function MapSearch({ isOpen, center, onOpenChange, onShowOnMap }: MapSearchProps) {
  const { t } = useTranslation(['liveMap', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenVisible = useIsScreenVisible();
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');

  function closeSearch() {
    inputRef.current?.blur();
    setQuery('');
    onOpenChange(false);
  }

  function showOnMap(position: Position) {
    closeSearch();
    onShowOnMap(position);
  }

  useAndroidBack(closeSearch, { isEnabled: isOpen && isScreenVisible });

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
            value={query}
            isFloating={!isOpen}
            onChangeText={setQuery}
            onFocus={() => onOpenChange(true)}
          />
        </View>
      </Row>
      {isOpen && (
        <ScrollView
          contentContainerStyle={styles.results}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        >
          <SearchResults query={query.trim()} center={center} onShowOnMap={showOnMap} />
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
