import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {View} from 'react-native';
import {
  buildHistoryEntries,
  filterHistoryEntries,
  type HistoryFilters,
} from '../../domain/stats/historyEntries';
import {useEndedGames} from '../../hooks/useEndedGames';
import {useStoredRecords} from '../../hooks/useStoredRecords';
import {FilterChip} from '../common/FilterChip';
import {HistorySkeleton} from '../stats/HistorySkeleton';
import {NoFilterResults, NoGamesState} from '../stats/NoGamesState';
import {PLAYER_COUNT_LABELS} from '../stats/statsLabels';
import {EditButton} from './EditButton';
import {HistoryList} from './HistoryList';
import {LegendFilterChip} from './LegendFilterChip';

const PLAYER_COUNTS = ['all', 'two', 'three', 'four', 'teams'] as const;
const NO_FILTERS: HistoryFilters = {playerCount: 'all'};

export function HistoryView(): ReactElement {
  const games = useEndedGames();
  const matches = useStoredRecords('matches');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isEditing, setIsEditing] = useState(false);
  const deferredFilters = useDeferredValue(filters);
  const allEntries = useMemo(
    () => games && matches && buildHistoryEntries(games, matches),
    [games, matches],
  );
  const entries = useMemo(
    () => allEntries && filterHistoryEntries(allEntries, deferredFilters),
    [allEntries, deferredFilters],
  );

  if (!games || !entries) {
    return <HistorySkeleton />;
  }
  if (games.length === 0) {
    return (
      <NoGamesState
        icon="history"
        title="No games yet"
        message="Every game that you play or log is kept here, on this device."
      />
    );
  }
  return (
    <HistoryList
      entries={entries}
      isEditing={isEditing}
      emptyState={<NoFilterResults onClear={() => setFilters(NO_FILTERS)} />}
      header={
        <View className="-mb-1 -mr-3 flex-row items-start">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <FilterChip
              title="Players"
              values={PLAYER_COUNTS}
              labels={PLAYER_COUNT_LABELS}
              value={filters.playerCount}
              onChange={playerCount => setFilters({...filters, playerCount})}
            />
            <LegendFilterChip
              games={games}
              value={filters.legendName}
              onChange={legendName => setFilters({...filters, legendName})}
            />
          </View>
          <EditButton isEditing={isEditing} onChange={setIsEditing} />
        </View>
      }
    />
  );
}
