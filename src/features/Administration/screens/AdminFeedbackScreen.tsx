import { useTranslation } from 'react-i18next';

import { AdminListScreen } from '../components/AdminListScreen';
import { FeedbackList } from '../feedback/FeedbackList';

export function AdminFeedbackScreen() {
  const { t } = useTranslation('administration');
  return (
    <AdminListScreen title={t('feedback.title')}>
      <FeedbackList />
    </AdminListScreen>
  );
}
