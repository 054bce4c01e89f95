import type {ReactElement} from 'react';
import {type LegendReference, useLegendCard} from '../../hooks/useLegendCard';
import {Avatar} from './Avatar';

interface LegendAvatarProps {
  /** A game's player, or any record with a Legend. `name` gives the initials when it has none. */
  legend: LegendReference & {name?: string};
  size?: number;
}

export function LegendAvatar({legend, size}: LegendAvatarProps): ReactElement {
  const card = useLegendCard(legend);
  return <Avatar card={card} name={legend.legendName ?? legend.name ?? '?'} size={size} />;
}
