import axios, { isAxiosError } from 'axios';

const MAX_RESPONSE_BYTES = 1024 * 1024;

/** The address of a language model server or a speech server that the operator hosts. */
export interface ModelServerSettings {
  /** The API's base URL, such as `http://127.0.0.1:8080/v1`, or the full URL of the endpoint. */
  url: string;
  model?: string;
  apiKey?: string;
  timeoutMs?: number;
}

export type ModelServerFailure =
  'timeout' | 'connection_failed' | 'http_status' | 'truncated_response' | 'malformed_response';

/** Holds no request data, so logging it exposes neither the API key nor a transcript. */
export class ModelServerError extends Error {
  override readonly name = 'ModelServerError';

  constructor(
    readonly code: ModelServerFailure,
    message: string,
    readonly httpStatus?: number,
  ) {
    super(message);
  }
}

/** Appends `endpointPath` to a base URL, and `/v1` first to a bare origin. */
function resolveEndpointUrl(configuredUrl: string, endpointPath: string): string {
  const url = new URL(configuredUrl);
  const basePath = url.pathname.replace(/\/+$/, '');
  const isBaseUrl = basePath === '' || /\/v\d+$/.test(basePath);
  if (isBaseUrl) url.pathname = `${basePath || '/v1'}${endpointPath}`;
  return url.href;
}

/** Sends one request and returns the parsed JSON body. The calling job does the retries. */
export async function postToModelServer(
  settings: ModelServerSettings & { timeoutMs: number },
  endpointPath: string,
  body: object,
): Promise<unknown> {
  // axios's `timeout` option does not cover a body that arrives slowly; a signal does.
  const signal = AbortSignal.timeout(settings.timeoutMs);
  try {
    const response = await axios.post(resolveEndpointUrl(settings.url, endpointPath), body, {
      headers: settings.apiKey ? { Authorization: `Bearer ${settings.apiKey}` } : {},
      signal,
      proxy: false,
      maxRedirects: 0,
      maxContentLength: MAX_RESPONSE_BYTES,
    });
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const request = `POST ${endpointPath}`;
    if (signal.aborted) {
      throw new ModelServerError('timeout', `${request} exceeded timeoutMs ${settings.timeoutMs}`);
    }
    const status = error.response?.status;
    if (status !== undefined && status >= 300) {
      throw new ModelServerError('http_status', `${request} returned HTTP ${status}`, status);
    }
    throw new ModelServerError('connection_failed', `${request} failed: ${error.message}`);
  }
}
