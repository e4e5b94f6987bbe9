import { z } from 'zod';

export const ErrorResponse = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

type ErrorDetails = Record<string, unknown>;

/** Clients translate `code`, with `details` as the parameters. `message` is for developers. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class BadRequestError extends HttpError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(400, code, message, details);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(message: string) {
    super(401, 'unauthorized', message);
  }
}

export class ForbiddenError extends HttpError {
  constructor(code: string, message: string) {
    super(403, code, message);
  }
}

/** Also thrown for another tenant's record, so that its existence stays hidden. */
export class NotFoundError extends HttpError {
  constructor(resource: string, code = 'not_found') {
    super(404, code, `${resource} not found`);
  }
}

export class ConflictError extends HttpError {
  constructor(code: string, message: string, details?: ErrorDetails) {
    super(409, code, message, details);
  }
}

export class TooLargeError extends HttpError {
  constructor(maxBytes: number) {
    super(413, 'too_large', `size exceeds maxBytes ${maxBytes}`, {
      maxBytes,
      maxMegabytes: Math.round((maxBytes / 2 ** 20) * 10) / 10,
    });
  }
}

export class RateLimitError extends HttpError {
  constructor(
    code: string,
    readonly retryAfterSec: number,
  ) {
    super(429, code, `${code}: retry after ${retryAfterSec} s`, { retryAfterSec });
  }
}

/** Returns the first row, or throws a 404 that names `resource`. */
export function getRowOrNotFound<Row>(rows: Row[], resource: string): Row {
  const [row] = rows;
  if (row === undefined) throw new NotFoundError(resource);
  return row;
}
