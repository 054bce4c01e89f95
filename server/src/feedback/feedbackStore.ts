import type pg from 'pg';
import {queryRows} from '../database/pool.js';

export const FEEDBACK_CATEGORIES = ['bug', 'idea'] as const;

export interface Feedback {
  id: string;
  category: (typeof FEEDBACK_CATEGORIES)[number];
  message: string;
  appVersion: string;
  createdAt: Date;
}

export interface ReceivedFeedback extends Feedback {
  receivedAt: Date;
}

interface FeedbackFilter {
  category?: Feedback['category'];
  since?: Date;
  limit: number;
}

/** Keeps the first message when the id is already stored. */
export async function insertFeedback(pool: pg.Pool, feedback: Feedback): Promise<void> {
  await queryRows(
    pool,
    `INSERT INTO feedback (id, category, message, app_version, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [feedback.id, feedback.category, feedback.message, feedback.appVersion, feedback.createdAt],
  );
}

/** Most recently received first. */
export function listFeedback(
  pool: pg.Pool,
  {category, since, limit}: FeedbackFilter,
): Promise<ReceivedFeedback[]> {
  return queryRows<ReceivedFeedback>(
    pool,
    `SELECT id, category, message, app_version AS "appVersion",
            created_at AS "createdAt", received_at AS "receivedAt"
     FROM feedback
     WHERE ($1::text IS NULL OR category = $1) AND ($2::timestamptz IS NULL OR received_at >= $2)
     ORDER BY received_at DESC, id
     LIMIT $3`,
    [category, since, limit],
  );
}
