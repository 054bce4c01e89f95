import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {DomainIcon} from '../common/DomainIcon';

interface CardBadgesProps {
  card: Card;
}

/** A card's colors, type and restrictions, on one wrapping line. */
export function CardBadges({card}: CardBadgesProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {card.colors.map(color => (
        <DomainIcon key={color} cardColor={color} size={22} />
      ))}
      <AppText variant="label" color="textMuted" className="pr-1">
        {card.colors.join(' and ') || 'Colorless'} · {card.type}
      </AppText>
      {card.isSignature && <Badge label="Signature" tone="winner" icon="star-four-points" />}
      {card.isBanned && <Badge label="Banned" tone="error" icon="cancel" />}
    </View>
  );
}
