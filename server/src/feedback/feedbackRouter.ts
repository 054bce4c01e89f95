import {Router} from 'express';
import type pg from 'pg';
import {HttpError} from '../http/HttpError.js';
import {type Feedback, insertFeedback} from './feedbackStore.js';

/** A body that has passed validation against openapi.yaml. */
type FeedbackBody = Omit<Feedback, 'createdAt'> & {createdAt: string};

function createFieldError(field: keyof Feedback, problem: string): HttpError {
  return new HttpError(400, 'invalid_request', `request/body/${field} ${problem}`);
}

/** Refuses the values that the schema's formats allow and PostgreSQL cannot store. */
function parseFeedback(body: FeedbackBody): Feedback {
  if (/^urn:/i.test(body.id)) {
    throw createFieldError('id', 'must be a UUID without the urn:uuid: prefix');
  }
  for (const field of ['message', 'appVersion'] as const) {
    if (body[field].includes('\0')) {
      throw createFieldError(field, 'must not contain a NUL character');
    }
    if (/\p{Surrogate}/u.test(body[field])) {
      throw createFieldError(field, 'must not contain a lone surrogate');
    }
  }
  const createdAt = new Date(body.createdAt);
  if (Number.isNaN(createdAt.getTime())) {
    throw createFieldError('createdAt', 'must be a time such as 2027-01-31T18:00:00Z');
  }
  return {...body, createdAt};
}

export function createFeedbackRouter(pool: pg.Pool): Router {
  return Router().post('/feedback', async (request, response) => {
    await insertFeedback(pool, parseFeedback(request.body));
    response.status(204).end();
  });
}
