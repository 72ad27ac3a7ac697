import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { TabHeader } from '@/components/screen/TabHeader';
import { useCurrentMember, useSessionMemberId } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

import { GuestCard } from '../components/GuestCard';
import { ManagementMenu } from '../components/ManagementMenu';
import { MemberProfile } from '../components/MemberProfile';
import { ProfileMenu } from '../components/ProfileMenu';

export function ProfileScreen() {
  const { t } = useTranslation(['membership', 'common']);
  const navigation = useAppNavigation();
  const isSignedIn = useSessionMemberId() !== null;
  const member = useCurrentMember();

  const preferencesButton = (
    <IconButton
      icon="settings"
      label={t('preferences')}
      variant="muted"
      color="textPrimary"
      onPress={() => navigation.navigate('Preferences')}
    />
  );
  return (
    <ScrollScreen isRefreshable header={<TabHeader title={t('common:tabs.profile')} actions={preferencesButton} />}>
      {isSignedIn ? <MemberProfile /> : <GuestCard />}
      {member && <ManagementMenu member={member} />}
      <ProfileMenu isSignedIn={isSignedIn} />
    </ScrollScreen>
  );
}
