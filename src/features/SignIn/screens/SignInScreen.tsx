import { formatMemberNo, SIGN_IN_LIMITS } from '@favonio/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/screen/FormScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { useSessionMemberId } from '@/core/models/Member/Member';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';

import { CodeForm } from '../components/CodeForm';
import { MemberNumberForm } from '../components/MemberNumberForm';
import { SignInError } from '../components/SignInError';
import { useSignInChallenge } from '../hooks/useSignInChallenge';

function SignInSteps() {
  const { t } = useTranslation('signIn');
  const { challenge, requestState, requestCode, discardChallenge } = useSignInChallenge();
  if (challenge === null) {
    return <MemberNumberForm requestState={requestState} onSubmit={requestCode} />;
  }

  const { challengeId, memberNo, isResent } = challenge;
  const resendCode = () => requestCode(memberNo);
  const introduction = t('code.introduction', {
    memberNo: formatMemberNo(memberNo),
    minutes: SIGN_IN_LIMITS.codeLifetimeMinutes,
  });
  return (
    <>
      <EmptyState icon="mail" title={t('code.heading')} message={introduction} />
      <CodeForm key={challengeId} challengeId={challengeId} hint={isResent ? t('code.resent') : undefined} />
      <SignInError state={requestState} title={t('memberNo.failed')} onRetry={resendCode} />
      <View>
        <Button label={t('code.resend')} variant="text" isBusy={requestState.isBusy} onPress={resendCode} />
        <Button label={t('code.changeNumber')} variant="text" onPress={discardChallenge} />
      </View>
      <AppText variant="bodySmall" color="textSecondary" align="center">
        {t('code.help')}
      </AppText>
    </>
  );
}

/** Returns to the screen that opened it as soon as there is a session. */
export function SignInScreen() {
  const { t } = useTranslation('signIn');
  const isSignedIn = useSessionMemberId() !== null;
  useGoBackWhen(isSignedIn);

  return (
    <FormScreen header={<ScreenHeader title={t('title')} />}>
      <SignInSteps />
    </FormScreen>
  );
}
