import { z } from 'zod';
import { createTextSchema } from '../../http/validation.ts';

/** Text that is required in both languages. */
export function createLocalizedInput(
  maxLength: number,
): z.ZodObject<{ en: z.ZodString; zh: z.ZodString }> {
  return z.object({ en: createTextSchema(maxLength), zh: createTextSchema(maxLength) });
}
