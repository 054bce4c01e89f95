import {type ReactElement, memo, useCallback, useDeferredValue, useMemo} from 'react';
import {AppText} from '../../components/common/AppText';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {Section} from '../../components/common/Section';
import {HistorySkeleton} from '../../components/stats/HistorySkeleton';
import {LatestGamesSection} from '../../components/stats/LatestGamesSection';
import {LegendTallyList} from '../../components/stats/LegendTallyList';
import {MatchupGrid} from '../../components/stats/MatchupGrid';
import {NoGamesLeftState} from '../../components/stats/NoGamesState';
import {PointShares} from '../../components/stats/PointShares';
import {StatTileRow} from '../../components/stats/StatTileRow';
import {getShortLegendLabel, listFilterLabels} from '../../components/stats/statsLabels';
import {parseCardName} from '../../domain/cards/card';
import {memoizeByObject} from '../../domain/common/memoize';
import type {Game} from '../../domain/games/game';
import {
  buildMatchupGrid,
  getLegendLabel,
  type LegendName,
  listGridLegends,
  listOpponentRows,
} from '../../domain/stats/leaderboard';
import {buildLegendStats} from '../../domain/stats/legendStats';
import {formatTally, getTotalCount, type Tally} from '../../domain/stats/tally';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useContentColumn} from '../../hooks/useContentColumn';
import {useDeferredMount} from '../../hooks/useDeferredMount';
import {useFilteredGames} from '../../hooks/useFilteredGames';
import type {RootScreenProps, RootStackParamList} from '../../navigation/routes';

type LegendMatchupsProps = RootStackParamList['LegendMatchups'] & {games: readonly Game[]};

const getCachedMatchupGrid = memoizeByObject(buildMatchupGrid);

function formatTurnTally(tally: Tally): string {
  return getTotalCount(tally) === 0 ? '–' : formatTally(tally);
}

const LegendMatchups = memo(function LegendMatchupsView({
  games,
  legendName,
  filters,
}: LegendMatchupsProps): ReactElement {
  const navigation = useAppNavigation();
  const {width} = useContentColumn();
  const table = getCachedMatchupGrid(games);
  const stats = useMemo(() => buildLegendStats(games, legendName), [games, legendName]);
  // The first render has only what fits on a phone's screen.
  const hasLists = useDeferredMount();
  const opponentRows = listOpponentRows(table, legendName);

  const selectLegend = useCallback(
    (selectedName: LegendName) => navigation.setParams({legendName: selectedName}),
    [navigation],
  );
  const openMatchup = useCallback(
    (rowName: LegendName, columnName: LegendName) =>
      navigation.navigate('GameList', {
        title: getLegendLabel(rowName),
        subtitle: `vs ${getLegendLabel(columnName)}`,
        query: {subject: {legendName: rowName}, opponent: {legendName: columnName}},
        filters,
      }),
    [navigation, filters],
  );

  if (stats.games.length === 0) {
    return <NoGamesLeftState />;
  }
  return (
    <ScreenScrollView>
      <StatTileRow
        tiles={[
          {label: 'Record', value: formatTally(stats.tally)},
          {label: 'Going first', value: formatTurnTally(stats.goingFirst)},
          {label: 'Going second', value: formatTurnTally(stats.goingSecond)},
        ]}
      />
      <Section title="Row against column">
        <MatchupGrid
          // Another width has another cell size, for which the scroll position is wrong.
          key={width}
          legendNames={listGridLegends(table, legendName)}
          table={table}
          onLegendPress={selectLegend}
          onCellPress={openMatchup}
        />
      </Section>
      <Section title={`How ${getShortLegendLabel(legendName)} scores`}>
        <PointShares points={stats.points} />
      </Section>
      {hasLists && opponentRows.length > 1 && (
        <Section title="Most played matchups">
          <LegendTallyList
            rows={opponentRows}
            isOpposing
            onPress={opponentName => openMatchup(legendName, opponentName)}
          />
        </Section>
      )}
      {hasLists && (
        <LatestGamesSection
          games={stats.games}
          onSeeAll={() =>
            navigation.navigate('GameList', {
              title: getLegendLabel(legendName),
              query: {subject: {legendName}},
              filters,
            })
          }
        />
      )}
      <AppText variant="caption" color="textMuted" className="px-1">
        Records read wins–losses–draws. Going first and second count 1v1 and 2v2 games where you
        noted who started.
      </AppText>
    </ScreenScrollView>
  );
});

export function LegendMatchupsScreen({route}: RootScreenProps<'LegendMatchups'>): ReactElement {
  const {legendName, filters} = route.params;
  const games = useFilteredGames(filters);
  const deferredName = useDeferredValue(legendName);
  const {shortName, title} = parseCardName(getLegendLabel(legendName));
  return (
    <Screen>
      <ScreenHeader
        title={`${shortName} matchups`}
        subtitle={[title, ...listFilterLabels(filters)].filter(Boolean).join(' · ')}
      />
      {games ? (
        // The key returns both the page and the grid to their start for another Legend.
        <LegendMatchups
          key={String(deferredName)}
          games={games}
          legendName={deferredName}
          filters={filters}
        />
      ) : (
        <HistorySkeleton />
      )}
    </Screen>
  );
}
