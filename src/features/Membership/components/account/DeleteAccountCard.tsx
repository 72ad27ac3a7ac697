import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { SectionHeader } from '@/components/SectionHeader';
import { InlineError } from '@/components/states/InlineError';
import { useServices } from '@/core/services/ServicesContext';

export function DeleteAccountCard({ onDeleted }: { onDeleted: () => void }) {
  const { t } = useTranslation('membership');
  const { repositories } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const deletion = useMutation({
    mutationFn: () => repositories.account.deleteAccount(),
    networkMode: 'always',
    onSuccess: onDeleted,
  });

  return (
    <Card>
      <SectionHeader icon="cloud" title={t('deletion.heading')} />
      <AppText>{t('deletion.explanation')}</AppText>
      <Button
        label={t('deletion.action')}
        icon="trash-2"
        variant="destructiveSecondary"
        isBusy={deletion.isPending}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('deletion.title')}
          message={t('deletion.message')}
          confirmLabel={t('deletion.confirm')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={deletion.mutate}
          onCancel={() => setIsDialogOpen(false)}
        >
          <Callout tone="warning" icon="trash-2" title={t('deletion.removedTitle')} message={t('deletion.removed')} />
          <Callout tone="positive" icon="check" title={t('deletion.keptTitle')} message={t('deletion.kept')} />
          {deletion.isError && <InlineError title={t('deletion.failedTitle')} message={t('deletion.failedMessage')} />}
        </ConfirmDialog>
      )}
    </Card>
  );
}
