import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/common/AppText';
import {Screen} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {EditButton} from '../../components/history/EditButton';
import {HistoryList} from '../../components/history/HistoryList';
import {HistorySkeleton} from '../../components/stats/HistorySkeleton';
import {NoGamesLeftState} from '../../components/stats/NoGamesState';
import {listFilterLabels} from '../../components/stats/statsLabels';
import {formatCount} from '../../domain/common/text';
import {DEFAULT_STATS_FILTERS} from '../../domain/stats/filters';
import {findGames} from '../../domain/stats/gameQuery';
import {buildHistoryEntries} from '../../domain/stats/historyEntries';
import {useFilteredGames} from '../../hooks/useFilteredGames';
import type {RootScreenProps} from '../../navigation/routes';

/** The games behind a figure. Each game of a match has its own row, as each counts on its own. */
export function GameListScreen({route}: RootScreenProps<'GameList'>): ReactElement {
  const {title, subtitle, query, filters = DEFAULT_STATS_FILTERS} = route.params;
  const games = useFilteredGames(filters);
  const entries = useMemo(
    () => games && buildHistoryEntries(findGames(games, query)),
    [games, query],
  );
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      {!entries && <HistorySkeleton />}
      {entries?.length === 0 && <NoGamesLeftState />}
      {entries && entries.length > 0 && (
        <HistoryList
          entries={entries}
          isEditing={isEditing}
          header={
            <View className="-mb-2 -mr-3 flex-row items-center">
              <AppText variant="subheading" className="flex-1">
                {[formatCount(entries.length, 'game'), ...listFilterLabels(filters)].join(' · ')}
              </AppText>
              <EditButton isEditing={isEditing} onChange={setIsEditing} />
            </View>
          }
        />
      )}
    </Screen>
  );
}
