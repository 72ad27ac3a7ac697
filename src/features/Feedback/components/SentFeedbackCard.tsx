import type { Feedback } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/constants/layout';
import { useQueuedMutations } from '@/core/models/Mutation/Mutation';
import { useSubmitMutation } from '@/features/Membership/hooks/useSubmitMutation';
import { useFormatters } from '@/hooks/useFormatters';

import { feedbackCategoryIcons } from '../feedbackCategoryIcons';

const STATUS_BADGES = {
  pending: { tone: 'neutral', icon: 'clock' },
  refused: { tone: 'error', icon: 'x' },
  new: { tone: 'info', icon: 'inbox' },
  read: { tone: 'info', icon: 'eye' },
  done: { tone: 'positive', icon: 'check' },
} as const;

function useDeliveryStatus(feedback: Feedback): keyof typeof STATUS_BADGES {
  const mutation = useQueuedMutations('feedback').find(({ documentId }) => documentId === feedback.id);
  if (!mutation) {
    return feedback.status;
  }
  return mutation.isRefused ? 'refused' : 'pending';
}

export function SentFeedbackCard({ feedback }: { feedback: Feedback }) {
  const { t } = useTranslation(['feedback', 'common']);
  const { formatTime } = useFormatters();
  const submitMutation = useSubmitMutation();
  const status = useDeliveryStatus(feedback);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function deleteFeedback() {
    setIsDialogOpen(false);
    void submitMutation(
      { collectionName: 'feedback', documentId: feedback.id, memberId: feedback.memberId, document: null },
      { message: t('sent.deleted') },
    );
  }

  return (
    <Card>
      <SectionHeader icon={feedbackCategoryIcons[feedback.category]} title={t(`category.${feedback.category}`)} />
      <AppText selectable>{feedback.text}</AppText>
      <Row>
        <Row isWrapping style={styles.metadata}>
          <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />
          <AppText variant="caption" color="textSecondary">
            {formatTime(feedback.createdAt, 'date')}
          </AppText>
        </Row>
        {/* Pending feedback has no document id yet, and its write may already be under way. */}
        {status !== 'pending' && (
          <View style={styles.deleteButton}>
            <IconButton icon="trash-2" label={t('sent.delete')} color="error" onPress={() => setIsDialogOpen(true)} />
          </View>
        )}
      </Row>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('sent.deleteTitle')}
          message={t('sent.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={deleteFeedback}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  metadata: { flex: 1 },
  deleteButton: { margin: -spacing.sm },
});
