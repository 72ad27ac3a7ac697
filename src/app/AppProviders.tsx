import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useLanguage } from '@/core/models/Language/Language';
import type { AppServices } from '@/core/services/AppServices';
import { ServicesContext } from '@/core/services/ServicesContext';
import { createTranslator } from '@/locales/createTranslator';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const language = useLanguage();
  const translator = useMemo(() => createTranslator(language), [language]);
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.cache.queryClient}>
          <I18nextProvider i18n={translator}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <OverlayProvider>
                  <ToastProvider>{children}</ToastProvider>
                </OverlayProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
