import {z} from 'zod';
import {createTextSchema, idSchema, timestampSchema} from '../common/fields';

const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 4;
export const MIN_TARGET_SCORE = 5;
export const MAX_TARGET_SCORE = 15;
export const MAX_PLAYER_NAME_LENGTH = 20;
export const MAX_NOTE_LENGTH = 500;

const seatSchema = z
  .int()
  .min(0)
  .max(MAX_PLAYER_COUNT - 1);

const targetScoreSchema = z.int().min(MIN_TARGET_SCORE).max(MAX_TARGET_SCORE);

const rotationSchema = z.literal([0, 90, 180, 270]);

const gamePlayerSchema = z.object({
  seat: seatSchema,
  name: createTextSchema(1, MAX_PLAYER_NAME_LENGTH),
  legendId: idSchema.nullable(),
  /** Stored so that history survives a catalog change and works without card data. */
  legendName: z.string().min(1).nullable(),
  deckId: idSchema.nullable(),
  /** Teammates hold the same `score` and `points`. */
  score: z.int().nonnegative(),
  /** `score` by how it was earned, so that statistics need no events. */
  points: z.object({
    conquer: z.int().nonnegative(),
    hold: z.int().nonnegative(),
    other: z.int().nonnegative(),
  }),
  /** Degrees clockwise. An absent orientation uses the layout's default. */
  rotation: z.object({portrait: rotationSchema.optional(), landscape: rotationSchema.optional()}),
  /** `null` until the counter is first used. */
  xp: z.int().nonnegative().nullable(),
});

const gameFieldsSchema = z.object({
  id: idSchema,
  playerCount: z.int().min(MIN_PLAYER_COUNT).max(MAX_PLAYER_COUNT),
  targetScore: targetScoreSchema,
  /** Present once `targetScore` has changed during the game. The next game starts from it. */
  initialTargetScore: targetScoreSchema.optional(),
  status: z.enum(['inProgress', 'finished', 'abandoned']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** In a team game it represents the team. `null` in a finished game is a draw. */
  winnerSeat: seatSchema.nullable(),
  endReason: z.enum(['targetScore', 'concession', 'time', 'cardEffect']).nullable(),
  firstSeat: seatSchema.nullable(),
  note: createTextSchema(0, MAX_NOTE_LENGTH),
  matchId: idSchema.nullable(),
  /** Seats 0 and 1 play against seats 2 and 3. */
  isTeamGame: z.boolean(),
  /** Indexed by seat. */
  players: z.array(gamePlayerSchema),
});

/** Whether `players` fills the seats in order, and every other seat field is one of them. */
function hasValidSeats(game: z.infer<typeof gameFieldsSchema>): boolean {
  const {players, playerCount, winnerSeat, firstSeat, isTeamGame} = game;
  return (
    players.length === playerCount &&
    players.every(({seat}, index) => seat === index) &&
    (winnerSeat ?? 0) < playerCount &&
    (firstSeat ?? 0) < playerCount &&
    (!isTeamGame || playerCount === MAX_PLAYER_COUNT)
  );
}

function hasValidOutcome({status, endedAt, winnerSeat}: z.infer<typeof gameFieldsSchema>): boolean {
  return (
    (status === 'inProgress') === (endedAt === null) &&
    (status === 'finished' || winnerSeat === null)
  );
}

export const gameSchema = gameFieldsSchema
  .refine(hasValidSeats, 'a seat does not match playerCount')
  .refine(hasValidOutcome, 'endedAt or winnerSeat does not match status');

export const scoreEventSchema = z.object({
  id: idSchema,
  gameId: idSchema,
  seat: seatSchema,
  kind: z.enum(['conquer', 'hold', 'manualPlus', 'manualMinus', 'undo']),
  delta: z.int().min(-1).max(1),
  scoreAfter: z.int().nonnegative(),
  at: timestampSchema,
  /** Present on an undo event only. */
  undoneEventId: idSchema.optional(),
});

export function isEventOfGame(event: ScoreEvent, game: Game | undefined): boolean {
  return event.gameId === game?.id && event.seat < game.playerCount;
}

/** A game with its events, as stored until it moves to history. */
export const activeGameSchema = z
  .object({game: gameSchema, events: z.array(scoreEventSchema)})
  .refine(
    ({game, events}) => events.every(event => isEventOfGame(event, game)),
    'gameId or seat of an event does not match the game',
  );

export type ActiveGame = z.infer<typeof activeGameSchema>;
export type Game = z.infer<typeof gameSchema>;
export type GamePlayer = z.infer<typeof gamePlayerSchema>;
export type Rotation = z.infer<typeof rotationSchema>;
export type ScoreEvent = z.infer<typeof scoreEventSchema>;
export type EndReason = NonNullable<Game['endReason']>;
export type Orientation = keyof GamePlayer['rotation'];

/** The id and the time of a new record, supplied by the caller so that the rules stay pure. */
export interface RecordStamp {
  id: string;
  at: string;
}
