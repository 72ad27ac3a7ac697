import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { InlineError } from '@/components/states/InlineError';
import { SiteConflictError } from '@/core/models/Site/Site';
import { RefusedRequestError, type RefusalReason } from '@/core/services/RefusedRequestError';
import { ConnectionError } from '@/core/services/requestErrors';
import { OfflineWriteError } from '@/core/writes/OfflineWriteError';

type FailureCause = 'offline' | 'unconfirmed' | 'conflict' | 'denied' | 'outdated' | 'unexpected';

const CAUSE_BY_REFUSAL_REASON: Record<RefusalReason, FailureCause> = {
  unauthenticated: 'denied',
  permissionDenied: 'denied',
  invalidRequest: 'outdated',
  notFound: 'outdated',
  rateLimited: 'unexpected',
};

function getFailureCause(error: Error): FailureCause {
  if (error instanceof OfflineWriteError) {
    return 'offline';
  }
  if (error instanceof ConnectionError) {
    return 'unconfirmed';
  }
  if (error instanceof SiteConflictError) {
    return 'conflict';
  }
  return error instanceof RefusedRequestError ? CAUSE_BY_REFUSAL_REASON[error.reason] : 'unexpected';
}

/** Says why a write failed and what to do next. */
export function WriteError({ error }: { error: Error }) {
  const { t } = useTranslation('siteEditor');
  const cause = getFailureCause(error);
  const title = t(cause === 'unconfirmed' ? 'writeError.unconfirmedTitle' : 'writeError.title');

  // VoiceOver does not read live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <InlineError icon={cause === 'offline' ? 'wifi-off' : undefined} title={title} message={t(`writeError.${cause}`)} />
  );
}
