import { languageSchema, type Language } from '@favonio/domain';
import { useLocales } from 'expo-localization';
import { z } from 'zod';

import { createPersistedStore } from '@/core/cache/createPersistedStore';

const useLanguageStore = createPersistedStore('language', z.object({ choice: languageSchema.nullable() }), {
  choice: null,
});

/** Null follows the phone. */
export function setLanguageChoice(choice: Language | null): void {
  useLanguageStore.setState({ choice });
}

export function useLanguageChoice(): Language | null {
  return useLanguageStore((state) => state.choice);
}

/** The chosen language, else the first supported one among the phone's, else English. */
export function useLanguage(): Language {
  const choice = useLanguageChoice();
  const deviceLanguages = useLocales().flatMap((locale) => languageSchema.safeParse(locale.languageCode).data ?? []);
  return choice ?? deviceLanguages[0] ?? 'en';
}
