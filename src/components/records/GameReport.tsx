import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {formatDuration} from '../../domain/common/dates';
import {END_REASON_LABELS} from '../../domain/games/ending';
import type {Game} from '../../domain/games/game';
import {getSides} from '../../domain/games/sides';
import {getGameDurationMs, isLoggedGame} from '../../domain/games/timeline';
import {StatTile} from '../common/StatTile';
import {EndReasonChips} from './EndReasonChips';
import {FinalScores} from './FinalScores';
import {GameTimeline} from './GameTimeline';
import {ResultHero} from './ResultHero';
import {ResultLayout} from './ResultLayout';

function getOverline({endReason, winnerSeat}: Game): string {
  if (endReason !== null && endReason !== 'targetScore') {
    return END_REASON_LABELS[endReason];
  }
  return winnerSeat === null ? 'No winner' : 'Winner';
}

function GameFacts({game}: {game: Game}): ReactElement {
  const duration = isLoggedGame(game) ? 'Not timed' : formatDuration(getGameDurationMs(game));
  return (
    <View className="flex-row gap-2">
      <StatTile label="Duration" value={duration} />
      <StatTile label="Target score" value={String(game.targetScore)} />
    </View>
  );
}

interface GameReportProps {
  game: Game;
  header: ReactNode;
  actions: ReactNode;
  /** Rendered between the result and the scores. */
  children?: ReactNode;
}

/** A whole screen about one ended game. */
export function GameReport({game, header, actions, children}: GameReportProps): ReactElement {
  return (
    <ResultLayout
      header={header}
      actions={actions}
      hero={<ResultHero result={game} sides={getSides(game)} overline={getOverline(game)} />}>
      {children}
      <FinalScores game={game} />
      <EndReasonChips game={game} />
      <GameFacts game={game} />
      <GameTimeline game={game} />
    </ResultLayout>
  );
}
