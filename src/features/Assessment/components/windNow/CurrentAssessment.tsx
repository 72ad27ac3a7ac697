import type { Reading, Site } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { spacing } from '@/constants/layout';

import { useCurrentAssessment } from '../../hooks/useCurrentAssessment';
import { suitabilityStyles } from '../../suitabilityStyles';

const MAX_FACTOR_COUNT = 2;

export function CurrentAssessment({ site, reading }: { site: Site; reading: Reading | null }) {
  const { t } = useTranslation('assessment');
  const { suitability, reasons } = useCurrentAssessment(site, reading);
  const decidingReasons = reasons.filter((reason) => reason.suitability === suitability);
  const factors = [...new Set(decidingReasons.map(({ factor }) => factor))].slice(0, MAX_FACTOR_COUNT);
  return (
    <View style={styles.assessment}>
      <Badge label={t(`suitability.${suitability}`)} {...suitabilityStyles[suitability]} />
      <AppText variant="bodySmall" weight="medium">
        {factors.length > 0 ? factors.map((factor) => t(`factor.${factor}`)).join(' · ') : t('windNow.withinLimits')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  assessment: { alignItems: 'flex-start', gap: spacing.xs, marginTop: spacing.sm },
});
