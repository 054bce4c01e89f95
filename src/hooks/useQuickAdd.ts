import {useCallback, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useStores} from '../context/AppContext';
import {useNotice} from '../context/NoticeContext';
import type {Card} from '../domain/cards/card';
import {MAX_OWNED_COUNT} from '../domain/collection/owned';
import {useHaptics} from './useHaptics';

export interface QuickAdd {
  /** One entry for each added copy, oldest first. */
  addedCards: Card[];
  addCard(card: Card): void;
  undoLastCard(): void;
  /** Corrects the last copy to another printing. */
  replaceLastCard(card: Card): void;
}

/** Stores each copy at once, and remembers their order for Undo. */
export function useQuickAdd(): QuickAdd {
  const {adjustOwnedCount} = useStores().collection;
  const showNotice = useNotice();
  const triggerHaptic = useHaptics();
  const [addedCards, setAddedCards] = useState<Card[]>([]);

  const addCard = useCallback(
    async (card: Card) => {
      if (await adjustOwnedCount(card.id, 1)) {
        triggerHaptic('tap');
        AccessibilityInfo.announceForAccessibility(`Added ${card.name}`);
        setAddedCards(cards => [...cards, card]);
      } else {
        showNotice({message: `You already have ${MAX_OWNED_COUNT} copies of ${card.name}`});
      }
    },
    [adjustOwnedCount, showNotice, triggerHaptic],
  );

  function undoLastCard(): void {
    const lastCard = addedCards.at(-1);
    if (lastCard) {
      setAddedCards(cards => cards.slice(0, -1));
      void adjustOwnedCount(lastCard.id, -1);
    }
  }

  function replaceLastCard(card: Card): void {
    undoLastCard();
    void addCard(card);
  }

  return {addedCards, addCard, undoLastCard, replaceLastCard};
}
