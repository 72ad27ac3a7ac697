import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useToast } from '@/components/overlays/useToast';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { formatPosition } from '@/utils/formatPosition';

import { createDirectionsUrl } from '../../createDirectionsUrl';
import { useShowOnMap } from '../../hooks/useShowOnMap';

export function PositionCard({ site }: { site: Site }) {
  const { t } = useTranslation('sites');
  const showToast = useToast();
  const showOnMap = useShowOnMap();

  function openDirections() {
    Linking.openURL(createDirectionsUrl(site)).catch(() => {
      showToast({ icon: 'alert-circle', message: t('detail.directionsFailed') });
    });
  }

  return (
    <Card>
      <SectionHeader icon="map-pin" title={t('detail.position')}>
        <AppText selectable variant="bodySmall" color="textSecondary">
          {formatPosition(site)}
        </AppText>
      </SectionHeader>
      <Row isWrapping>
        <Button
          label={t('detail.directions')}
          variant="secondary"
          icon="corner-up-right"
          style={styles.button}
          onPress={openDirections}
        />
        <Button
          label={t('detail.showOnMap')}
          variant="secondary"
          icon="map"
          style={styles.button}
          onPress={() => showOnMap(site)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
