import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/states/LoadingState';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { Skeleton } from '@/components/states/Skeleton';
import { radius } from '@/constants/layout';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useSiteNote } from '@/core/models/SiteNote/SiteNote';
import { SignInPrompt } from '@/features/SignIn/components/SignInPrompt';

import { SiteNoteForm } from './SiteNoteForm';

/** Shows the form only once the existing note is known, so that a save cannot overwrite it unseen. */
export function SiteNoteEditor({ siteId }: { siteId: string }) {
  const { t } = useTranslation('favourites');
  const memberId = useSessionMemberId();
  const note = useSiteNote(siteId);

  if (memberId === null) {
    return <SignInPrompt icon="lock" message={t('note.invitation')} />;
  }
  if (note.data !== undefined) {
    return <SiteNoteForm memberId={memberId} siteId={siteId} note={note.data} />;
  }
  if (note.status === 'loading') {
    return (
      <LoadingState>
        <Skeleton height={200} borderRadius={radius.input} />
      </LoadingState>
    );
  }
  return <ResourceStatusNotice state={note} hasData={false} errorTitle={t('note.loadFailed')} />;
}
