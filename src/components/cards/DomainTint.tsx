import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {getDomainStyle} from '../../theme/domains';
import {Gradient} from '../common/Gradient';

interface DomainTintProps {
  card: Card;
}

/** Tints the top of a screen with the card's color. */
export function DomainTint({card}: DomainTintProps): ReactElement {
  const {color} = getDomainStyle(card.colors[0]);
  return (
    <View className="pointer-events-none absolute inset-x-0 top-0 h-3/5">
      <Gradient
        direction="down"
        stops={[
          {offset: 0, color, opacity: 0.13},
          {offset: 0.35, color, opacity: 0.14},
          {offset: 1, color, opacity: 0},
        ]}
      />
    </View>
  );
}
