import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';

import type { PositionFailure } from '../hooks/useLocationChooser';

export function PositionFailureNotice({ failure }: { failure: PositionFailure }) {
  const { t } = useTranslation('outlook');
  const settingsButton = failure === 'denied' && (
    <IconButton
      icon="settings"
      color="infoText"
      label={t('position.settings')}
      onPress={() => void Linking.openSettings()}
    />
  );
  return (
    <View role="alert" aria-live="polite">
      <Callout
        tone="info"
        icon="navigation"
        title={t(`position.${failure}.title`)}
        message={t(`position.${failure}.message`)}
        action={settingsButton}
      />
    </View>
  );
}
