import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { layout, spacing } from '@/constants/layout';
import { useFeedbackList } from '@/core/models/Administration/Administration';
import { BrandPanel } from '@/features/Membership/components/BrandPanel';

export function FeedbackInboxCard({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation('administration');
  const newFeedback = useFeedbackList({ status: 'new', category: null });
  const count = newFeedback.totalCount;
  return (
    <>
      <ResourceStatusNotice state={newFeedback} hasData={count !== undefined} errorTitle={t('feedback.loadFailed')} />
      <Card style={styles.card}>
        <BrandPanel title={count === undefined ? t('feedback.inbox') : t('feedback.newCount', { count })} />
        <View style={styles.link}>
          <ListRow
            icon="message-square"
            title={t('feedback.title')}
            subtitle={t('feedback.summary')}
            onPress={onOpen}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  link: { paddingHorizontal: layout.cardPadding, paddingVertical: spacing.xs },
});
