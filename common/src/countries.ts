import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';

import type { Language } from './api/generated';
import countries from './i18n/countries.json';

export type { CountryCode };

interface CountryOption {
  value: CountryCode;
  name: string;
  callingCode: string;
  keywords: string;
}

/** countries.json starts with the regions of most users, which keep their order. */
const PINNED_COUNT = 6;

export function formatCallingCode(country: CountryCode): string {
  return `+${getCountryCallingCode(country)}`;
}

/** Hermes has no Intl.DisplayNames, so countries.json holds the CLDR names. */
export function listCountryOptions(language: Language): CountryOption[] {
  const options = Object.entries(countries).map(([code, names]) => ({
    value: code as CountryCode,
    name: names[language],
    callingCode: formatCallingCode(code as CountryCode),
    keywords: `${names.en} ${names.zh}`,
  }));
  const collator = new Intl.Collator(language);
  return [
    ...options.slice(0, PINNED_COUNT),
    ...options.slice(PINNED_COUNT).sort((left, right) => collator.compare(left.name, right.name)),
  ];
}
