import { useGeodataSync } from '@/core/flows/useGeodataSync';
import { useReferenceDataSync } from '@/core/flows/useReferenceDataSync';
import { useRefreshTriggers } from '@/core/flows/useRefreshTriggers';
import { useBriefingSync } from '@/core/models/Briefing/Briefing';
import { useMemberSession } from '@/features/Membership/hooks/useMemberSession';
import { usePushMessages } from '@/features/Push/usePushMessages';

/** Runs the work that belongs to no screen. It is a component so that its updates do not render the navigator. */
export function BackgroundSync() {
  useRefreshTriggers();
  useReferenceDataSync();
  useGeodataSync();
  useBriefingSync();
  useMemberSession();
  usePushMessages();
  return null;
}
