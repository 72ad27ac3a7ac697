import { FEEDBACK_STATUSES, formatMemberNo, type FeedbackListItem } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import type { IconName } from '@/components/Icon';
import { useToast } from '@/components/overlays/useToast';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { layout, spacing } from '@/constants/layout';
import { setFeedbackStatus } from '@/core/models/Administration/Administration';
import { useServices } from '@/core/services/ServicesContext';
import { useOnlineMutation } from '@/core/writes/useOnlineMutation';
import { WriteError } from '@/features/Editing/components/WriteError';
import { feedbackCategoryIcons } from '@/features/Feedback/feedbackCategoryIcons';
import { formatFullName } from '@/features/Membership/memberNames';
import { useFormatters } from '@/hooks/useFormatters';

type FeedbackStatus = FeedbackListItem['status'];

const STATUS_ICONS: Record<FeedbackStatus, IconName> = { new: 'inbox', read: 'eye', done: 'check' };

export function FeedbackCard({ feedback }: { feedback: FeedbackListItem }) {
  const { t } = useTranslation('administration');
  const { formatTime } = useFormatters();
  const { category, createdAt, text, author, appVersion, diagnostics } = feedback;
  return (
    <Card style={styles.card}>
      <SectionHeader
        icon={feedbackCategoryIcons[category]}
        title={t(`feedback.categories.${category}`)}
        detail={formatTime(createdAt, 'timeAndDate')}
      />
      <AppText selectable variant="titleSmall" weight="regular">
        {text}
      </AppText>
      <View>
        <AppText variant="bodySmall" weight="medium">
          {author ? `${formatFullName(author)} · ${formatMemberNo(author.memberNo)}` : t('feedback.guest')}
        </AppText>
        <AppText selectable variant="caption" color="textSecondary">
          {[t('feedback.version', { appVersion }), diagnostics].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <StatusButtons feedback={feedback} />
    </Card>
  );
}

function StatusButtons({ feedback }: { feedback: FeedbackListItem }) {
  const { t } = useTranslation('administration');
  const services = useServices();
  const showToast = useToast();
  const statusChange = useOnlineMutation(async (status: FeedbackStatus) => {
    await setFeedbackStatus(services, feedback, status);
    showToast({ message: t('feedback.moved', { status: t(`feedback.statuses.${status}`) }) });
  });
  return (
    <View style={styles.actions}>
      {statusChange.error ? <WriteError error={statusChange.error} /> : <Divider />}
      <Row gap="xs">
        {FEEDBACK_STATUSES.filter((status) => status !== feedback.status).map((status) => (
          <Button
            key={status}
            label={t(`feedback.actions.${status}`)}
            icon={STATUS_ICONS[status]}
            variant="text"
            isDisabled={statusChange.isPending}
            isBusy={statusChange.isPending && statusChange.variables === status}
            onPress={() => statusChange.mutate(status)}
            style={styles.button}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: layout.cardGap, paddingBottom: spacing.xs },
  actions: { gap: spacing.xs },
  button: { flex: 1 },
});
