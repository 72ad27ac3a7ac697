import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { EmptyState } from '@/components/states/EmptyState';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

interface SignInPromptProps {
  icon?: IconName;
  title?: string;
  message: string;
}

/** What a guest sees in place of a member's screen. */
export function SignInPrompt({ icon = 'user', title, message }: SignInPromptProps) {
  const { t } = useTranslation('signIn');
  const navigation = useAppNavigation();
  return (
    <Card>
      <EmptyState
        icon={icon}
        title={title ?? t('notSignedIn')}
        message={message}
        action={<Button label={t('title')} icon="log-in" onPress={() => navigation.navigate('SignIn')} />}
      />
    </Card>
  );
}
