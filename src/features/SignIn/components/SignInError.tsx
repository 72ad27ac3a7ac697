import { useTranslation } from 'react-i18next';

import { InlineError } from '@/components/states/InlineError';
import { RefusedRequestError } from '@/core/services/RefusedRequestError';
import { ConnectionError } from '@/core/services/requestErrors';

import type { SignInRequestState } from '../hooks/useSignInRequest';

interface SignInErrorProps {
  state: SignInRequestState;
  title: string;
  onRetry: () => void;
}

function getMessageKey(error: Error) {
  if (error instanceof ConnectionError) {
    return 'errors.connection';
  }
  const isRateLimited = error instanceof RefusedRequestError && error.reason === 'rateLimited';
  return isRateLimited ? 'errors.rateLimited' : 'errors.unexpected';
}

/** Draws nothing unless the request is slow or has failed. */
export function SignInError({ state, title, onRetry }: SignInErrorProps) {
  const { t } = useTranslation('signIn');
  if (state.isSlow) {
    return <InlineError icon="wifi-off" title={t('errors.slow')} message={t('errors.connection')} onRetry={onRetry} />;
  }
  return state.error && <InlineError title={title} message={t(getMessageKey(state.error))} onRetry={onRetry} />;
}
