import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import { Skeleton } from '@/components/states/Skeleton';
import { radius } from '@/constants/layout';
import { useSentFeedback } from '@/core/models/Feedback/Feedback';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { SignInPrompt } from '@/features/SignIn/components/SignInPrompt';

import { SentFeedbackCard } from '../components/SentFeedbackCard';

function FeedbackSkeleton() {
  return (
    <Card>
      <Skeleton width="45%" height={16} />
      <Skeleton height={40} />
      <Skeleton width="30%" height={22} borderRadius={radius.pill} />
    </Card>
  );
}

function EmptyFeedback() {
  const { t } = useTranslation('feedback');
  const navigation = useAppNavigation();
  return (
    <Card>
      <EmptyState
        icon="inbox"
        title={t('sent.emptyTitle')}
        message={t('sent.emptyMessage')}
        action={<Button label={t('title')} icon="message-square" onPress={() => navigation.navigate('Feedback')} />}
      />
    </Card>
  );
}

export function SentFeedbackScreen() {
  const { t } = useTranslation('feedback');
  const isSignedIn = useSessionMemberId() !== null;
  const sentFeedback = useSentFeedback();
  return (
    <ScrollScreen isRefreshable header={<ScreenHeader title={t('sent.title')} />}>
      {isSignedIn ? (
        <AsyncPanel
          resource={sentFeedback}
          errorTitle={t('sent.loadFailed')}
          skeleton={<FeedbackSkeleton />}
          empty={<EmptyFeedback />}
        >
          {(entries) => entries.map((feedback) => <SentFeedbackCard key={feedback.id} feedback={feedback} />)}
        </AsyncPanel>
      ) : (
        <SignInPrompt icon="inbox" message={t('sent.emptyMessage')} />
      )}
    </ScrollScreen>
  );
}
