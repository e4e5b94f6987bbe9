import { AxiosError } from 'axios';

/**
 * A failed request. `code` is the server's error code, or `offline`, `timeout` or `network_error`
 * when there was no response, in which case `status` is undefined.
 */
export class ApiError extends AxiosError {
  override name = 'ApiError';
  override code: string;
  readonly details: Record<string, unknown>;

  constructor(code: string, message: string, status?: number, details = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

/** With `code`, also requires that error code. */
export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

const ACCESS_LOST_STATUSES = [403, 404, 410];

/** Whether the server says that the resource is gone or revoked, so no cached copy may be shown. */
export function isAccessLost(error: unknown): boolean {
  return isApiError(error) && ACCESS_LOST_STATUSES.includes(error.status ?? 0);
}

export function toApiError(error: AxiosError): ApiError {
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'network_error', error.message);
  }
  // A proxy in front of the server may answer with a body of another shape.
  const body = error.response.data as { code?: string; message?: string; details?: object } | null;
  return new ApiError(
    body?.code ?? 'unexpected',
    body?.message ?? error.message,
    error.response.status,
    body?.details ?? {},
  );
}
