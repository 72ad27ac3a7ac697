import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/states/EmptyState';

import { useShowOnMap } from '../hooks/useShowOnMap';

export function NotFoundCard({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation('sites');
  const showOnMap = useShowOnMap();
  const action = <Button label={t('detail.openMap')} icon="map" onPress={showOnMap} />;
  return (
    <Card>
      <EmptyState icon="search" title={title} message={message} action={action} />
    </Card>
  );
}
