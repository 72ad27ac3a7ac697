import { useTranslation } from 'react-i18next';

import { clubsQuery } from '@/core/models/Club/Club';
import type { RootScreenProps } from '@/core/navigation/routes';

import { ClubForm } from '../clubs/ClubForm';
import { AdminEditorLoader } from '../components/AdminEditorLoader';

export function AdminClubEditorScreen({ route }: RootScreenProps<'AdminClubEditor'>) {
  const { t } = useTranslation('administration');
  const clubId = route.params?.clubId;
  const title = t(clubId === undefined ? 'clubs.new' : 'clubs.edit');
  return (
    <AdminEditorLoader screenTitle={title} query={clubsQuery} entityId={clubId}>
      {(club) => <ClubForm title={title} club={club} />}
    </AdminEditorLoader>
  );
}
