import type {NextFunction, Request, Response} from 'express';
import {DatabaseUnavailableError} from '../database/pool.js';
import {HttpError} from './HttpError.js';

const DEFAULT_RETRY_AFTER_SECONDS = 30;

/** The shape of the errors that Express, body-parser and the OpenAPI validator throw. */
interface MiddlewareError extends Error {
  status?: number;
  type?: string;
  limit?: number;
}

function describeClientError(error: MiddlewareError): string {
  switch (error.type) {
    case 'entity.parse.failed':
      return 'request/body is not valid JSON';
    case 'entity.too.large':
      return `request/body must not exceed ${error.limit} bytes`;
    default:
      return error.message;
  }
}

function convertToHttpError(error: MiddlewareError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable');
  }
  if (error.status !== undefined && error.status < 500) {
    const code = error.status === 404 ? 'not_found' : 'invalid_request';
    return new HttpError(error.status, code, describeClientError(error));
  }
  return new HttpError(500, 'internal_error', 'Internal server error');
}

export function handleError(
  error: MiddlewareError,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const {status, code, message} = convertToHttpError(error);
  if (status >= 500) {
    // pino-http writes this into the request's log line.
    response.err = error;
  }
  if (status === 503 && !response.hasHeader('Retry-After')) {
    response.set('Retry-After', String(DEFAULT_RETRY_AFTER_SECONDS));
  }
  response.status(status).set('Cache-Control', 'no-store').json({code, message});
}
