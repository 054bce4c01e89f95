import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {memo, type ReactElement, useDeferredValue, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Chip} from '../../components/common/Chip';
import {Icon} from '../../components/common/Icon';
import {CONTENT_COLUMN_STYLE, Screen} from '../../components/common/Screen';
import {TabHeader} from '../../components/common/ScreenHeader';
import {SegmentedControl} from '../../components/common/SegmentedControl';
import {ExportGamesButton} from '../../components/history/ExportGamesButton';
import {HistoryView} from '../../components/history/HistoryView';
import {LeaderboardView} from '../../components/stats/LeaderboardView';
import {PlayersView} from '../../components/stats/PlayersView';
import {DEFAULT_STATS_FILTERS} from '../../domain/stats/filters';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import type {TabParamList} from '../../navigation/routes';

const VIEWS = [
  {value: 'history', label: 'History'},
  {value: 'leaderboard', label: 'Leaderboard'},
  {value: 'players', label: 'Players'},
] as const;

/** Below this height the tabs share the title's row. */
const SHORT_SCREEN_HEIGHT = 480;

interface StatsViewProps {
  view: (typeof VIEWS)[number]['value'];
}

const StatsView = memo(function SelectedStatsView({view}: StatsViewProps): ReactElement {
  const [filters, setFilters] = useState(DEFAULT_STATS_FILTERS);
  switch (view) {
    case 'history':
      return <HistoryView />;
    case 'leaderboard':
      return <LeaderboardView filters={filters} onFiltersChange={setFilters} />;
    case 'players':
      return <PlayersView />;
  }
});

export function StatsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Stats'>): ReactElement {
  const rootNavigation = useAppNavigation();
  const isShort = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const view = route.params?.view ?? 'history';
  const deferredView = useDeferredValue(view);

  const tabs = (
    <SegmentedControl
      label="Stats views"
      role="tab"
      options={VIEWS}
      value={view}
      onChange={value => navigation.setParams({view: value})}
    />
  );
  return (
    <Screen edges={['top']}>
      <TabHeader
        title="Stats"
        trailing={
          <>
            {view === 'history' && (
              <>
                <ExportGamesButton />
                <Chip
                  label="Log a game"
                  leading={<Icon name="plus" size={18} />}
                  onPress={() => rootNavigation.navigate('LogGame')}
                />
              </>
            )}
            {isShort && <View className="w-1/2">{tabs}</View>}
          </>
        }
      />
      {!isShort && (
        <View className="pb-2" style={CONTENT_COLUMN_STYLE}>
          {tabs}
        </View>
      )}
      <StatsView view={deferredView} />
    </Screen>
  );
}
