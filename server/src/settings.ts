import { fileURLToPath } from 'node:url';
import { MINUTE_MS, SECOND_MS } from './clock.ts';

export interface LanguageModelSettings {
  url: string;
  model?: string;
  apiKey?: string;
}

export interface Settings {
  /** Root key, from which the keys for codes, media links and stored secrets are derived. */
  secretKey: string;
  /** Origin of this server as users reach it, without a trailing slash. */
  publicUrl: string;
  allowedOrigins: (string | RegExp)[];
  /** Holds the built files of the web console. */
  consoleDirectory: string;
  /** Number of reverse proxies whose X-Forwarded-For entry is trusted. */
  proxyCount: number;
  /** Signs requests to the payment service and verifies its notifications. */
  paymentSecret: string;
  /** Hosts that a webhook URL may name although they are private or use plain HTTP. */
  webhookAllowedHosts: string[];
  webhookTimeoutMs: number;
  languageModel?: LanguageModelSettings;
  /** Bearer token for GET /metrics. Without it the route is absent. */
  metricsToken?: string;
  /** Limits SMS to numbers outside the default region: once for sign-in codes, once for the rest. */
  internationalSmsPerHour: number;
  /** Replaces `maxCount` of the rate limit with that name. */
  rateLimitOverrides: Record<string, number>;
  /** One entry per retry of a failed job. */
  retryDelaysMs: number[];
  jobConcurrency: number;
  jobPollIntervalMs: number;
  jobTimeoutMs: number;
  databasePoolSize: number;
}

export const DEFAULT_SETTINGS = {
  allowedOrigins: [],
  consoleDirectory: fileURLToPath(new URL('../../console/dist', import.meta.url)),
  proxyCount: 0,
  webhookAllowedHosts: [],
  webhookTimeoutMs: 10 * SECOND_MS,
  internationalSmsPerHour: 100,
  rateLimitOverrides: {},
  retryDelaysMs: [2 * SECOND_MS, 15 * SECOND_MS, MINUTE_MS],
  jobConcurrency: 10,
  jobPollIntervalMs: SECOND_MS,
  jobTimeoutMs: 4 * MINUTE_MS,
  databasePoolSize: 20,
} satisfies Partial<Settings>;
