import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { WindLimitsRow } from '@/features/Preferences/components/WindLimitsRow';

export function ProfileMenu({ isSignedIn }: { isSignedIn: boolean }) {
  const { t } = useTranslation(['membership', 'feedback']);
  const navigation = useAppNavigation();
  return (
    <Card isList>
      <DividedList>
        <WindLimitsRow />
        <ListRow icon="message-square" title={t('feedback:title')} onPress={() => navigation.navigate('Feedback')} />
        {isSignedIn && (
          <ListRow icon="inbox" title={t('feedback:sent.title')} onPress={() => navigation.navigate('SentFeedback')} />
        )}
        <ListRow icon="info" title={t('menu.about')} onPress={() => navigation.navigate('About')} />
        {isSignedIn && (
          <ListRow
            icon="user"
            title={t('account.title')}
            subtitle={t('account.summary')}
            onPress={() => navigation.navigate('Account')}
          />
        )}
      </DividedList>
    </Card>
  );
}
