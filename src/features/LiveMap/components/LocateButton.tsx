import type { Position } from '@favonio/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconButton } from '@/components/IconButton';
import type { ToastContent } from '@/components/overlays/Toast';
import { useServices } from '@/core/services/ServicesContext';

interface LocateButtonProps {
  onFound: (position: Position) => void;
  /** Must show the whole country. */
  onDenied: () => void;
  /** Receives the reason why there is no position. */
  onMessage: (content: ToastContent) => void;
}

export function LocateButton({ onFound, onDenied, onMessage }: LocateButtonProps) {
  const { t } = useTranslation('liveMap');
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser() {
    setIsLocating(true);
    const result = await location.requestPosition();
    setIsLocating(false);

    if (result.status === 'found') {
      onFound(result.position);
    } else if (result.status === 'denied') {
      const action = { label: t('locate.settings'), onPress: () => void Linking.openSettings() };
      onDenied();
      onMessage({ icon: 'navigation', message: t('locate.denied'), action });
    } else {
      onMessage({ icon: 'alert-circle', message: t('locate.unavailable') });
    }
  }

  return (
    <IconButton
      icon="navigation"
      variant="floating"
      label={t('locate.label')}
      isBusy={isLocating}
      onPress={locateUser}
    />
  );
}
