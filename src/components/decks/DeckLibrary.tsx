import {type ReactElement, useCallback, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Catalog} from '../../domain/cards/catalog';
import type {Deck} from '../../domain/decks/deck';
import {searchDecks} from '../../domain/decks/savedDecks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useContentColumn} from '../../hooks/useContentColumn';
import {useAreDraftsLoaded, useDeck, useSortedDecks} from '../../hooks/useDecks';
import {MAX_CONTENT_WIDTH} from '../../theme/tokens';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {ScreenScrollView} from '../common/Screen';
import {ScreenList} from '../common/ScreenList';
import {SearchField} from '../common/SearchField';
import {SkeletonList} from '../common/Skeleton';
import {DeckMenu} from './DeckMenu';
import {DeckTile} from './DeckTile';
import {DraftList} from './DraftList';

const MIN_SEARCHABLE_DECK_COUNT = 8;
const TILE_PADDING = 6;

function NewDeckButtons(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        label="New deck"
        icon="plus"
        onPress={() => navigation.navigate('DeckWizard')}
        className="grow"
      />
      <Button
        label="Import"
        icon="tray-arrow-down"
        variant="secondary"
        onPress={() => navigation.navigate('DeckImport')}
      />
    </>
  );
}

interface DeckLibraryProps {
  catalog: Catalog;
}

export function DeckLibrary({catalog}: DeckLibraryProps): ReactElement {
  const decks = useSortedDecks();
  // A draft row that appears later would move the decks under the player's finger.
  const areDraftsLoaded = useAreDraftsLoaded();
  const columnCount = useSafeAreaFrame().width >= MAX_CONTENT_WIDTH ? 2 : 1;
  const {margin} = useContentColumn();
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<{deckId: string; isOpen: boolean}>();
  const menuDeck = useDeck(menu?.deckId);
  const openMenu = useCallback((deck: Deck) => setMenu({deckId: deck.id, isOpen: true}), []);
  const matchingDecks = useMemo(
    () => searchDecks(decks ?? [], query, catalog),
    [decks, query, catalog],
  );

  if (!decks || !areDraftsLoaded) {
    return (
      <ScreenScrollView>
        <SkeletonList label="Loading decks" />
      </ScreenScrollView>
    );
  }
  if (decks.length === 0) {
    return (
      <ScreenScrollView>
        <DraftList catalog={catalog} />
        <EmptyState
          icon="layers-triple"
          title="Build your first deck."
          message="Start from a Legend, or import a list or deck code from any deck site.">
          <NewDeckButtons />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScreenList
        data={matchingDecks}
        numColumns={columnCount}
        keyExtractor={({id}) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{paddingHorizontal: margin - TILE_PADDING, paddingBottom: 16}}
        ListHeaderComponent={
          <View className="gap-3" style={{padding: TILE_PADDING, paddingTop: 0}}>
            <View className="flex-row gap-2">
              <NewDeckButtons />
            </View>
            {(decks.length >= MIN_SEARCHABLE_DECK_COUNT || query !== '') && (
              <SearchField
                label="Search decks"
                placeholder="Deck or Legend"
                value={query}
                onChangeText={setQuery}
              />
            )}
            <DraftList catalog={catalog} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No decks match"
            message="Try the name of a deck or its Legend."
          />
        }
        renderItem={({item}) => (
          <View className="grow" style={{padding: TILE_PADDING}}>
            <DeckTile deck={item} catalog={catalog} onOpenMenu={openMenu} />
          </View>
        )}
      />
      {menu && menuDeck && (
        <DeckMenu
          deck={menuDeck}
          catalog={catalog}
          isOpen={menu.isOpen}
          onClose={() => setMenu({...menu, isOpen: false})}
        />
      )}
    </>
  );
}
