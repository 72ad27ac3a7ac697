import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { StationRow } from '@/components/wind/StationRow';
import { SiteRow } from '@/features/Sites/components/SiteRow';

import type { SearchResult } from '../../hooks/useMapSearch';

export function SearchResultRow({ result, onShowOnMap }: { result: SearchResult; onShowOnMap: () => void }) {
  const { t } = useTranslation('liveMap');
  return (
    <Row>
      <View style={styles.entity}>
        {'reading' in result ? <StationRow station={result} /> : <SiteRow site={result} trailing={false} />}
      </View>
      <IconButton
        icon={<Icon name="map" />}
        variant="muted"
        label={t('search.showOnMap', { name: result.name })}
        onPress={onShowOnMap}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  entity: { flex: 1 },
});
