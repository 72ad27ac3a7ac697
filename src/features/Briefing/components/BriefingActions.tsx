import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { InlineError } from '@/components/states/InlineError';
import { deleteBriefing } from '@/core/models/Briefing/Briefing';
import { useServices } from '@/core/services/ServicesContext';

import { useBriefingAction } from '../hooks/useBriefingAction';

export function BriefingActions() {
  const { t } = useTranslation(['briefing', 'common']);
  const services = useServices();
  const { saveBriefing } = useBriefingAction([], []);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteBriefing(services) });
  return (
    <>
      <Button label={t('saveAgain')} icon="download-cloud" onPress={saveBriefing} />
      <Button
        label={t('delete.button')}
        icon="trash-2"
        variant="destructiveSecondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('delete.title')}
          message={t('delete.message')}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={deletion.mutate}
          onCancel={() => setIsConfirming(false)}
        >
          {deletion.isError && <InlineError title={t('delete.error')} />}
        </ConfirmDialog>
      )}
    </>
  );
}
