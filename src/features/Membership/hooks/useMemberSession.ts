import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { useSessionMonitor } from '@/core/flows/useSessionMonitor';
import { useLicences, useMemberRecord, useMembershipCard } from '@/core/models/Member/Member';
import { useMutationSender, useOwnedDocumentPrefetch } from '@/core/models/Mutation/Mutation';

import { useRefusalReporter } from './useRefusalReporter';

/** Keeps the member's data stored for offline use, sends queued changes and notices a revoked session. */
export function useMemberSession(): void {
  const { t } = useTranslation('membership');
  const showToast = useToast();
  const reportRefusal = useRefusalReporter();
  const memberRecord = useMemberRecord();

  useLicences();
  useMembershipCard();
  useOwnedDocumentPrefetch('favourites');
  useOwnedDocumentPrefetch('siteNotes');

  useSessionMonitor(() => showToast({ icon: 'log-out', message: t('signOut.revoked') }));

  useMutationSender((mutation) => {
    reportRefusal(mutation);
    // The cause may be a revoked session, which reading the record reveals.
    void memberRecord.refetch();
  });
}
