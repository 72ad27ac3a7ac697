import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import type { RootScreenProps } from '@/core/navigation/routes';

import { AdminGuard } from '../components/AdminGuard';
import { AdminMenu } from '../components/AdminMenu';
import { FeedbackInboxCard } from '../feedback/FeedbackInboxCard';

export function AdministrationScreen({ navigation }: RootScreenProps<'Administration'>) {
  const { t } = useTranslation('administration');
  return (
    <AdminGuard screenTitle={t('title')}>
      <ScrollScreen header={<ScreenHeader title={t('title')} />} isRefreshable>
        <FeedbackInboxCard onOpen={() => navigation.navigate('AdminFeedback')} />
        <AdminMenu />
      </ScrollScreen>
    </AdminGuard>
  );
}
