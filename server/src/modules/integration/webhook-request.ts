import type { Readable } from 'node:stream';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { BadRequestError } from '../../http/errors.ts';
import type { Settings } from '../../settings.ts';
import type { WebhookAttempt } from './schemas.ts';

type WebhookResult = Pick<WebhookAttempt, 'outcome' | 'httpStatus'>;

// These check the address of each connection, so a DNS change cannot redirect a delivery inward.
const PUBLIC_ONLY_AGENTS = {
  httpAgent: new RequestFilteringHttpAgent(),
  httpsAgent: new RequestFilteringHttpsAgent(),
};

function isAllowedHost({ webhookAllowedHosts }: Settings, url: string): boolean {
  return webhookAllowedHosts.includes(new URL(url).hostname);
}

export function assertValidWebhookUrl(settings: Settings, url: string): void {
  const protocol = URL.canParse(url) ? new URL(url).protocol : undefined;
  if (protocol === 'https:' || (protocol === 'http:' && isAllowedHost(settings, url))) return;
  throw new BadRequestError('webhook_url_invalid', 'url must be an absolute HTTPS URL');
}

function classifyStatus(httpStatus: number): WebhookResult {
  if (httpStatus < 300) return { outcome: 'delivered', httpStatus };
  return { outcome: httpStatus < 400 ? 'redirect' : 'error_status', httpStatus };
}

/** Follows no redirect and reads no response body. */
export async function postWebhook(
  settings: Settings,
  url: string,
  headers: Record<string, string>,
  body: string,
): Promise<WebhookResult> {
  const signal = AbortSignal.timeout(settings.webhookTimeoutMs);
  try {
    const response = await axios.post<Readable>(url, body, {
      ...(isAllowedHost(settings, url) ? {} : PUBLIC_ONLY_AGENTS),
      headers,
      signal,
      proxy: false,
      maxRedirects: 0,
      responseType: 'stream',
      validateStatus: null,
    });
    response.data.destroy();
    return classifyStatus(response.status);
  } catch (error) {
    if (signal.aborted) return { outcome: 'timeout', httpStatus: null };
    // request-filtering-agent gives its error no code.
    const isBlocked = String(error).includes('is not allowed');
    return { outcome: isBlocked ? 'blocked' : 'unreachable', httpStatus: null };
  }
}
