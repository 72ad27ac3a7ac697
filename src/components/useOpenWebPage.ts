import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useToast } from './overlays/useToast';

/** Returns a function that opens a page in the in-app browser, and reports a failure in a toast. */
export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (url) => {
    openBrowserAsync(url).catch(() => showToast({ icon: 'alert-circle', message: t('states.linkFailed') }));
  };
}
