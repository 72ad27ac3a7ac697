import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { TabHeader } from '@/components/screen/TabHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useServices } from '@/core/services/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { cache } = useServices();
  const isOnline = useIsOnline();

  async function reloadData() {
    await Promise.allSettled([cache.removeEntries('weather'), cache.removeEntries('permanent')]);
    onRestart();
  }

  return (
    <ScrollScreen header={<TabHeader title={t('appName')} />}>
      <Card>
        <EmptyState
          icon="alert-triangle"
          title={t('crash.title')}
          message={t('crash.message')}
          action={<Button label={t('crash.restart')} icon="rotate-cw" onPress={onRestart} />}
        />
      </Card>
      <Card>
        <AppText color="textSecondary">{t('crash.reloadHint')}</AppText>
        <Button label={t('crash.reload')} variant="secondary" isDisabled={!isOnline} onPress={reloadData} />
      </Card>
    </ScrollScreen>
  );
}
