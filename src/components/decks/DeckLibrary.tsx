import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useCallback, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {Catalog} from '../../domain/cards/catalog';
import type {Deck} from '../../domain/decks/deck';
import {searchDecks} from '../../domain/decks/savedDecks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCollection} from '../../hooks/useCollection';
import {useDeck, useSortedDecks} from '../../hooks/useDecks';
import {MAX_CONTENT_WIDTH} from '../../theme/tokens';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {ListCell} from '../common/ListCell';
import {CONTENT_COLUMN_STYLE, ScreenScrollView} from '../common/Screen';
import {SearchField} from '../common/SearchField';
import {SkeletonList} from '../common/Skeleton';
import {DeckMenu} from './DeckMenu';
import {DeckTile} from './DeckTile';
import {DraftList} from './DraftList';

const MIN_SEARCHABLE_DECK_COUNT = 8;
// Each tile has 6 dp of padding, which makes up the rest of the screen margin.
const LIST_STYLE = {...CONTENT_COLUMN_STYLE, flex: 1, paddingHorizontal: 10};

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
  const drafts = useCollection('deckDrafts') ?? [];
  const columnCount = useSafeAreaFrame().width >= MAX_CONTENT_WIDTH ? 2 : 1;
  const listRef = useRef<FlashListRef<Deck>>(null);
  useScrollToTop(listRef);
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<{deckId: string; isOpen: boolean}>();
  const menuDeck = useDeck(menu?.deckId);
  const openMenu = useCallback((deck: Deck) => setMenu({deckId: deck.id, isOpen: true}), []);
  const matchingDecks = useMemo(
    () => searchDecks(decks ?? [], query, catalog),
    [decks, query, catalog],
  );

  if (!decks) {
    return (
      <ScreenScrollView>
        <SkeletonList label="Loading decks" />
      </ScreenScrollView>
    );
  }
  if (decks.length === 0) {
    return (
      <ScreenScrollView>
        <DraftList drafts={drafts} catalog={catalog} />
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
    <View style={LIST_STYLE}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        data={matchingDecks}
        numColumns={columnCount}
        keyExtractor={({id}) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingBottom: 16}}
        ListHeaderComponent={
          <View className="gap-3 px-1.5 pb-1.5">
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
            <DraftList drafts={drafts} catalog={catalog} />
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
          <View className="grow p-1.5">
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
    </View>
  );
}
