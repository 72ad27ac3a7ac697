import { useTranslation } from 'react-i18next';

import { emagramPointsQuery } from '@/core/models/EmagramPoint/EmagramPoint';
import type { RootScreenProps } from '@/core/navigation/routes';

import { AdminEditorLoader } from '../components/AdminEditorLoader';
import { EmagramPointForm } from '../components/EmagramPointForm';

export function AdminEmagramPointEditorScreen({ route }: RootScreenProps<'AdminEmagramPointEditor'>) {
  const { t } = useTranslation('administration');
  const pointId = route.params?.pointId;
  const title = t(pointId === undefined ? 'points.new' : 'points.edit');
  return (
    <AdminEditorLoader screenTitle={title} query={emagramPointsQuery} entityId={pointId}>
      {(point) => <EmagramPointForm title={title} point={point} />}
    </AdminEditorLoader>
  );
}
