import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/screen/FormScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { LoadingState } from '@/components/states/LoadingState';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';
import { Skeleton } from '@/components/states/Skeleton';
import { radius } from '@/constants/layout';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useSite } from '@/core/models/Site/Site';
import { useSiteNote } from '@/core/models/SiteNote/SiteNote';
import type { RootScreenProps } from '@/core/navigation/routes';
import { SignInPrompt } from '@/features/SignIn/components/SignInPrompt';

import { SiteNoteForm } from '../components/SiteNoteForm';

/** Shows the form only once the existing note is known, so that a save cannot overwrite it unseen. */
function SiteNoteEditor({ siteId }: { siteId: string }) {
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

export function SiteNoteEditorScreen({ route }: RootScreenProps<'SiteNoteEditor'>) {
  const { siteId } = route.params;
  const { t } = useTranslation('favourites');
  const site = useSite(siteId);
  return (
    <FormScreen header={<ScreenHeader title={t('note.title')} subtitle={site.data?.name} />}>
      <SiteNoteEditor key={siteId} siteId={siteId} />
    </FormScreen>
  );
}
