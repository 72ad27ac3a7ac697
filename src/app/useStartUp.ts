import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Roboto_900Black } from '@expo-google-fonts/roboto/900Black';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreStoredState } from '@/core/flows/restoreStoredState';
import type { AppServices } from '@/core/services/AppServices';

const FONTS = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, Roboto_900Black, ...Feather.font };

/** Loads fonts and stored state behind the splash screen. Returns true when the first screen can be drawn. */
export function useStartUp(services: AppServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreStoredState(services).then(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return isReady;
}
