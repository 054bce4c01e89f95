import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type Card, parseCardName} from '../../domain/cards/card';
import {getDomainStyle} from '../../theme/domains';
import {AppText} from './AppText';
import {CardArt} from './CardArt';

interface AvatarProps {
  card: Card | undefined;
  /** Its initials show where there is no art. */
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const words = parseCardName(name).shortName.trim().split(/\s+/).slice(0, 2);
  return words.map(word => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({card, name, size = 44}: AvatarProps): ReactElement {
  const {color} = getDomainStyle(card?.colors[0]);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{width: size, height: size, borderRadius: size * 0.22, backgroundColor: `${color}40`}}>
      <AppText variant="figure" allowFontScaling={false} style={{fontSize: size * 0.42}}>
        {getInitials(name)}
      </AppText>
      {card && <CardArt card={card} size={{width: size, height: size}} />}
    </View>
  );
}
