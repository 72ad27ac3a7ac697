import type { LinkedSite, Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/constants/layout';
import { formatDistance, formatNumber } from '@/utils/formatNumbers';

import { useLinkedSites } from '../../hooks/useLinkedSites';
import { SiteRow } from '../SiteRow';

export function LinkedSitesCard({ site }: { site: Site }) {
  const { t } = useTranslation('sites');
  const linkedSites = useLinkedSites(site);
  if (linkedSites.length === 0) {
    return null;
  }

  function formatLink({ distanceM, heightDifferenceM, glideRatio }: LinkedSite): string {
    const heightText = t(heightDifferenceM > 0 ? 'linked.higher' : 'linked.lower', {
      heightM: Math.abs(heightDifferenceM),
    });
    const glideTexts = glideRatio === null ? [] : [t('linked.glideRatio', { ratio: formatNumber(glideRatio, 1) })];
    return [formatDistance(distanceM), heightText, ...glideTexts].join(' · ');
  }

  return (
    <Card style={styles.card}>
      <SectionHeader icon={site.type === 'takeoff' ? 'flag' : 'arrow-up-right'} title={t(`linked.${site.type}`)} />
      <DividedList>
        {linkedSites.map((link) => (
          <SiteRow key={link.site.id} site={link.site} subtitle={formatLink(link)} />
        ))}
      </DividedList>
      <AppText variant="caption" color="textSecondary">
        {t('linked.glideRatioHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
