import type {ReactElement} from 'react';
import type {PlayerRow} from '../../domain/stats/playerStats';
import {useLegendCard} from '../../hooks/useLegendCard';
import {Avatar} from '../common/Avatar';

interface PlayerAvatarProps {
  player: PlayerRow;
  size?: number;
}

/** The art of the player's latest Legend, or the player's initials. */
export function PlayerAvatar({player: {name, legend}, size}: PlayerAvatarProps): ReactElement {
  return <Avatar card={useLegendCard(legend)} name={name} size={size} />;
}
