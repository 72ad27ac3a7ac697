import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../Button';
import { Callout } from '../Callout';
import type { IconName } from '../Icon';

interface InlineErrorProps {
  title: string;
  message?: string;
  icon?: IconName;
  isRetrying?: boolean;
  onRetry?: () => void;
}

export function InlineError({ title, message, icon = 'alert-circle', isRetrying, onRetry }: InlineErrorProps) {
  const { t } = useTranslation();
  const retryButton = onRetry && (
    <Button label={t('actions.retry')} variant="destructiveSecondary" isBusy={isRetrying} onPress={onRetry} />
  );
  return (
    <View role="alert" aria-live="polite">
      <Callout tone="error" icon={icon} title={title} message={message} action={retryButton} />
    </View>
  );
}
