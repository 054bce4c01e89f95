import type {Game, ScoreEvent} from './game';
import {getEffectiveEvents} from './pointTrack';
import {getElapsedMs} from './roundClock';
import {getSides, getSideSeat} from './sides';

export interface TimelineEntry {
  event: ScoreEvent;
  /** Since the game started. Never less than that of the entry before. */
  elapsedMs: number;
  /** After the event, in the order of `getSides`. */
  scores: number[];
  /** Neither an undo nor undone. */
  isEffective: boolean;
  /** The event that an undo reversed. */
  undoneEvent: ScoreEvent | undefined;
}

export function getGameDurationMs({startedAt, endedAt}: Game): number {
  return getElapsedMs(startedAt, endedAt ?? startedAt);
}

/** A game that is logged afterwards ends at the instant at which it starts. */
export function isLoggedGame({startedAt, endedAt}: Game): boolean {
  return startedAt === endedAt;
}

export function selectGameEvents(events: readonly ScoreEvent[], gameId: string): ScoreEvent[] {
  return events.filter(event => event.gameId === gameId);
}

export function buildTimeline(game: Game, events: readonly ScoreEvent[]): TimelineEntry[] {
  const sides = getSides(game);
  const effectiveEvents = new Set(getEffectiveEvents(events));
  const eventsById = new Map<string | undefined, ScoreEvent>(
    events.map(event => [event.id, event]),
  );
  let scores = sides.map(() => 0);
  let elapsedMs = 0;
  return events.map(event => {
    const sideSeat = getSideSeat(game, event.seat);
    scores = scores.map((score, index) =>
      sides[index].seat === sideSeat ? event.scoreAfter : score,
    );
    elapsedMs = Math.max(elapsedMs, getElapsedMs(game.startedAt, event.at));
    return {
      event,
      elapsedMs,
      scores,
      isEffective: effectiveEvents.has(event),
      undoneEvent: eventsById.get(event.undoneEventId),
    };
  });
}

/** The entries that changed a score and were not undone. */
export function listScoreChanges(timeline: readonly TimelineEntry[]): TimelineEntry[] {
  return timeline.filter(({event, isEffective}) => isEffective && event.delta !== 0);
}
