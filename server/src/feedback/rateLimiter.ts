import type {RequestHandler} from 'express';
import {rateLimit} from 'express-rate-limit';
import {HttpError} from '../http/HttpError.js';

/** Answers 503, not 429: the app never retries a 4xx, and a whole venue shares one address. */
export function createFeedbackRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new HttpError(503, 'rate_limited', 'Too many feedback requests from this address')),
  });
}
