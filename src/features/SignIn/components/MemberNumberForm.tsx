import { signInRequestSchema } from '@favonio/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ControlledTextField } from '@/components/form/ControlledTextField';
import { EmptyState } from '@/components/states/EmptyState';

import type { SignInRequestState } from '../hooks/useSignInRequest';
import { SignInError } from './SignInError';

const resolver = zodResolver(signInRequestSchema.pick({ memberNo: true }));

interface MemberNumberFormProps {
  requestState: SignInRequestState;
  onSubmit: (memberNo: string) => void;
}

export function MemberNumberForm({ requestState, onSubmit }: MemberNumberFormProps) {
  const { t } = useTranslation('signIn');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { memberNo: '' } });
  const submitForm = handleSubmit(({ memberNo }) => onSubmit(memberNo));

  return (
    <>
      <EmptyState icon="user" title={t('memberNo.heading')} message={t('memberNo.introduction')} />
      <ControlledTextField
        control={control}
        name="memberNo"
        label={t('memberNo.label')}
        hint={t('memberNo.hint')}
        errorMessage={t('memberNo.invalid')}
        // A member number may contain letters and hyphens.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoComplete="username"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <SignInError state={requestState} title={t('memberNo.failed')} onRetry={submitForm} />
      <Button label={t('memberNo.submit')} isBusy={requestState.isBusy} onPress={submitForm} />
    </>
  );
}
