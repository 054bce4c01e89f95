import type {GamePlayer, ScoreEvent} from './game';

export type PointKind = keyof GamePlayer['points'];

/** The events that count: neither an undo nor undone. */
export function getEffectiveEvents(events: readonly ScoreEvent[]): ScoreEvent[] {
  const undoneEventIds = new Set(events.map(event => event.undoneEventId));
  return events.filter(event => event.kind !== 'undo' && !undoneEventIds.has(event.id));
}

/** How each point of the side at `sideSeat` was scored, in order. A −1 removes the latest. */
export function getPointTrack(events: readonly ScoreEvent[], sideSeat: number): PointKind[] {
  const track: PointKind[] = [];
  for (const {kind, delta} of getEffectiveEvents(events.filter(({seat}) => seat === sideSeat))) {
    if (delta > 0) {
      track.push(kind === 'conquer' || kind === 'hold' ? kind : 'other');
    } else if (delta < 0) {
      track.pop();
    }
  }
  return track;
}

export function countPoints(track: readonly PointKind[]): GamePlayer['points'] {
  const points = {conquer: 0, hold: 0, other: 0};
  track.forEach(kind => points[kind]++);
  return points;
}
