import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

/** "Today", "Yesterday", "Fri", "Mar 3" or "Mar 3, 2026", by the local calendar. */
export function formatRelativeDay(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  if (dayCount > 0 && dayCount < DAYS_PER_WEEK) {
    return format(date, 'EEE');
  }
  return format(date, date.getFullYear() === now.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

export function formatDate(timestamp: string): string {
  return format(new Date(timestamp), 'MMM d, yyyy');
}

/** "18 min" or "1 h 5 min". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.round(durationMs / MINUTE_MS));
  return minuteCount < 60
    ? `${minuteCount} min`
    : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}
