import type { Language, LocalizedText } from '@spotlit/common/api';

export const LANGUAGES: Language[] = ['en', 'zh'];

export const EMPTY_TEXT: LocalizedText = { en: '', zh: '' };

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** Turns a group of translations, keyed by value, into the options of a Select or Tabs. */
export function listOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
