import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Card} from '../../domain/cards/card';
import type {DeckCard} from '../../domain/decks/resolveDeck';
import {getDomainStyle} from '../../theme/domains';
import {AppText} from '../common/AppText';
import {CardArt} from '../common/CardArt';
import {DomainIcon} from '../common/DomainIcon';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

const ART_SIZE = {width: 52, height: 36};
const ROW_CLASS = 'min-h-12 flex-1 flex-row items-center gap-2.5 px-3 py-1.5';

export interface CardNote {
  text: string;
  isError?: boolean;
}

interface DeckCardRowProps {
  deckCard: DeckCard;
  /** The line below the name. */
  note?: CardNote;
  onPress?: (card: Card) => void;
  /** A control beside the row. It replaces the colors and the cost. */
  action?: ReactNode;
}

export function DeckCardRow({deckCard, note, onPress, action}: DeckCardRowProps): ReactElement {
  const {card, name, qty} = deckCard;
  const {color, icon} = getDomainStyle(card?.colors[0]);
  const label = [`${qty} ${name}`, note?.text].filter(Boolean).join(', ');

  const content = (
    <>
      <AppText variant="figure" className="min-w-6" style={{fontSize: 19}}>
        {qty}×
      </AppText>
      <View
        className="items-center justify-center overflow-hidden rounded-md"
        style={[ART_SIZE, {backgroundColor: `${color}33`}]}>
        <Icon name={card ? icon : 'help'} size={20} tint={color} />
        {card && <CardArt card={card} size={ART_SIZE} />}
      </View>
      <View className="flex-1">
        <AppText variant="label" color={card ? 'text' : 'error'} numberOfLines={2}>
          {name}
        </AppText>
        {note && (
          <AppText variant="small" color={note.isError ? 'error' : 'textMuted'}>
            {note.text}
          </AppText>
        )}
      </View>
      {card && !action && (
        <View className="flex-row items-center gap-1">
          {card.colors.map(cardColor => (
            <DomainIcon key={cardColor} cardColor={cardColor} size={18} />
          ))}
          {typeof card.cost === 'number' && (
            <View className="ml-1.5 min-h-7 min-w-7 items-center justify-center rounded-full bg-surfaceRaised">
              <AppText variant="figure" style={{fontSize: 16}}>
                {card.cost}
              </AppText>
            </View>
          )}
        </View>
      )}
    </>
  );

  return (
    <View className="flex-row items-center">
      {card && onPress ? (
        <Touchable aria-label={label} onPress={() => onPress(card)} className={ROW_CLASS}>
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} className={ROW_CLASS}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}
