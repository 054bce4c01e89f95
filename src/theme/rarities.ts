import type {CardRarity} from '../domain/cards/card';
import type {IconName} from './icons';

/** Each rarity has its own shape, so that color is not the only cue. */
export const RARITY_STYLES: Record<CardRarity, {color: string; icon: IconName}> = {
  Common: {color: '#A9825A', icon: 'circle'},
  Uncommon: {color: '#5FA8AE', icon: 'triangle'},
  Rare: {color: '#D45BA6', icon: 'rhombus'},
  Epic: {color: '#E8862E', icon: 'pentagon'},
  Showcase: {color: '#C9A21F', icon: 'hexagon'},
};
