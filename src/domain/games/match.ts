import {z} from 'zod';
import {idSchema, timestampSchema} from '../common/fields';

export const EXTRA_TURN_COUNT = 3;

/** Holds instants, not a countdown, so that it stays right while the app is not running. */
const roundClockSchema = z.object({
  startedAt: timestampSchema,
  durationMs: z.int().positive(),
  /** Present once `durationMs` has changed during the round. A rematch starts from it. */
  initialDurationMs: z.int().positive().optional(),
  /** The total length of the pauses that have ended. */
  pausedMs: z.int().nonnegative(),
  pausedAt: timestampSchema.nullable(),
  /** Turns ended since time was called: the current turn, then each extra turn. */
  endedTurnCount: z
    .int()
    .min(0)
    .max(EXTRA_TURN_COUNT + 1),
});

/** Groups games through their `matchId`. A single game on the clock has `winsRequired` 1. */
export const matchSchema = z.object({
  id: idSchema,
  winsRequired: z.literal([1, 2]),
  clock: roundClockSchema.nullable(),
  /** Present once a game of the finished match was deleted. No further game follows. */
  isClosed: z.literal(true).optional(),
  /** Present once the players have ended the match between two games. */
  isEndedEarly: z.literal(true).optional(),
});

export type Match = z.infer<typeof matchSchema>;
export type RoundClock = z.infer<typeof roundClockSchema>;
