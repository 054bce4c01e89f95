import type {CardColor} from '../domain/cards/card';
import type {IconName} from './icons';
import {FIXED_COLORS} from './tokens';

/** A domain always shows its icon with its color, for players who cannot tell the colors apart. */
interface DomainStyle {
  color: string;
  icon: IconName;
}

const DOMAIN_STYLES: Record<CardColor, DomainStyle> = {
  Fury: {color: '#E5484D', icon: 'fire'},
  Calm: {color: '#30A46C', icon: 'leaf'},
  Mind: {color: '#3E8EDE', icon: 'moon-waning-crescent'},
  Body: {color: '#F0812B', icon: 'arm-flex'},
  Chaos: {color: '#9A5CD0', icon: 'weather-hurricane'},
  Order: {color: '#D9B32C', icon: 'shield-sun'},
};

const COLORLESS_STYLE: DomainStyle = {color: '#7A8290', icon: 'hexagon-outline'};

export function getDomainStyle(cardColor: string | undefined): DomainStyle {
  return DOMAIN_STYLES[cardColor as CardColor] ?? COLORLESS_STYLE;
}

/** The two domains that color a seat without a Legend. The first also marks the seat in charts. */
export const SEAT_DOMAINS: [CardColor, CardColor][] = [
  ['Fury', 'Chaos'],
  ['Mind', 'Calm'],
  ['Calm', 'Order'],
  ['Body', 'Fury'],
];

export const POINT_STYLES = {
  conquer: {label: 'Conquer', color: FIXED_COLORS.conquer, icon: 'sword-cross'},
  hold: {label: 'Hold', color: FIXED_COLORS.hold, icon: 'shield'},
  other: {label: 'Other', color: FIXED_COLORS.manual, icon: 'plus'},
} as const;

export const POINT_KINDS = ['conquer', 'hold', 'other'] as const;
