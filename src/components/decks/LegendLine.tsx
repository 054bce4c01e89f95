import type {ReactElement} from 'react';
import {View} from 'react-native';
import {type Card, parseCardName} from '../../domain/cards/card';
import {AppText} from '../common/AppText';
import {DomainIcon} from '../common/DomainIcon';

interface LegendLineProps {
  legend: Card | undefined;
  deckName: string;
}

/** The Legend's colors and name. It leaves out a champion's name that `deckName` already shows. */
export function LegendLine({legend, deckName}: LegendLineProps): ReactElement {
  const legendName = legend?.name ?? 'Legend missing';
  const {shortName, title} = parseCardName(legendName);
  return (
    <View className="shrink flex-row items-center gap-1">
      {legend?.colors.map(color => (
        <DomainIcon key={color} cardColor={color} />
      ))}
      <AppText variant="label" numberOfLines={1} className="ml-0.5 shrink" style={{fontSize: 14}}>
        {title && deckName.includes(shortName) ? title : legendName}
      </AppText>
    </View>
  );
}
