import { z } from 'zod';
import { BadRequestError } from './errors.ts';

/** PostgreSQL refuses NUL in text, and an unpaired surrogate in jsonb. */
function hasUnstorableText(value: unknown): boolean {
  if (typeof value === 'string') return value.includes('\0') || !value.isWellFormed();
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(
    ([key, item]) => hasUnstorableText(key) || hasUnstorableText(item),
  );
}

/** `location` names the input in the error, for example "query". */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.slice(0, 10).map((issue) => ({
      path: [location, ...issue.path].join('.'),
      message: issue.message,
    }));
    const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
    throw new BadRequestError('invalid_request', message, { issues });
  }
  if (hasUnstorableText(result.data)) {
    throw new BadRequestError('invalid_text', `${location} holds NUL or an unpaired surrogate`);
  }
  return result.data;
}

/** Trimmed text that must not be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}
