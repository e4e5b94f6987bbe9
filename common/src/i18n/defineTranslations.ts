interface Messages {
  [key: string]: string | Messages;
}

/** The keys of English, without the `_one` plural forms, which Chinese does not have. */
type ChineseMessages<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

interface Translations<English> {
  en: English;
  zh: NoInfer<ChineseMessages<English>>;
}

/** Declares one domain's text. A key that is missing in either language is a type error. */
export function defineTranslations<English extends Messages>(
  translations: Translations<English>,
): Translations<English> {
  return translations;
}

/** Turns `{ home: { en, zh } }` into `{ home: en }` or `{ home: zh }`. */
export function selectLanguage<
  Domains extends Record<string, Record<Language, unknown>>,
  Language extends 'en' | 'zh',
>(domains: Domains, language: Language): { [Name in keyof Domains]: Domains[Name][Language] } {
  const entries = Object.entries(domains).map(([name, domain]) => [name, domain[language]]);
  return Object.fromEntries(entries);
}
