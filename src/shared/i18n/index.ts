import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Device} from '@/shared/platform';
import {usePreferences, type Preferences} from '@/shared/preferences';
import * as en from './en';
import * as es from './es';
import {resolveLanguage, type Language} from './language';

// Importing the hook from here guarantees that the instance is initialized.
export {useTranslation} from 'react-i18next';
export type {Language};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {en: {...en}, es: {...es}},
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: {escapeValue: false},
});

export function getLanguage(): Language {
  return i18n.language === 'es' ? 'es' : 'en';
}

/** Applies the language preference now and after each change. */
export function followLanguagePreference(device: Device): void {
  function applyLanguage({language}: Preferences) {
    void i18n.changeLanguage(
      resolveLanguage(language, device.getLanguageTags()),
    );
  }

  applyLanguage(usePreferences.getState());
  usePreferences.subscribe(applyLanguage);
}
