import type {ReactElement} from 'react';
import type {Catalog} from '../../domain/cards/catalog';
import {getDraftName} from '../../domain/decks/deckName';
import {countStepCopies, findLegend, resolveDeck} from '../../domain/decks/resolveDeck';
import {MAIN_DECK_SIZE} from '../../domain/decks/validation/formatRules';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useStoredRecords} from '../../hooks/useStoredRecords';
import {Avatar} from '../common/Avatar';
import {ListGroup} from '../common/ListGroup';
import {ListRow} from '../common/ListRow';

interface DraftListProps {
  catalog: Catalog;
  /** Limits the list to the draft of one deck. */
  deckId?: string;
}

/** Leads back to work that was open in the wizard when the app was closed. */
export function DraftList({catalog, deckId}: DraftListProps): ReactElement | null {
  const navigation = useAppNavigation();
  const allDrafts = useStoredRecords('deckDrafts') ?? [];
  const drafts = allDrafts.filter(({id}) => deckId === undefined || id === deckId);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {drafts.map(draft => {
        const name = getDraftName(draft, catalog);
        const cardCount = countStepCopies(resolveDeck(draft, catalog), 'main');
        return (
          <ListRow
            key={draft.id}
            title={name}
            subtitle={`Continue your draft · ${cardCount}/${MAIN_DECK_SIZE} cards`}
            leading={<Avatar card={findLegend(draft, catalog)} name={name} />}
            onPress={() => navigation.navigate('DeckWizard', {deckId: draft.id})}
          />
        );
      })}
    </ListGroup>
  );
}
