import type { Language } from '@spotlit/common/api';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { resources } from './resources';

const LANGUAGE_KEY = 'console.language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

const parseLanguage = (tag: string): Language => (tag.startsWith('zh') ? 'zh' : 'en');

/** Starts i18next in the language last used in this browser, or else in the browser's own. */
export function startI18n(): void {
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language === 'zh' ? 'zh-CN' : 'en';
  });
  void i18next.use(initReactI18next).init({
    resources,
    lng: parseLanguage(localStorage.getItem(LANGUAGE_KEY) ?? navigator.language),
    interpolation: { escapeValue: false },
  });
}

export function setLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_KEY, language);
  void i18next.changeLanguage(language);
}

export function useLanguage(): Language {
  return parseLanguage(useTranslation().i18n.language);
}
