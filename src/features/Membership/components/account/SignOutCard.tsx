import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { SectionHeader } from '@/components/SectionHeader';
import { useMutationQueue } from '@/core/models/Mutation/Mutation';

export function SignOutCard({ onSignOut }: { onSignOut: () => void }) {
  const { t } = useTranslation('membership');
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  const queuedCount = useMutationQueue(({ mutations }) => mutations.filter(({ memberId }) => memberId !== null).length);
  return (
    <Card>
      <SectionHeader icon="smartphone" title={t('signOut.heading')} />
      <AppText>{t('signOut.explanation')}</AppText>
      <Button
        label={t('signOut.action')}
        icon="log-out"
        variant="secondary"
        onPress={queuedCount > 0 ? () => setIsWarningOpen(true) : onSignOut}
      />
      {isWarningOpen && queuedCount > 0 && (
        <ConfirmDialog
          title={t('signOut.warningTitle')}
          message={t('signOut.warning', { count: queuedCount })}
          confirmLabel={t('signOut.confirm')}
          isDestructive
          onConfirm={onSignOut}
          onCancel={() => setIsWarningOpen(false)}
        />
      )}
    </Card>
  );
}
