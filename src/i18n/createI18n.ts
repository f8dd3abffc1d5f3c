// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'ja';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With inline resources, init() completes synchronously.
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ja: { translation: ja } },
    // Text nodes are not markup, so a player's "&" or "<" needs no escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}
