import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {type ReactElement, useState} from 'react';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Card} from '../../domain/cards/card';
import type {Catalog} from '../../domain/cards/catalog';
import {searchLegends, toLegendChoice} from '../../domain/games/legendChoices';
import type {LegendChoice} from '../../domain/games/setup';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {CatalogGate} from '../cardData/CatalogGate';
import {Button} from '../common/Button';
import {EmptyState} from '../common/EmptyState';
import {SearchField} from '../common/SearchField';
import {Sheet} from '../common/Sheet';
import {LegendTile} from './LegendTile';

const WIDE_SHEET_WIDTH = 520;

interface LegendGridProps {
  catalog: Catalog;
  legendName: string | null;
  onSelect: (card: Card | undefined) => void;
}

function LegendGrid({catalog, legendName, onSelect}: LegendGridProps): ReactElement {
  const [query, setQuery] = useState('');
  const insets = useSafeAreaInsets();
  const columnCount = useSafeAreaFrame().width < WIDE_SHEET_WIDTH ? 3 : 5;
  const clearButton = (
    <Button
      label="None"
      accessibilityLabel="No Legend"
      variant="text"
      isCompact
      onPress={() => onSelect(undefined)}
    />
  );

  return (
    <>
      <SearchField
        label="Search Legends"
        value={query}
        onChangeText={setQuery}
        trailing={legendName !== null && clearButton}
      />
      <BottomSheetFlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        data={searchLegends(catalog, query)}
        numColumns={columnCount}
        initialNumToRender={5}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(card: Card) => card.id}
        style={{marginHorizontal: -4}}
        contentContainerStyle={{paddingBottom: insets.bottom + SCREEN_MARGIN}}
        renderItem={({item: card}: {item: Card}) => (
          <LegendTile
            card={card}
            columnCount={columnCount}
            isSelected={card.name === legendName}
            onSelect={onSelect}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No Legend matches"
            message="Search by name, title or color.">
            <Button label="Show all Legends" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </>
  );
}

interface LegendPickerSheetProps {
  playerName: string;
  legendName: string | null;
  onChange: (legend: LegendChoice) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export function LegendPickerSheet({
  playerName,
  legendName,
  onChange,
  onClose,
}: LegendPickerSheetProps): ReactElement {
  function selectLegend(card: Card | undefined): void {
    onChange(toLegendChoice(card));
    onClose();
  }

  return (
    <Sheet title={`Legend for ${playerName}`} isFullHeight onClose={onClose}>
      <CatalogGate>
        {catalog => (
          <LegendGrid catalog={catalog} legendName={legendName} onSelect={selectLegend} />
        )}
      </CatalogGate>
    </Sheet>
  );
}
