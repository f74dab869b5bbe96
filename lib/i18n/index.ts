import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/lib/api/types';
import { TRANSLATIONS } from '@/lib/generated/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof TRANSLATIONS)['en'];
  }
}

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  no: 'Norsk',
  de: 'Deutsch',
  nl: 'Nederlands',
  ja: '日本語',
};

/** Returns the first supported language of `languageCodes`. Phones report Norwegian as nb or nn. */
export function chooseLanguage(languageCodes: (string | null)[]): Language {
  const codes = languageCodes.map((code) =>
    code === 'nb' || code === 'nn' ? 'no' : code
  );
  return (
    codes.find(
      (code): code is Language => code !== null && code in LANGUAGE_NAMES
    ) ?? 'en'
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: TRANSLATIONS,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, and a keeper's text must not be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
