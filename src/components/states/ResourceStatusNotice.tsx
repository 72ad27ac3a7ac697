import { useTranslation } from 'react-i18next';

import type { ResourceState } from '@/core/cache/Resource';
import { ApiError } from '@/core/services/requestErrors';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

import { InlineError } from './InlineError';
import { OfflineLabel } from './OfflineLabel';

const MESSAGE_KEY_BY_HTTP_STATUS = new Map<number, 'states.outsideRegion' | 'states.rateLimited'>([
  [422, 'states.outsideRegion'],
  [429, 'states.rateLimited'],
]);

interface ResourceStatusNoticeProps {
  state: ResourceState;
  hasData: boolean;
  errorTitle: string;
}

function getErrorMessageKey(error: Error | null) {
  const specificKey = error instanceof ApiError ? MESSAGE_KEY_BY_HTTP_STATUS.get(error.status) : undefined;
  return specificKey ?? 'states.sourceFailed';
}

/** Says why data is missing or old. Draws nothing while the resource is loading or ready. */
export function ResourceStatusNotice({ state, hasData, errorTitle }: ResourceStatusNoticeProps) {
  const { t } = useTranslation();
  const { formatPastTime } = useFormatters();
  const today = useToday();
  const { status, error, syncedAtMs, isRefreshing, refetch } = state;

  if (status === 'offline' && hasData) {
    return <OfflineLabel syncedAtMs={syncedAtMs} />;
  }
  if (status === 'offline') {
    return (
      <InlineError icon="wifi-off" title={errorTitle} message={t('states.offlineWithoutCopy')} onRetry={refetch} />
    );
  }
  if (status === 'error') {
    const message =
      hasData && syncedAtMs !== undefined
        ? t('states.showingCopy', { time: formatPastTime(syncedAtMs, today) })
        : t(getErrorMessageKey(error));
    return <InlineError title={errorTitle} message={message} isRetrying={isRefreshing} onRetry={refetch} />;
  }
  return null;
}
