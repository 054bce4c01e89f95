import type {ReactElement} from 'react';
import type {Game} from '../../domain/games/game';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ListGroup} from '../common/ListGroup';
import {Section} from '../common/Section';
import {SkeletonList} from '../common/Skeleton';
import {GameRow} from '../history/GameRow';
import {LogGameRow} from './LogGameRow';

interface RecentGamesProps {
  /** `undefined` while history is loading. */
  games: readonly Game[] | undefined;
}

export function RecentGames({games}: RecentGamesProps): ReactElement {
  const navigation = useAppNavigation();
  const openHistory = (): void =>
    navigation.navigate('Tabs', {screen: 'Stats', params: {view: 'history'}});
  return (
    <>
      <Section title="Recent games" action={{label: 'See all', onPress: openHistory}}>
        {games ? (
          <ListGroup>
            {games.map(game => (
              <GameRow key={game.id} game={game} />
            ))}
          </ListGroup>
        ) : (
          <SkeletonList label="Loading recent games" />
        )}
      </Section>
      <ListGroup>
        <LogGameRow />
      </ListGroup>
    </>
  );
}
