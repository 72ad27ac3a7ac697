import { SITE_NOTE_LIMITS, siteNoteInputSchema, type SiteNote } from '@favonio/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/form/ControlledTextField';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { DiscardChangesGuard } from '@/components/overlays/DiscardChangesGuard';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';

import { useSiteNoteActions } from '../hooks/useSiteNoteActions';

interface SiteNoteFormProps {
  memberId: string;
  siteId: string;
  note: SiteNote | null;
}

export function SiteNoteForm({ memberId, siteId, note }: SiteNoteFormProps) {
  const { t } = useTranslation(['favourites', 'common']);
  const { saveNote, deleteNote } = useSiteNoteActions(memberId, siteId);
  const [isStored, setIsStored] = useState(false);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(siteNoteInputSchema),
    // A newer version from another phone replaces the text only until the member starts typing.
    values: { text: note?.text ?? '' },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  useGoBackWhen(isStored);

  const submitForm = handleSubmit(async ({ text }) => setIsStored(await saveNote(text)));

  async function confirmDeletion() {
    setIsDeleteDialogOpen(false);
    setIsStored(await deleteNote());
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name="text"
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        hint={t('note.hint')}
        errorMessage={t('note.invalid', { max: SITE_NOTE_LIMITS.maxTextLength })}
        characterLimit={SITE_NOTE_LIMITS.maxTextLength}
        multiline
        autoFocus
        style={styles.text}
      />
      <Button label={t('common:actions.save')} isBusy={formState.isSubmitting} onPress={submitForm} />
      {note && (
        <Button
          label={t('note.delete')}
          icon="trash-2"
          variant="destructiveSecondary"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      )}
      {isDeleteDialogOpen && (
        <ConfirmDialog
          title={t('note.deleteTitle')}
          message={t('note.deleteMessage')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
      <DiscardChangesGuard hasChanges={formState.isDirty && !isStored} />
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 200 },
});
