import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {groupBy} from '../../domain/common/lists';
import {DEFAULT_STATS_FILTERS, type Period, type StatsFilters} from '../../domain/stats/filters';
import {
  buildLeaderboard,
  DEFAULT_LEADERBOARD_SORT,
  findTopLegend,
  getLegendLabel,
  type LegendName,
  sortLegendRows,
} from '../../domain/stats/leaderboard';
import {formatTally, formatWinRate, MIN_SAMPLE_SIZE} from '../../domain/stats/tally';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEndedGames} from '../../hooks/useEndedGames';
import {useFilteredGames} from '../../hooks/useFilteredGames';
import {AppText} from '../common/AppText';
import {Chip, ChipRow} from '../common/Chip';
import {FilterChip} from '../common/FilterChip';
import {ListGroupItem} from '../common/ListGroup';
import {ScreenList} from '../common/ScreenList';
import {Touchable} from '../common/Touchable';
import {HistorySkeleton} from './HistorySkeleton';
import {LeaderboardHeader, LeaderboardRow} from './LeaderboardTable';
import {NoFilterResults, NoGamesState} from './NoGamesState';
import {StatsBanner} from './StatsBanner';
import {
  describeTally,
  getShortLegendLabel,
  PERIOD_LABELS,
  PLAYER_COUNT_LABELS,
} from './statsLabels';

const PLAYER_COUNTS = ['all', 'two', 'threeOrFour'] as const;
const PERIODS = Object.keys(PERIOD_LABELS) as Period[];
const FOOTNOTE =
  'Only finished games count. A game counts once for each Legend in it, so a mirror is one game ' +
  `and one win. “Few games” marks a small sample of fewer than ${MIN_SAMPLE_SIZE}, ` +
  'which ranks below the others by win %.';

interface LeaderboardViewProps {
  filters: StatsFilters;
  onFiltersChange: (filters: StatsFilters) => void;
}

function LeaderboardFilters({filters, onFiltersChange}: LeaderboardViewProps): ReactElement {
  return (
    <ChipRow>
      {PLAYER_COUNTS.map(playerCount => (
        <Chip
          key={playerCount}
          label={PLAYER_COUNT_LABELS[playerCount]}
          isSelected={playerCount === filters.playerCount}
          onPress={() => onFiltersChange({...filters, playerCount})}
        />
      ))}
      <FilterChip
        title="Period"
        values={PERIODS}
        labels={PERIOD_LABELS}
        value={filters.period}
        onChange={period => onFiltersChange({...filters, period})}
      />
    </ChipRow>
  );
}

export function LeaderboardView({filters, onFiltersChange}: LeaderboardViewProps): ReactElement {
  const navigation = useAppNavigation();
  const hasFinishedGame = useEndedGames()?.some(game => game.status === 'finished');
  const games = useFilteredGames(filters);
  const [sort, setSort] = useState(DEFAULT_LEADERBOARD_SORT);
  const leaderboard = useMemo(() => buildLeaderboard(games ?? []), [games]);
  const rows = useMemo(() => sortLegendRows(leaderboard, sort), [leaderboard, sort]);
  const topLegend = findTopLegend(leaderboard);
  const rowsByShortLabel = groupBy(leaderboard, row => getShortLegendLabel(row.legendName));

  function openMatchups(legendName: LegendName): void {
    navigation.navigate('LegendMatchups', {legendName, filters});
  }

  if (hasFinishedGame === false) {
    return (
      <NoGamesState
        icon="podium-gold"
        title="Finish a game to see stats."
        message="Win rates and matchups for each Legend appear here."
      />
    );
  }
  if (!games) {
    return <HistorySkeleton />;
  }
  return (
    <ScreenList
      data={rows}
      keyExtractor={row => String(row.legendName)}
      ListHeaderComponent={
        <View className="gap-2 pt-1">
          {topLegend && (
            <Touchable
              aria-label={`Top Legend: ${getLegendLabel(topLegend.legendName)}, ${describeTally(topLegend.tally)}`}
              onPress={() => openMatchups(topLegend.legendName)}>
              <StatsBanner
                legend={topLegend}
                icon="crown"
                label="Top Legend"
                figure={formatWinRate(topLegend.tally)}
                caption={`${getShortLegendLabel(topLegend.legendName)} · ${formatTally(topLegend.tally)}`}
              />
            </Touchable>
          )}
          <LeaderboardFilters filters={filters} onFiltersChange={onFiltersChange} />
          {rows.length > 0 && <LeaderboardHeader sort={sort} onSortChange={setSort} />}
        </View>
      }
      renderItem={({item, index}) => (
        <ListGroupItem isFirst={false} isLast={index === rows.length - 1}>
          <LeaderboardRow
            row={item}
            rank={index + 1}
            isTopLegend={item === topLegend}
            hasTitle={rowsByShortLabel.get(getShortLegendLabel(item.legendName))?.length !== 1}
            onPress={() => openMatchups(item.legendName)}
          />
        </ListGroupItem>
      )}
      ListFooterComponent={
        rows.length === 0 ? (
          <NoFilterResults onClear={() => onFiltersChange(DEFAULT_STATS_FILTERS)} />
        ) : (
          <AppText variant="caption" color="textMuted" className="px-1 pt-3">
            {FOOTNOTE}
          </AppText>
        )
      }
    />
  );
}
