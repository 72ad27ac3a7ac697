import { Platform, useWindowDimensions } from 'react-native';

import { getAppVersion } from '@/core/config/getAppVersion';
import { useLanguage } from '@/core/models/Language/Language';
import { useSites } from '@/core/models/Site/Site';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Technical facts for the developers, one per line and untranslated. They identify neither person nor position. */
export function useDiagnostics(): string {
  const { width, height, fontScale } = useWindowDimensions();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { syncedAtMs } = useSites();
  return [
    `App: ${getAppVersion()} (${language})`,
    `System: ${Platform.OS} ${Platform.Version}`,
    `Window: ${Math.round(width)} × ${Math.round(height)}, font scale ${fontScale.toFixed(2)}`,
    `Network: ${isOnline ? 'online' : 'offline'}`,
    `Site sync: ${syncedAtMs === undefined ? 'never' : new Date(syncedAtMs).toISOString()}`,
  ].join('\n');
}
