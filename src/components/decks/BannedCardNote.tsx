import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Catalog} from '../../domain/cards/catalog';
import type {DeckList} from '../../domain/decks/deck';
import {getBannedCardNote} from '../../domain/decks/validation/validateDeck';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';

interface BannedCardNoteProps {
  deckList: DeckList;
  catalog: Catalog;
}

export function BannedCardNote({deckList, catalog}: BannedCardNoteProps): ReactElement | null {
  const note = getBannedCardNote(deckList, catalog);
  return note === null ? null : (
    <View className="flex-row items-center gap-2.5 rounded-xl bg-winnerContainer p-3">
      <Icon name="cancel" size={20} color="winner" />
      <AppText variant="label" className="flex-1">
        {note}
      </AppText>
    </View>
  );
}
