import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { serializeError } from '../logger.ts';
import { HttpError, RateLimitError, TooLargeError } from './errors.ts';

// SQLSTATE classes 08 (connection) and 57P (shutdown), and the socket errors that pg passes on.
const LOST_CONNECTION_CODE = /^(08...|57P..|53300|ECONNREFUSED|ECONNRESET|EPIPE)$/;
// pg gives these errors no code.
const LOST_CONNECTION_MESSAGE = /Connection terminated|not queryable|when trying to connect/;
// serialization_failure and deadlock_detected. The transaction rolled back, so it can be repeated.
const TRANSACTION_CONFLICT_CODES = ['40001', '40P01'];

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;

  // Express, body-parser and send throw http-errors objects.
  const { status, limit } = Object(error) as { status?: number; limit?: number };
  if (status === 413 && limit !== undefined) return new TooLargeError(limit);
  if (status === 404) return new HttpError(404, 'not_found', 'file not found');
  if (status === 416) return new HttpError(416, 'invalid_range', 'Range is not satisfiable');
  if (status !== undefined && status >= 400 && status < 500) {
    return new HttpError(status, 'invalid_request', 'the URL or body could not be parsed');
  }

  const { code = '', message } = serializeError(error);
  if (LOST_CONNECTION_CODE.test(code) || LOST_CONNECTION_MESSAGE.test(message)) {
    return new HttpError(503, 'service_unavailable', 'a backing service is unavailable');
  }
  if (TRANSACTION_CONFLICT_CODES.includes(code)) {
    return new HttpError(503, 'service_unavailable', 'the transaction conflicted with another');
  }
  return new HttpError(500, 'internal_error', 'internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const httpError = convertToHttpError(error);
    if (httpError.status >= 500) {
      const requestId = response.getHeader('x-request-id');
      logger.error({ err: error, requestId, method: request.method }, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (httpError instanceof RateLimitError) {
      response.setHeader('Retry-After', httpError.retryAfterSec);
    }
    const { status, code, message, details } = httpError;
    response.status(status).type('json').json({ code, message, details });
  };
}
