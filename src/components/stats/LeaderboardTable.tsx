import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {parseCardName} from '../../domain/cards/card';
import {formatCount} from '../../domain/common/text';
import {
  getLegendLabel,
  getNextSort,
  type LeaderboardSort,
  type LegendRow,
} from '../../domain/stats/leaderboard';
import {formatWinRate, getTotalCount, getWinRate, isSmallSample} from '../../domain/stats/tally';
import {MAX_FONT_SCALE} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {LegendAvatar} from '../common/LegendAvatar';
import {ProgressBar} from '../common/ProgressBar';
import {Touchable} from '../common/Touchable';

type Column = LeaderboardSort['column'];

const COLUMN_LABELS: Record<Column, string> = {
  legend: 'Legend',
  games: 'Games',
  wins: 'Wins',
  winRate: 'Win %',
};
const COLUMNS = Object.keys(COLUMN_LABELS) as Column[];
const COMPACT_TABLE_WIDTH = 350;

/** A compact table has no room for the rank. */
function useTableLayout(): {widths: Record<Column, number | undefined>; isCompact: boolean} {
  const {width, fontScale} = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return {
    widths: {legend: undefined, games: 44 * scale, wins: 44 * scale, winRate: 70 * scale},
    isCompact: width / scale < COMPACT_TABLE_WIDTH,
  };
}

interface LeaderboardHeaderProps {
  sort: LeaderboardSort;
  onSortChange: (sort: LeaderboardSort) => void;
}

export function LeaderboardHeader({sort, onSortChange}: LeaderboardHeaderProps): ReactElement {
  const {widths} = useTableLayout();
  return (
    <View className="flex-row rounded-t-xl bg-surface px-3">
      {COLUMNS.map(column => {
        const isSorted = column === sort.column;
        return (
          <Touchable
            key={column}
            aria-label={`Sort by ${COLUMN_LABELS[column]}${isSorted ? `, ${sort.direction}` : ''}`}
            aria-selected={isSorted}
            onPress={() => onSortChange(getNextSort(sort, column))}
            className={`min-h-11 justify-center ${column === 'legend' ? 'flex-1 items-start' : 'items-end'}`}
            style={{width: widths[column]}}>
            <View className="items-center">
              <AppText
                variant={isSorted ? 'captionStrong' : 'caption'}
                color={isSorted ? 'primary' : 'textMuted'}>
                {COLUMN_LABELS[column]}
              </AppText>
              {isSorted && (
                <View className="absolute -bottom-3.5">
                  <Icon
                    name={sort.direction === 'ascending' ? 'menu-up' : 'menu-down'}
                    size={18}
                    color="primary"
                  />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

interface LeaderboardRowProps {
  row: LegendRow;
  rank: number;
  isTopLegend: boolean;
  /** Tells the Legend from another one with the same short name. */
  hasTitle: boolean;
  onPress: () => void;
}

export function LeaderboardRow({
  row: {legendName, tally},
  rank,
  isTopLegend,
  hasTitle,
  onPress,
}: LeaderboardRowProps): ReactElement {
  const {widths, isCompact} = useTableLayout();
  const {shortName, title} = parseCardName(getLegendLabel(legendName));
  const isSmall = isSmallSample(tally);
  const figures = [
    formatCount(getTotalCount(tally), 'game'),
    formatCount(tally.win, 'win'),
    formatWinRate(tally),
  ];
  return (
    <Touchable
      aria-label={`${getLegendLabel(legendName)}: ${figures.join(', ')}${isSmall ? ', small sample' : ''}`}
      onPress={onPress}
      className="min-h-[68px] flex-row items-center px-3 py-2">
      {!isCompact && (
        <AppText
          variant="figure"
          color={isTopLegend ? 'winner' : 'textMuted'}
          allowFontScaling={false}
          className="w-6"
          style={{fontSize: 18}}>
          {legendName === null ? '' : rank}
        </AppText>
      )}
      <LegendAvatar legend={{legendName}} size={isCompact ? 32 : 44} />
      <View className="flex-1 pl-2.5">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {shortName}
        </AppText>
        {hasTitle && (
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={{fontSize: 12}}>
            {title}
          </AppText>
        )}
        <View className="pt-1.5">
          <ProgressBar fraction={getWinRate(tally)} />
        </View>
      </View>
      <View className="items-end" style={{width: widths.games}}>
        <AppText>{getTotalCount(tally)}</AppText>
      </View>
      <View className="items-end" style={{width: widths.wins}}>
        <AppText>{tally.win}</AppText>
      </View>
      <View className="items-end" style={{width: widths.winRate}}>
        <AppText variant="figure" color={isSmall ? 'textMuted' : 'text'}>
          {formatWinRate(tally)}
        </AppText>
        {isSmall && (
          <AppText
            variant="caption"
            color="textMuted"
            className="text-right"
            style={{fontSize: 12}}>
            Few games
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
