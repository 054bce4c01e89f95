import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {type ReactElement, useMemo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Deck} from '../../domain/decks/deck';
import {sortDecks} from '../../domain/decks/savedDecks';
import {useCatalog} from '../../hooks/useCatalog';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {Avatar} from '../common/Avatar';
import {ListGroupItem} from '../common/ListGroup';
import {OptionRow} from '../common/OptionRow';
import {Sheet} from '../common/Sheet';

/** A longer list is virtualized, which needs a sheet of full height. */
const MAX_STATIC_OPTION_COUNT = 10;

interface DeckPickerSheetProps {
  playerName: string;
  decks: readonly Deck[];
  deckId: string | null;
  onChange: (deck: Deck | null) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export function DeckPickerSheet({
  playerName,
  decks,
  deckId,
  onChange,
  onClose,
}: DeckPickerSheetProps): ReactElement {
  const catalog = useCatalog();
  const insets = useSafeAreaInsets();
  const options = useMemo(() => [null, ...sortDecks(decks)], [decks]);

  function renderOption({item: deck, index}: {item: Deck | null; index: number}): ReactElement {
    const legend = catalog?.cardsById.get(deck?.legendId ?? '');
    return (
      <ListGroupItem
        key={deck?.id ?? 'none'}
        isFirst={index === 0}
        isLast={index === options.length - 1}>
        <OptionRow
          title={deck?.name ?? 'No deck'}
          subtitle={legend?.name === deck?.name ? undefined : legend?.name}
          leading={deck && <Avatar card={legend} name={deck.name} />}
          isSelected={(deck?.id ?? null) === deckId}
          onPress={() => {
            onChange(deck);
            onClose();
          }}
        />
      </ListGroupItem>
    );
  }

  const isVirtualized = options.length > MAX_STATIC_OPTION_COUNT;
  return (
    <Sheet title={`Deck for ${playerName}`} isFullHeight={isVirtualized} onClose={onClose}>
      {isVirtualized ? (
        <BottomSheetFlatList
          data={options}
          keyExtractor={(deck: Deck | null) => deck?.id ?? 'none'}
          contentContainerStyle={{paddingBottom: insets.bottom + SCREEN_MARGIN}}
          renderItem={renderOption}
        />
      ) : (
        <View>{options.map((item, index) => renderOption({item, index}))}</View>
      )}
    </Sheet>
  );
}
