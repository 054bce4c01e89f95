import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {type Card, parseCardName} from '../../../domain/cards/card';
import {type Catalog, getPrintings} from '../../../domain/cards/catalog';
import {
  countCardCopies,
  getMaxSectionQty,
  setCardQty,
  toggleCard,
} from '../../../domain/decks/editDeck';
import type {DeckStep} from '../../../domain/decks/steps';
import type {DraftEditor} from '../../../hooks/useDraftEditor';
import {CardCaption} from '../../cards/CardCaption';
import {AppText} from '../../common/AppText';
import {Badge} from '../../common/Badge';
import {Button} from '../../common/Button';
import {Icon} from '../../common/Icon';
import {Stepper} from '../../common/Stepper';
import {Touchable} from '../../common/Touchable';
import {SelectionMark} from '../SelectionMark';

interface CardControlProps {
  card: Card;
  step: DeckStep;
  editor: DraftEditor;
  catalog: Catalog;
}

/** Whether `step` takes several copies of a card. In the other steps a card is chosen or not. */
export function hasQuantities(step: DeckStep): boolean {
  return step === 'main' || step === 'rune' || step === 'side';
}

function useCardQty({card, step, editor, catalog}: CardControlProps): number {
  return useStore(editor.state, draft => countCardCopies(draft, {card, step, catalog}));
}

/** Sets how many copies of a card the step has. */
export function CardQtyControl(props: CardControlProps): ReactElement {
  const {card, step, editor} = props;
  const qty = useCardQty(props);
  return hasQuantities(step) ? (
    <Stepper
      label={card.name}
      value={qty}
      min={0}
      max={Math.max(qty, getMaxSectionQty(card))}
      isHighlighted={qty > 0}
      onChange={newQty => editor.updateDraft(draft => setCardQty(draft, props, newQty))}
    />
  ) : (
    <Button
      label={qty > 0 ? 'Remove from deck' : 'Choose'}
      variant={qty > 0 ? 'danger' : 'primary'}
      onPress={() => editor.updateDraft(draft => toggleCard(draft, props))}
    />
  );
}

interface TileFooterProps extends CardControlProps {
  onPreview: (card: Card) => void;
}

/** The controls below a tile, and the marks that overlay it. */
export function TileFooter({onPreview, ...props}: TileFooterProps): ReactElement {
  const {card, step, catalog} = props;
  const isChosen = useCardQty(props) > 0;
  const {shortName, title} = parseCardName(card.name);
  const label = hasQuantities(step) ? card.name : shortName;
  const caption = <CardCaption label={label} printings={getPrintings(catalog, card)} />;
  return (
    <>
      {hasQuantities(step) ? (
        <>
          {caption}
          <CardQtyControl {...props} />
        </>
      ) : (
        <Touchable
          aria-label={`Preview ${card.name}${isChosen ? ', chosen' : ''}`}
          onPress={() => onPreview(card)}
          className={`min-h-11 flex-row items-center gap-0.5 rounded-xl px-2 ${isChosen ? 'bg-primaryContainer' : 'bg-surface'}`}>
          <View className="flex-1">
            {caption}
            {title && (
              <AppText variant="small" color="textMuted" numberOfLines={1}>
                {title}
              </AppText>
            )}
          </View>
          <Icon name="magnify-plus-outline" size={18} color={isChosen ? 'primary' : 'textMuted'} />
        </Touchable>
      )}
      {isChosen && !hasQuantities(step) && (
        <View className="pointer-events-none absolute inset-x-0 bottom-2.5 top-0">
          <SelectionMark icon="check-bold" />
        </View>
      )}
      {card.isBanned && (
        <View className="pointer-events-none absolute inset-x-0 top-8 items-center">
          <Badge label="Banned" tone="error" icon="cancel" />
        </View>
      )}
    </>
  );
}
