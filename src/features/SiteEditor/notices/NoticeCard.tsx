import type { Notice, NoticePeriod } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { spacing } from '@/constants/layout';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';

const PERIOD_ICONS: Record<NoticePeriod, IconName> = { active: 'info', upcoming: 'clock', past: 'archive' };

interface NoticeCardProps {
  notice: Notice;
  period: NoticePeriod;
  onEnd: () => void;
}

export function NoticeCard({ notice, period, onEnd }: NoticeCardProps) {
  const { t } = useTranslation(['siteEditor', 'common']);
  const { formatDate } = useFormatters();
  const navigation = useAppNavigation();
  const { id: noticeId, siteId, text, validFrom, validTo } = notice;
  const dateText = validFrom === validTo ? formatDate(validFrom) : `${formatDate(validFrom)} – ${formatDate(validTo)}`;
  return (
    <Card style={styles.card}>
      <Callout
        tone={period === 'active' ? 'info' : 'neutral'}
        icon={PERIOD_ICONS[period]}
        title={dateText}
        message={text}
      />
      <Row gap="xs" justify="flex-end" isWrapping>
        {period === 'active' && (
          <Button label={t('notice.end.button')} icon="stop-circle" variant="text" onPress={onEnd} />
        )}
        <Button
          label={t('common:actions.edit')}
          icon="edit-2"
          variant="text"
          onPress={() => navigation.navigate('NoticeEditor', { siteId, noticeId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm, paddingBottom: 0 },
});
