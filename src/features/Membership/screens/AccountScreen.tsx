import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/useToast';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { endSession } from '@/core/flows/sessionLifecycle';
import { useCurrentMember, useSessionMemberId } from '@/core/models/Member/Member';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import { useServices } from '@/core/services/ServicesContext';
import { SignInPrompt } from '@/features/SignIn/components/SignInPrompt';

import { DeleteAccountCard } from '../components/account/DeleteAccountCard';
import { SignOutCard } from '../components/account/SignOutCard';
import { MemberHeader } from '../components/MemberHeader';

export function AccountScreen() {
  const { t } = useTranslation('membership');
  const services = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isSignedIn = useSessionMemberId() !== null;
  const member = useCurrentMember();

  function signOut(confirmation: string) {
    void endSession(services);
    showToast({ message: confirmation });
    // A slow deletion can complete after the member has left this screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('account.title')} />}>
      {member && <MemberHeader member={member} />}
      {isSignedIn ? (
        <>
          <SignOutCard onSignOut={() => signOut(t('signOut.done'))} />
          <DeleteAccountCard onDeleted={() => signOut(t('deletion.done'))} />
        </>
      ) : (
        <SignInPrompt message={t('account.guestMessage')} />
      )}
    </ScrollScreen>
  );
}
