import { z } from 'zod';
import { CITY_NAMES } from './city-names.ts';
import { LocalizedText } from './language.ts';

export const City = z.object({ code: z.string(), name: LocalizedText }).meta({ id: 'City' });
export type City = z.infer<typeof City>;

export const CITIES: City[] = Object.entries(CITY_NAMES).map(([code, name]) => ({ code, name }));

/** Drops case, spacing, punctuation, accents and the "city" suffix. */
function normalizeCityName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/(市|city|特别行政区)$/, '');
}

const CITY_CODES_BY_NAME = new Map(
  CITIES.flatMap(({ code, name }) =>
    [code, name.en, name.zh].map((text) => [normalizeCityName(text), code] as const),
  ),
);

/** Resolves a code or a name: 北京, 北京市 and Beijing all give `beijing`. */
export function findCityCode(name: string): string | undefined {
  return CITY_CODES_BY_NAME.get(normalizeCityName(name));
}

export function getCity(code: string): City {
  return { code, name: CITY_NAMES[code] ?? { en: code, zh: code } };
}

/** Accepts a city's code or name, and outputs its code. */
export const CityCode = z
  .string()
  .max(60)
  .overwrite((name) => findCityCode(name) ?? name)
  .refine((code) => Object.hasOwn(CITY_NAMES, code), 'expected a city listed by GET /cities');
