import type {ReactElement} from 'react';
import type {CardSet} from '../../domain/cards/catalog';
import {Avatar} from '../common/Avatar';

interface SetAvatarProps {
  set: CardSet;
  size?: number;
}

/** The art of a set's first Legend represents the set. */
export function SetAvatar({set, size}: SetAvatarProps): ReactElement {
  const card = set.cards.find(({type}) => type === 'Legend') ?? set.cards[0];
  return <Avatar card={card} name={set.name} size={size} />;
}
