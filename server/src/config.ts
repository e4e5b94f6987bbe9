import { z } from 'zod';
import type { LanguageModelSettings } from './settings.ts';

const HttpUrl = z.url({ protocol: /^https?$/ });
const Count = z.coerce.number().int().min(0);
const List = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .default([]);

/** The settings that every entry point and command understands. */
export const ModelEnvironment = z.object({
  SCORER_URL: HttpUrl.optional(),
  SCORER_MODEL: z.string().optional(),
  SCORER_API_KEY: z.string().optional(),
  TRANSCRIBER_URL: HttpUrl.optional(),
  TRANSCRIBER_MODEL: z.string().optional(),
  TRANSCRIBER_API_KEY: z.string().optional(),
});
type ModelEnvironment = z.infer<typeof ModelEnvironment>;

export const ProductionEnvironment = ModelEnvironment.extend({
  DATABASE_URL: z.string(),
  SECRET_KEY: z.string().min(32, 'must have at least 32 characters'),
  PUBLIC_URL: HttpUrl.transform((url) => url.replace(/\/+$/, '')),
  STORAGE_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMS_FROM_ADDRESS: z.string(),
  SMS_RECIPIENT_TEMPLATE: z.string().includes('{phone}', 'must contain {phone}'),
  PAYMENT_GATEWAY_URL: HttpUrl,
  PAYMENT_SECRET: z
    .string()
    .regex(/^(whsec_)?[A-Za-z0-9+/]{32,}={0,2}$/, 'must be at least 24 bytes in base64'),
  HOST: z.string().default('0.0.0.0'),
  PORT: Count.max(65535).default(4000),
  PROXY_COUNT: Count.default(0),
  ALLOWED_ORIGINS: List,
  WEBHOOK_ALLOWED_HOSTS: List,
  INTERNATIONAL_SMS_PER_HOUR: Count.min(1).optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  DATABASE_POOL_SIZE: Count.min(5).optional(),
  JOB_CONCURRENCY: Count.min(1).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
});

/** Throws one error that names every missing or invalid setting. An empty value is missing. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `${name} is invalid: ${message}` : `${name} is missing`;
  });
  throw new Error(lines.join('\n'));
}

export function getModelSettings(
  environment: ModelEnvironment,
  prefix: 'SCORER' | 'TRANSCRIBER',
): LanguageModelSettings | undefined {
  const url = environment[`${prefix}_URL`];
  if (url === undefined) return undefined;
  return { url, model: environment[`${prefix}_MODEL`], apiKey: environment[`${prefix}_API_KEY`] };
}
