import type {ReactElement} from 'react';
import type {Game} from '../../domain/games/game';
import {getLatestGames} from '../../domain/games/recent';
import {ListGroup} from '../common/ListGroup';
import {Section} from '../common/Section';
import {GameRow} from '../history/GameRow';

const GAME_COUNT = 3;

interface LatestGamesSectionProps {
  games: readonly Game[];
  onSeeAll: () => void;
}

export function LatestGamesSection({games, onSeeAll}: LatestGamesSectionProps): ReactElement {
  return (
    <Section
      title="Latest"
      action={{label: 'See all', accessibilityLabel: 'See all games', onPress: onSeeAll}}>
      <ListGroup>
        {getLatestGames(games, GAME_COUNT).map(game => (
          <GameRow key={game.id} game={game} />
        ))}
      </ListGroup>
    </Section>
  );
}
