import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatCount} from '../../domain/common/text';
import type {PlayerRow} from '../../domain/stats/playerStats';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlayerRows} from '../../hooks/usePlayerRows';
import {AppText} from '../common/AppText';
import {ListGroupItem} from '../common/ListGroup';
import {ScreenList} from '../common/ScreenList';
import {SectionHeader} from '../common/Section';
import {Touchable} from '../common/Touchable';
import {HistorySkeleton} from './HistorySkeleton';
import {NoGamesState} from './NoGamesState';
import {PlayerAvatar} from './PlayerAvatar';
import {RecentForm} from './RecentForm';
import {TallyFigures} from './TallyRow';
import {describeTally} from './statsLabels';

interface PlayerListRowProps {
  player: PlayerRow;
}

function PlayerListRow({player}: PlayerListRowProps): ReactElement {
  const navigation = useAppNavigation();
  const {name, tally, recentForm} = player;
  return (
    <Touchable
      aria-label={`${name}: ${describeTally(tally)}`}
      onPress={() => navigation.navigate('PlayerDetail', {playerName: name})}
      className="flex-row items-center gap-3 p-3">
      <PlayerAvatar player={player} size={48} />
      <View className="flex-1 gap-1.5">
        <AppText variant="subheading" numberOfLines={1}>
          {name}
        </AppText>
        <RecentForm outcomes={recentForm} />
      </View>
      <TallyFigures tally={tally} />
    </Touchable>
  );
}

export function PlayersView(): ReactElement {
  const players = usePlayerRows();
  if (!players) {
    return <HistorySkeleton />;
  }
  if (players.length === 0) {
    return (
      <NoGamesState
        icon="account-group"
        title="No players yet"
        message="Finish a game to see each player's record, form and rivals."
      />
    );
  }
  return (
    <ScreenList
      data={players}
      keyExtractor={player => player.playerKey}
      ListHeaderComponent={
        <SectionHeader title={`${formatCount(players.length, 'player')} · most games first`} />
      }
      renderItem={({item, index}) => (
        <ListGroupItem isFirst={index === 0} isLast={index === players.length - 1}>
          <PlayerListRow player={item} />
        </ListGroupItem>
      )}
    />
  );
}
