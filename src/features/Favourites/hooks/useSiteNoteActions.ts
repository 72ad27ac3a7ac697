import { getSiteNoteId } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/services/ServicesContext';
import { useSubmitMutation } from '@/features/Membership/hooks/useSubmitMutation';

/** Each action resolves with whether the change was stored. */
export function useSiteNoteActions(memberId: string, siteId: string) {
  const { t } = useTranslation('favourites');
  const { clock } = useServices();
  const submitMutation = useSubmitMutation();
  const target = { collectionName: 'siteNotes', documentId: getSiteNoteId(memberId, siteId), memberId } as const;

  function saveNote(text: string): Promise<boolean> {
    const document = { id: target.documentId, memberId, siteId, text, updatedAt: clock.getNowMs() };
    return submitMutation({ ...target, document }, { message: t('note.saved') });
  }

  function deleteNote(): Promise<boolean> {
    return submitMutation({ ...target, document: null }, { message: t('note.deleted') });
  }

  return { saveNote, deleteNote };
}
