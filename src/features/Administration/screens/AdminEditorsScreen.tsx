import { useTranslation } from 'react-i18next';

import { AdminListScreen } from '../components/AdminListScreen';
import { MemberList } from '../editors/MemberList';

export function AdminEditorsScreen() {
  const { t } = useTranslation('administration');
  return (
    <AdminListScreen title={t('editors.title')}>
      <MemberList />
    </AdminListScreen>
  );
}
