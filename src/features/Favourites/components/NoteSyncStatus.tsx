import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { InlineError } from '@/components/states/InlineError';
import { useQueuedMutations } from '@/core/models/Mutation/Mutation';
import { useSubmitMutation } from '@/features/Membership/hooks/useSubmitMutation';

/** Draws nothing once the server has the note. */
export function NoteSyncStatus({ noteId }: { noteId: string }) {
  const { t } = useTranslation(['favourites', 'membership']);
  const submitMutation = useSubmitMutation();
  const mutation = useQueuedMutations('siteNotes').find(({ documentId }) => documentId === noteId);
  const pendingLabel = t('membership:queue.pending');

  if (!mutation) {
    return null;
  }
  if (mutation.isRefused) {
    return (
      <InlineError
        title={t('note.refused')}
        message={t('membership:queue.refused.siteNotes')}
        onRetry={() => submitMutation({ ...mutation, isRefused: false }, { icon: 'clock', message: pendingLabel })}
      />
    );
  }
  return (
    <Row>
      <Badge label={pendingLabel} tone="neutral" icon="clock" />
    </Row>
  );
}
