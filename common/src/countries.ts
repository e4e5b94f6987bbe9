import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';

import type { Language } from './api/generated';
import countries from './i18n/countries.json';

export type { CountryCode };

interface CountryOption {
  value: CountryCode;
  label: string;
  keywords: string;
}

export function formatCallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** Hermes has no Intl.DisplayNames, so countries.json holds the CLDR names. */
export function listCountryOptions(language: Language): CountryOption[] {
  return Object.entries(countries).map(([code, names]) => ({
    value: code as CountryCode,
    label: `${names[language]} ${formatCallingCode(code as CountryCode)}`,
    keywords: `${names.en} ${names.zh}`,
  }));
}
