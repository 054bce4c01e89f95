import type {Card} from './card.js';

export interface Ban {
  name: string;
  /** YYYY-MM-DD. The ban applies from 00:00 UTC of this day. */
  effectiveDate: string;
}

export function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** Ignores case, spacing and punctuation: announcements use typographic apostrophes. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Marks every printing of the names that are banned on `date`. */
export function applyBans(cards: Card[], bans: Ban[], date: string): Card[] {
  const bannedNames = new Set(
    bans.filter(ban => ban.effectiveDate <= date).map(ban => normalizeName(ban.name)),
  );
  return cards.map(card =>
    bannedNames.has(normalizeName(card.name)) ? {...card, isBanned: true} : card,
  );
}

export function findUnmatchedBans(cards: Card[], bans: Ban[]): Ban[] {
  const cardNames = new Set(cards.map(card => normalizeName(card.name)));
  return bans.filter(ban => !cardNames.has(normalizeName(ban.name)));
}
