import type { Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/layout';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { NextWindowSummary } from '@/features/Assessment/components/NextWindowSummary';
import { SiteStatusBadge } from '@/features/Sites/components/SiteStatusBadge';
import { SiteSymbol } from '@/features/Sites/components/SiteSymbol';

import { NearbyWind } from './NearbyWind';

interface FavouriteSiteRowProps {
  site: Site;
  noticeCount: number;
  /** False while the remove button needs the room. */
  isWindVisible: boolean;
}

export function FavouriteSiteRow({ site, noticeCount, isWindVisible }: FavouriteSiteRowProps) {
  const { t } = useTranslation(['favourites', 'sites']);
  const navigation = useAppNavigation();
  const isOpen = site.status === 'open';
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}>
      <SiteSymbol site={site} />
      <View style={styles.content}>
        <Row align="flex-start">
          <View style={styles.texts}>
            <AppText variant="titleSmall">{site.name}</AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {`${t(`sites:type.${site.type}`)} · ${site.altitudeM} m`}
            </AppText>
            {(!isOpen || noticeCount > 0) && (
              <Row gap="xs" isWrapping style={styles.badges}>
                {!isOpen && <SiteStatusBadge status={site.status} />}
                {noticeCount > 0 && (
                  <Badge label={t('sites.notices', { count: noticeCount })} tone="info" icon="info" />
                )}
              </Row>
            )}
          </View>
          {isWindVisible && <NearbyWind site={site} />}
        </Row>
        <NextWindowSummary site={site} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  texts: { flex: 1 },
  badges: { marginTop: spacing.xs },
});
