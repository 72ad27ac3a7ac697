import { SECOND_MS } from '@favonio/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { useToast } from '@/components/overlays/useToast';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';
import type { PushMessage } from '@/core/services/PushService';
import { useServices } from '@/core/services/ServicesContext';

const MESSAGE_INTERVAL_MS = 8 * SECOND_MS;

const MESSAGE_ICONS: Record<PushMessage['type'], IconName> = { siteClosed: 'x-circle', noticeAdded: 'info' };

/** Registers for push messages and shows them one after another, so that a notice cannot replace a closure. */
export function usePushMessages(): void {
  const { t } = useTranslation('push');
  const { push } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [messageQueue, setMessageQueue] = useState<PushMessage[]>([]);
  const currentMessage = messageQueue[0];

  const showMessage = useEffectEvent(({ type, siteId, siteName }: PushMessage) => {
    showToast({
      message: t(type, { siteName }),
      icon: MESSAGE_ICONS[type],
      action: { label: t('openSite'), isDefault: true, onPress: () => navigation.navigate('SiteDetail', { siteId }) },
    });
  });

  useEffect(() => {
    push.register().catch((error) => console.warn('PushService.register failed', error));
    return push.onMessage((message) => setMessageQueue((queue) => [...queue, message]));
  }, [push]);

  useEffect(() => {
    if (!currentMessage) {
      return undefined;
    }
    showMessage(currentMessage);
    const timer = setTimeout(() => setMessageQueue((queue) => queue.slice(1)), MESSAGE_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [currentMessage]);
}
