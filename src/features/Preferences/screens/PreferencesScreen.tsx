import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { LanguageCard } from '../components/LanguageCard';
import { StorageCard } from '../components/StorageCard';
import { WindLimitsRow } from '../components/WindLimitsRow';

export function PreferencesScreen() {
  const { t } = useTranslation(['preferences', 'briefing']);
  const navigation = useAppNavigation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <Card isList>
        <DividedList>
          <WindLimitsRow />
          <ListRow icon="download-cloud" title={t('briefing:title')} onPress={() => navigation.navigate('Briefing')} />
        </DividedList>
      </Card>
      <LanguageCard />
      <StorageCard />
    </ScrollScreen>
  );
}
