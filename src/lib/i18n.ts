// Hermes has no Intl.PluralRules, which i18next needs for "0 jour" and "2 jours".
import 'intl-pluralrules';

import type { Language } from '@shared/profile';
import { createInstance, type i18n } from 'i18next';

import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { fr: { translation: fr }, en: { translation: en } },
    initAsync: false,
    // React Native renders text, never HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
