// Hermes lacks Intl.PluralRules, which i18next requires.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';

import { createInstance, type i18n } from 'i18next';

import { type Language, LANGUAGES, type Settings } from '@/domain/settings';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `deviceLanguageCodes` is in the user's order of preference. */
export function resolveLanguage(
  preference: Settings['language'],
  deviceLanguageCodes: (string | null)[],
): Language {
  if (preference !== 'system') return preference;
  const supportedLanguages = deviceLanguageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supportedLanguages.at(0) ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline resources, `init` finishes synchronously.
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, ja: { translation: ja } },
    // React Native renders text, not HTML, so escaping would show as entities in names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
