import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {useStores} from '../../../context/AppContext';
import type {Catalog} from '../../../domain/cards/catalog';
import type {Deck} from '../../../domain/decks/deck';
import {getDeckProfile} from '../../../domain/decks/deckProfile';
import {resolveDeck} from '../../../domain/decks/resolveDeck';
import type {DeckStep} from '../../../domain/decks/steps';
import {validateDeck} from '../../../domain/decks/validation/validateDeck';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDeckOwnership} from '../../../hooks/useDecks';
import {Button} from '../../common/Button';
import {ListGroup} from '../../common/ListGroup';
import {ListRow} from '../../common/ListRow';
import {BannedCardNote} from '../BannedCardNote';
import {DraftList} from '../DraftList';
import {ViolationList} from '../ViolationList';
import {EnergyCurvePanel} from './EnergyCurvePanel';
import {OwnershipTile} from './OwnershipTile';
import {SplitPanel} from './SplitPanel';

interface DeckOverviewProps {
  deck: Deck;
  catalog: Catalog;
  onEdit: (step?: DeckStep) => void;
}

/** The content between the hero and the card list: actions, violations and figures. */
export function DeckOverview({deck, catalog, onEdit}: DeckOverviewProps): ReactElement {
  const navigation = useAppNavigation();
  const {decks} = useStores();
  const ownership = useDeckOwnership(deck, catalog);
  const violations = useMemo(() => validateDeck(deck, catalog), [deck, catalog]);
  const profile = useMemo(() => getDeckProfile(resolveDeck(deck, catalog)), [deck, catalog]);
  const deckId = deck.id;

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Edit"
          accessibilityLabel="Edit deck"
          icon="pencil"
          isCompact
          onPress={() => onEdit()}
          className="grow"
        />
        <View className="grow-[3] flex-row gap-2">
          <Button
            label="Export Text"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('DeckExport', {deckId, format: 'text'})}
            className="grow"
          />
          <Button
            label="Export Simulator"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('DeckExport', {deckId, format: 'simulator'})}
            className="grow"
          />
        </View>
      </View>
      <DraftList catalog={catalog} deckId={deckId} />
      {violations.length > 0 && (
        <ViolationList
          violations={violations}
          onOpenStep={onEdit}
          onUseTournament={() => decks.updateDeck(deckId, {format: 'tournament'})}
        />
      )}
      <BannedCardNote deckList={deck} catalog={catalog} />
      {ownership?.totalCount !== 0 && (
        <View className="flex-row gap-2">
          <EnergyCurvePanel profile={profile} />
          {ownership && (
            <OwnershipTile
              ownership={ownership}
              onPress={() => navigation.navigate('MissingCards', {deckId})}
            />
          )}
        </View>
      )}
      <SplitPanel profile={profile} />
      <ListGroup>
        <ListRow
          icon="cards-playing"
          title="Sample hand"
          subtitle="Draw an opening hand and try a mulligan"
          onPress={() => navigation.navigate('SampleHand', {deckId})}
        />
      </ListGroup>
    </>
  );
}
