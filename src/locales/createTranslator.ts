// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import type { Language } from '@favonio/domain';
import { createInstance, type i18n } from 'i18next';

import * as de from './de';
import * as en from './en';
import * as fr from './fr';
import * as it from './it';

/** The type makes a key that is missing from a translation a compile error. */
export const translations: Record<Language, typeof en> = { en, de, fr, it };

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { ...translations[language] } },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return translator;
}
