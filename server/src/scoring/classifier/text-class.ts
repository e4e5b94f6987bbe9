import { z } from 'zod';

/** An answer, or the way in which a text fails to be one. A model lists its values in this order. */
export const TextClass = z.enum([
  'answer',
  'offTopic',
  'recitation',
  'noSubstance',
  'keywordList',
  'questionReadBack',
  'instruction',
]);
export type TextClass = z.infer<typeof TextClass>;

/** One number for each text class. */
export const ClassVector = z.array(z.number()).length(TextClass.options.length);
export type ClassVector = z.infer<typeof ClassVector>;

export function createClassVector(): ClassVector {
  return TextClass.options.map(() => 0);
}
