import {type ReactElement, useState} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {createRange} from '../../domain/common/lists';
import type {LegendMatchups, LegendName} from '../../domain/stats/leaderboard';
import {useContentColumn} from '../../hooks/useContentColumn';
import {useDeferredMount} from '../../hooks/useDeferredMount';
import {MatchupCell, MatchupHeaderCell} from './MatchupCells';

const PADDING = 8;
const CELL_GAP = 4;
const MIN_CELL_PITCH = 52;
const MAX_CELL_PITCH = 76;
const MAX_HEIGHT_SHARE = 0.45;
const MIN_VISIBLE_ROW_COUNT = 3;
/** Cells drawn beyond each edge of the viewport. 58 Legends make 3,364 cells, too many to mount. */
const OVERSCAN_COUNT = 3;

/** A grid that scrolls shows half a cell at its edge, as a sign that there is more. */
function getCellPitch(width: number, legendCount: number): number {
  const fittedPitch = width / (legendCount + 1);
  if (fittedPitch >= MIN_CELL_PITCH) {
    return Math.floor(Math.min(fittedPitch, MAX_CELL_PITCH));
  }
  return Math.floor(width / (Math.floor(width / MIN_CELL_PITCH - 0.5) + 0.5));
}

function listMountedIndexes(
  firstIndex: number,
  visibleCount: number,
  totalCount: number,
  overscanCount: number,
): number[] {
  return createRange(totalCount).slice(
    Math.max(0, firstIndex - overscanCount),
    firstIndex + Math.ceil(visibleCount) + overscanCount,
  );
}

interface MatchupGridProps {
  /** The order of the rows and columns. The first is the selected Legend. */
  legendNames: readonly LegendName[];
  table: LegendMatchups;
  onLegendPress: (legendName: LegendName) => void;
  onCellPress: (legendName: LegendName, opponentName: LegendName) => void;
}

/** Scrolls both ways, with the row and column headers fixed. */
export function MatchupGrid({
  legendNames,
  table,
  onLegendPress,
  onCellPress,
}: MatchupGridProps): ReactElement {
  const legendCount = legendNames.length;
  const width = useContentColumn().width - 2 * PADDING + CELL_GAP;
  const pitch = getCellPitch(width, legendCount);
  const fittingRowCount = Math.floor((useSafeAreaFrame().height * MAX_HEIGHT_SHARE) / pitch) - 1;
  const visibleRowCount = Math.min(
    legendCount,
    Math.max(MIN_VISIBLE_ROW_COUNT, fittingRowCount) + 0.5,
  );
  const visibleColumnCount = Math.min(legendCount, width / pitch - 1);

  const [firstRowIndex, setFirstRowIndex] = useState(0);
  const [firstColumnIndex, setFirstColumnIndex] = useState(0);
  const overscanCount = useDeferredMount() ? OVERSCAN_COUNT : 0;
  const rowIndexes = listMountedIndexes(firstRowIndex, visibleRowCount, legendCount, overscanCount);
  const columnIndexes = listMountedIndexes(
    firstColumnIndex,
    visibleColumnCount,
    legendCount,
    overscanCount,
  );

  const columnOffset = useSharedValue(0);
  const handleColumnScroll = useAnimatedScrollHandler(({contentOffset}) => {
    const columnIndex = Math.floor(contentOffset.x / pitch);
    if (columnIndex !== Math.floor(columnOffset.value / pitch)) {
      scheduleOnRN(setFirstColumnIndex, columnIndex);
    }
    columnOffset.value = contentOffset.x;
  });
  const columnHeaderStyle = useAnimatedStyle(() => ({
    transform: [{translateX: -columnOffset.value}],
  }));

  const size = pitch - CELL_GAP;
  const contentSize = legendCount * pitch;
  const viewportWidth = visibleColumnCount * pitch;

  function renderHeader(index: number, left: number, top: number): ReactElement {
    return (
      <MatchupHeaderCell
        key={index}
        legendName={legendNames[index]}
        isSelected={index === 0}
        onPress={onLegendPress}
        left={left}
        top={top}
        size={size}
      />
    );
  }

  return (
    <View
      className="items-center rounded-xl bg-surface"
      style={{
        padding: PADDING,
        paddingRight: PADDING - CELL_GAP,
        paddingBottom: PADDING - CELL_GAP,
      }}>
      <View style={{width: pitch + viewportWidth}}>
        <View className="overflow-hidden" style={{marginLeft: pitch}}>
          <Animated.View style={[{width: contentSize, height: pitch}, columnHeaderStyle]}>
            {columnIndexes.map(index => renderHeader(index, index * pitch, 0))}
          </Animated.View>
        </View>
        <ScrollView
          aria-label="Matchup rows"
          nestedScrollEnabled
          scrollEnabled={visibleRowCount < legendCount}
          scrollEventThrottle={16}
          onScroll={({nativeEvent}) =>
            setFirstRowIndex(Math.floor(nativeEvent.contentOffset.y / pitch))
          }
          style={{height: visibleRowCount * pitch}}>
          <View className="flex-row" style={{height: contentSize}}>
            <View style={{width: pitch}}>
              {rowIndexes.map(index => renderHeader(index, 0, index * pitch))}
            </View>
            <Animated.ScrollView
              aria-label="Matchup columns"
              horizontal
              bounces={false}
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={16}
              onScroll={handleColumnScroll}
              style={{width: viewportWidth}}>
              <View style={{width: contentSize, height: contentSize}}>
                {rowIndexes.flatMap(rowIndex =>
                  columnIndexes.map(columnIndex => (
                    <MatchupCell
                      key={`${rowIndex} ${columnIndex}`}
                      legendName={legendNames[rowIndex]}
                      opponentName={legendNames[columnIndex]}
                      tally={table.get(legendNames[rowIndex])?.get(legendNames[columnIndex])}
                      onPress={onCellPress}
                      left={columnIndex * pitch}
                      top={rowIndex * pitch}
                      size={size}
                    />
                  )),
                )}
              </View>
            </Animated.ScrollView>
          </View>
        </ScrollView>
      </View>
    </View>
  );
}
