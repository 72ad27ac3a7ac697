import { ORIENTATIONS, type Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';

import { SiteStatusBadge } from '../SiteStatusBadge';

export function SiteTitle({ site }: { site: Site }) {
  const { t } = useTranslation('sites');
  const { formatCompassPoint } = useFormatters();
  const clockwiseOrientations = ORIENTATIONS.filter((orientation) => site.orientations.includes(orientation));
  return (
    <View style={styles.titles}>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" variant="headline" style={styles.name}>
          {site.name}
        </AppText>
        <SiteStatusBadge status={site.status} />
      </Row>
      <AppText variant="titleSmall" weight="regular" color="textSecondary">
        {`${t(`type.${site.type}`)} · `}
        <AppText variant="titleSmall">{`${site.altitudeM} m`}</AppText>
        {clockwiseOrientations.length > 0 && (
          <>
            {` · ${t('detail.faces')} `}
            <AppText variant="titleSmall">{clockwiseOrientations.map(formatCompassPoint).join(', ')}</AppText>
          </>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginBottom: spacing.xs },
  name: { flexShrink: 1 },
});
