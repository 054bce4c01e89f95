import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useCallback, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {type Card, getCardCode} from '../../domain/cards/card';
import {useContentFrame} from '../../hooks/useContentFrame';
import {SCREEN_MARGIN} from '../../theme/tokens';
import {CardImage} from '../common/CardImage';
import {FlashListCell} from '../common/FlashListCell';
import {Touchable} from '../common/Touchable';
import {TILE_GAP, useGridLayout} from './useGridLayout';

const MIN_HEIGHT_FOR_FIXED_CONTROLS = 640;
const LIST_PADDING = SCREEN_MARGIN - TILE_GAP / 2;

interface CardGridProps {
  cards: readonly Card[];
  /** Keep this and `renderFooter` stable, or each render of the parent renders every tile. */
  onPressCard: (card: Card) => void;
  /** Rendered below each tile. Tiles are recycled, so it must keep no state of its own. */
  renderFooter: (card: Card) => ReactNode;
  /** Starts the label of each tile, such as "Add". */
  actionLabel?: string;
  /** Fixed above the grid, or scrolling with it on a short screen. */
  controls?: ReactNode;
  /** Scrolls with the grid, below `controls`. */
  header?: ReactNode;
  emptyState?: ReactElement;
  /** The grid returns to its top when this changes, such as the query. */
  scrollKey?: unknown;
  minTileWidth?: number;
}

/** A virtualized grid that spans the screen. It gives `controls` and `header` the screen margins. */
export function CardGrid({
  cards,
  onPressCard,
  renderFooter,
  actionLabel,
  controls,
  header,
  emptyState,
  scrollKey,
  minTileWidth,
}: CardGridProps): ReactElement {
  // Battlefields are turned on their side only to fit between other cards.
  const isPortraitSlot = cards.length === 0 || cards.some(card => card.type !== 'Battlefield');
  const {columnCount, tileWidth} = useGridLayout(minTileWidth, isPortraitSlot);
  const areControlsFixed = useContentFrame().height >= MIN_HEIGHT_FOR_FIXED_CONTROLS;
  const listRef = useRef<FlashListRef<Card>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollKey]);

  const renderTile = useCallback<ListRenderItem<Card>>(
    ({item: card}) => (
      <View className="gap-1 self-center pb-2.5" style={{width: tileWidth}}>
        <Touchable
          aria-label={`${actionLabel ?? ''} ${card.name}, ${getCardCode(card)}`.trim()}
          onPress={() => onPressCard(card)}>
          <CardImage card={card} width={tileWidth} isPortraitSlot={isPortraitSlot} />
        </Touchable>
        {renderFooter(card)}
      </View>
    ),
    [actionLabel, isPortraitSlot, onPressCard, renderFooter, tileWidth],
  );

  return (
    <View className="flex-1">
      {areControlsFixed && <View className="px-4">{controls}</View>}
      <FlashList
        CellRendererComponent={FlashListCell}
        ref={listRef}
        data={cards}
        numColumns={columnCount}
        keyExtractor={card => card.id}
        renderItem={renderTile}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: LIST_PADDING, paddingBottom: TILE_GAP}}
        ListHeaderComponent={
          <View className="min-h-1.5 px-4" style={{marginHorizontal: -LIST_PADDING}}>
            {!areControlsFixed && controls}
            {header}
          </View>
        }
        ListEmptyComponent={emptyState}
      />
    </View>
  );
}
