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

/**
 * Lowers the case of each value that `schema` declares as a UUID, so that it equals the id that
 * PostgreSQL returns. Other text keeps its case, even if it looks like a UUID.
 */
function normalizeIds(schema: z.core.$ZodType | undefined, input: unknown): unknown {
  if (schema instanceof z.ZodUUID) return typeof input === 'string' ? input.toLowerCase() : input;
  if (
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodDefault
  ) {
    return normalizeIds(schema.unwrap(), input);
  }
  if (schema instanceof z.ZodPipe) return normalizeIds(schema.in, input);
  if (schema instanceof z.ZodUnion) {
    return schema.options.reduce<unknown>((value, option) => normalizeIds(option, value), input);
  }
  if (Array.isArray(input)) {
    if (!(schema instanceof z.ZodArray)) return input;
    return input.map((item) => normalizeIds(schema.element, item));
  }
  if (!(schema instanceof z.ZodObject) || typeof input !== 'object' || input === null) return input;
  const shape: z.core.$ZodShape = schema.shape;
  return Object.fromEntries(
    Object.entries(input).map(([key, value]) => [key, normalizeIds(shape[key], value)]),
  );
}

/** `location` names the input in the error, for example "query". */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(normalizeIds(schema, input));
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
