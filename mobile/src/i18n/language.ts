import 'intl-pluralrules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@spotlit/common/api';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { resources } from './resources';

const LANGUAGE_KEY = 'language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

const toLanguage = (code: string | null | undefined): Language => (code === 'zh' ? 'zh' : 'en');

/** Starts i18next in the language chosen on this device, or else in the system language. */
export async function restoreLanguage(): Promise<void> {
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_KEY);
  await i18next.use(initReactI18next).init({
    resources,
    lng: toLanguage(storedLanguage ?? getLocales()[0].languageCode),
    interpolation: { escapeValue: false },
  });
}

export async function setLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}

export function getLanguage(): Language {
  return toLanguage(i18next.language);
}

export function useLanguage(): Language {
  return toLanguage(useTranslation().i18n.language);
}
