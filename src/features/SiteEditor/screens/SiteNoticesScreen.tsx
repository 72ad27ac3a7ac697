import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import type { RootScreenProps } from '@/core/navigation/routes';

import { EditableSiteLoader } from '../components/EditableSiteLoader';
import { NoticeList } from '../notices/NoticeList';

export function SiteNoticesScreen({ route, navigation }: RootScreenProps<'SiteNotices'>) {
  const { t } = useTranslation('siteEditor');
  const { siteId } = route.params;
  return (
    <EditableSiteLoader screenTitle={t('notices.title')} siteId={siteId}>
      {(site) => (
        <ScrollScreen header={<ScreenHeader title={t('notices.title')} subtitle={site.name} />} isRefreshable>
          <Button label={t('notice.new')} icon="plus" onPress={() => navigation.navigate('NoticeEditor', { siteId })} />
          <NoticeList siteId={siteId} />
        </ScrollScreen>
      )}
    </EditableSiteLoader>
  );
}
