import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { spacing } from '@/constants/layout';

import type { LocationChooser } from '../hooks/useLocationChooser';

/** Shows the chosen location, and becomes an empty search field on focus. */
export function LocationField({ locationName, chooser }: { locationName: string; chooser: LocationChooser }) {
  const { t } = useTranslation(['outlook', 'common']);
  const { query, setQuery } = chooser;
  const locateButton = (
    <IconButton
      icon="navigation"
      label={t('search.usePosition')}
      isBusy={chooser.isLocating}
      onPress={chooser.chooseCurrentPosition}
    />
  );
  return (
    <Row gap="xs">
      <View style={styles.field}>
        <SearchField
          placeholder={t('search.placeholder')}
          value={query ?? locationName}
          trailing={query === null && locateButton}
          onFocus={() => setQuery(query ?? '')}
          onChangeText={setQuery}
        />
      </View>
      {query !== null && (
        <Button
          variant="text"
          label={t('common:actions.cancel')}
          style={styles.cancel}
          onPress={chooser.closeChooser}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  cancel: { paddingHorizontal: spacing.xs },
});
