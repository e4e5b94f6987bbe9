import { z } from 'zod';

export const LANGUAGES = ['en', 'zh'] as const;

export const Language = z.enum(LANGUAGES).meta({ id: 'Language' });
export type Language = z.infer<typeof Language>;

export const LocalizedText = z
  .object({ en: z.string(), zh: z.string() })
  .meta({ id: 'LocalizedText' });
export type LocalizedText = z.infer<typeof LocalizedText>;
