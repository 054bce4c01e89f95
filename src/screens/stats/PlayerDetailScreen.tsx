import {type ReactElement, useDeferredValue} from 'react';
import {AppText} from '../../components/common/AppText';
import {Panel} from '../../components/common/Panel';
import {Screen, ScreenScrollView} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {SkeletonList} from '../../components/common/Skeleton';
import {HistorySkeleton} from '../../components/stats/HistorySkeleton';
import {LatestGamesSection} from '../../components/stats/LatestGamesSection';
import {NoGamesLeftState} from '../../components/stats/NoGamesState';
import {
  HeadToHeadSection,
  OpposingLegendsSection,
  PlayerDecksSection,
  PlayerLegendsSection,
  PlayerMonthsSection,
  PlayerRecordTiles,
} from '../../components/stats/PlayerSections';
import {RecentForm} from '../../components/stats/RecentForm';
import {StatsBanner} from '../../components/stats/StatsBanner';
import {useServices} from '../../context/AppContext';
import {formatRelativeDay} from '../../domain/common/dates';
import {getPlayerKey} from '../../domain/games/recent';
import type {PlayerRow} from '../../domain/stats/playerStats';
import {formatWinRate} from '../../domain/stats/tally';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlayerRows} from '../../hooks/usePlayerRows';
import type {RootScreenProps} from '../../navigation/routes';

interface PlayerDetailProps {
  player: PlayerRow;
}

function PlayerDetail({player}: PlayerDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const {getCurrentTime} = useServices();
  const {name, legend, playerKey, tally, recentForm, games} = player;
  // The banner appears at once; a long history is tallied in a later render.
  const talliedPlayer = useDeferredValue<PlayerRow | null>(player, null);
  return (
    <ScreenScrollView>
      <StatsBanner
        legend={legend}
        icon="trophy"
        label="Win rate"
        figure={formatWinRate(tally)}
        caption={`Last game: ${formatRelativeDay(games[games.length - 1].startedAt, getCurrentTime())}`}
      />
      {talliedPlayer ? (
        <>
          <PlayerRecordTiles player={talliedPlayer} />
          <Panel className="flex-row items-center gap-2">
            <AppText variant="label" className="flex-1">
              Recent form
            </AppText>
            <RecentForm outcomes={recentForm} size={28} />
          </Panel>
          <PlayerMonthsSection player={talliedPlayer} />
          <HeadToHeadSection player={talliedPlayer} />
          <PlayerLegendsSection player={talliedPlayer} />
          <OpposingLegendsSection player={talliedPlayer} />
          <PlayerDecksSection player={talliedPlayer} />
          <LatestGamesSection
            games={games}
            onSeeAll={() =>
              navigation.navigate('GameList', {title: name, query: {subject: {playerKey}}})
            }
          />
        </>
      ) : (
        <SkeletonList label="Loading the record" />
      )}
    </ScreenScrollView>
  );
}

export function PlayerDetailScreen({route}: RootScreenProps<'PlayerDetail'>): ReactElement {
  const {playerName} = route.params;
  const players = usePlayerRows();
  const player = players?.find(({playerKey}) => playerKey === getPlayerKey(playerName));
  return (
    <Screen>
      <ScreenHeader title={playerName} />
      {!players && <HistorySkeleton />}
      {players && (player ? <PlayerDetail player={player} /> : <NoGamesLeftState />)}
    </Screen>
  );
}
