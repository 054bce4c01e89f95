import {type ReactElement, useMemo} from 'react';
import type {Card} from '../../domain/cards/card';
import {formatCount} from '../../domain/common/text';
import {findLegend} from '../../domain/decks/resolveDeck';
import {findDeckUsages} from '../../domain/decks/savedDecks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCatalog} from '../../hooks/useCatalog';
import {useSortedDecks} from '../../hooks/useDecks';
import {Avatar} from '../common/Avatar';
import {ExpandableList} from '../common/ExpandableList';
import {ListRow} from '../common/ListRow';
import {Section} from '../common/Section';

interface CardDecksSectionProps {
  card: Card;
}

/** The decks that use any printing of `card`. Renders nothing when there is none. */
export function CardDecksSection({card}: CardDecksSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const decks = useSortedDecks();
  const usages = useMemo(
    () => (decks && catalog ? findDeckUsages(decks, card, catalog) : []),
    [decks, card, catalog],
  );

  if (!catalog || usages.length === 0) {
    return null;
  }
  return (
    <Section title={`In ${formatCount(usages.length, 'deck')}`}>
      <ExpandableList
        label="decks"
        rows={usages}
        renderRow={({deck, qty}) => (
          <ListRow
            key={deck.id}
            title={deck.name}
            subtitle={formatCount(qty, 'copy', 'copies')}
            leading={<Avatar card={findLegend(deck, catalog)} name={deck.name} size={40} />}
            onPress={() => navigation.push('DeckDetail', {deckId: deck.id})}
          />
        )}
      />
    </Section>
  );
}
