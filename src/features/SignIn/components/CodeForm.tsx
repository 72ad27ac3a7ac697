import { SIGN_IN_LIMITS } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { fontFamilies, typography } from '@/constants/typography';

import { useCodeVerification } from '../hooks/useCodeVerification';
import { SignInError } from './SignInError';

const { codeLength } = SIGN_IN_LIMITS;

interface CodeFormProps {
  challengeId: string;
  hint?: string;
}

/** One plain text field, so that paste, autofill and screen readers work as everywhere else. */
export function CodeForm({ challengeId, hint }: CodeFormProps) {
  const { t } = useTranslation('signIn');
  const [code, setCode] = useState('');
  const { state, result, sendRequest, resetRequest } = useCodeVerification(challengeId);

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, codeLength);
    setCode(digits);
    if (digits.length < codeLength) {
      resetRequest();
    } else if (digits !== code) {
      sendRequest(digits);
    }
  }

  function getErrorMessage(): string | undefined {
    if (result?.status === 'wrongCode') {
      return t('code.wrong', { count: result.remainingAttemptCount });
    }
    return result?.status === 'expired' ? t('code.expired') : undefined;
  }

  return (
    <>
      <TextField
        label={t('code.label')}
        detail={t('code.length', { digitCount: codeLength })}
        hint={hint}
        error={getErrorMessage()}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      />
      <SignInError state={state} title={t('code.failed')} onRetry={() => sendRequest(code)} />
      <Button
        label={t('title')}
        // Repeating a rejected code would use up an attempt.
        isDisabled={code.length < codeLength || result !== undefined}
        isBusy={state.isBusy}
        onPress={() => sendRequest(code)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.bold,
    fontSize: typography.metricLarge.fontSize,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
