import {isUtf8} from 'node:buffer';
import express, {type RequestHandler} from 'express';
import {HttpError} from './HttpError.js';

// 2,000 code points take 24,000 bytes when each is written as two \uXXXX escapes.
const MAX_BODY_BYTES = 32_768;

export function createJsonParser(): RequestHandler {
  return express.json({
    limit: MAX_BODY_BYTES,
    // The parser would replace invalid bytes with U+FFFD.
    verify: (_request, _response, body) => {
      if (!isUtf8(body)) {
        throw new HttpError(400, 'invalid_request', 'request/body is not valid UTF-8');
      }
    },
  });
}
