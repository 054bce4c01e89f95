/** The `code` of the `Error` schema in openapi.yaml. */
type ErrorCode =
  | 'invalid_request'
  | 'not_found'
  | 'rate_limited'
  | 'catalog_missing'
  | 'database_unavailable'
  | 'internal_error';

/** An error whose message is safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
