import type { Notice, RankedTakeoff } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/layout';
import { toneColors } from '@/constants/tones';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { SiteStatusBadge } from '@/features/Sites/components/SiteStatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDistance } from '@/utils/formatNumbers';

import { useAssessmentTexts } from '../../hooks/useAssessmentTexts';
import { suitabilityStyles } from '../../suitabilityStyles';
import { HourStrip } from '../strip/HourStrip';

interface RankedTakeoffRowProps {
  rank: number;
  takeoff: RankedTakeoff;
  /** The notices that are valid on the ranked day. */
  notices: Notice[];
}

export function RankedTakeoffRow({
  rank,
  takeoff: { site, distanceM, hours, summary },
  notices,
}: RankedTakeoffRowProps) {
  const { t } = useTranslation('assessment');
  const navigation = useAppNavigation();
  const { formatCompassPoint } = useFormatters();
  const { formatSummary } = useAssessmentTexts();
  const isBest = rank === 1 && summary.suitability === 'suitable';
  const facts = [
    `${site.altitudeM} m`,
    site.orientations.map(formatCompassPoint).join(', '),
    formatDistance(distanceM),
  ];

  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}>
      <Row gap="md">
        <IconDisc diameter={28} background={isBest ? 'primary' : 'surfaceMuted'}>
          <AppText
            variant="bodySmall"
            weight="bold"
            color={isBest ? 'onPrimary' : 'textPrimary'}
            maxFontSizeMultiplier={1.2}
          >
            {rank}
          </AppText>
        </IconDisc>
        <View style={styles.texts}>
          <Row justify="space-between" isWrapping style={styles.title}>
            <AppText variant="titleSmall" weight="medium" style={styles.shrinking}>
              {site.name}
            </AppText>
            <AppText weight="bold" color={toneColors[suitabilityStyles[summary.suitability].tone].foreground}>
              {formatSummary(summary)}
            </AppText>
          </Row>
          <Row justify="space-between" isWrapping style={styles.title}>
            <AppText variant="bodySmall" color="textSecondary" style={styles.shrinking}>
              {facts.join(' · ')}
            </AppText>
            {site.status === 'restricted' && <SiteStatusBadge status={site.status} />}
          </Row>
        </View>
      </Row>
      <HourStrip hours={hours} />
      {notices.map((notice) => (
        <Row key={notice.id} align="flex-start">
          <Icon name="info" size={16} color="infoText" />
          <AppText variant="bodySmall" color="infoText" numberOfLines={2} style={styles.texts}>
            {t('ranking.notice', { text: notice.text })}
          </AppText>
        </Row>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  texts: { flex: 1 },
  title: { rowGap: 0 },
  shrinking: { flexShrink: 1 },
});
