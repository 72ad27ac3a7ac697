export { setLanguageChoice, useLanguage, useLanguageChoice } from './languageStore';
