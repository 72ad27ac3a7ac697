import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import type { SavedBriefing } from '@/core/models/Briefing/Briefing';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { formatMegabytes } from '@/utils/formatNumbers';

/** What the briefing holds, each part with its own age. */
export function PartsCard({ briefing }: { briefing: SavedBriefing }) {
  const { t } = useTranslation('briefing');
  const { formatAge } = useFormatters();
  const nowMs = useNowMs();
  return (
    <Card>
      <SectionHeader icon="smartphone" title={t('onThisPhone')} detail={formatMegabytes(briefing.sizeBytes)} />
      {briefing.parts.map(({ name, syncedAtMs }) => (
        <Row key={name} accessible>
          <AppText style={styles.name}>{t(`parts.${name}`)}</AppText>
          {syncedAtMs === null ? (
            <Badge tone="error" icon="x" label={t('notSaved')} />
          ) : (
            <AppText color="textSecondary">{formatAge(nowMs - syncedAtMs)}</AppText>
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
