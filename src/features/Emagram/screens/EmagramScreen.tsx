import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { EmptyState } from '@/components/states/EmptyState';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { PositionEmagram } from '../components/PositionEmagram';
import { parseEmagramParams } from '../parseEmagramParams';

export function EmagramScreen({ route }: { route: { params?: unknown } }) {
  const { t } = useTranslation('emagram');
  const navigation = useAppNavigation();
  const params = parseEmagramParams(route.params);
  if (params) {
    // Another link replaces the parameters of the open screen. The key then discards the selected hour.
    return <PositionEmagram key={params.timeMs} {...params} />;
  }
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <Card>
        <EmptyState
          icon="map-pin"
          title={t('invalidLink.title')}
          message={t('invalidLink.message')}
          action={
            <Button
              icon="map"
              label={t('invalidLink.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'LiveMap' })}
            />
          }
        />
      </Card>
    </ScrollScreen>
  );
}
