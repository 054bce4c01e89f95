import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {ListGroup} from '../../components/common/ListGroup';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {Section} from '../../components/common/Section';
import {StatTile} from '../../components/common/StatTile';
import {GameRow} from '../../components/history/GameRow';
import {NextGameActions} from '../../components/play/NextGameActions';
import {RecordPlaceholder} from '../../components/records/RecordPlaceholder';
import {ResultHero} from '../../components/records/ResultHero';
import {ResultLayout} from '../../components/records/ResultLayout';
import {formatDate, formatDuration} from '../../domain/common/dates';
import {sumBy} from '../../domain/common/lists';
import {getMatchSides} from '../../domain/games/matchResult';
import {getSide} from '../../domain/games/sides';
import {rankSides} from '../../domain/games/standings';
import {getGameDurationMs} from '../../domain/games/timeline';
import {useDeleteAndLeave} from '../../hooks/useDeleteAndLeave';
import {useMatchResult} from '../../hooks/useMatch';
import {useRematch} from '../../hooks/useRematch';
import {useStoredSelector} from '../../hooks/useStoredRecords';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Match summary';

export function MatchSummaryScreen({
  route,
  navigation,
}: RootScreenProps<'MatchSummary'>): ReactElement {
  const {matchId} = route.params;
  const result = useMatchResult(matchId);
  const deleteAndLeave = useDeleteAndLeave();
  const startRematch = useRematch();
  const isHistoryLoading = useStoredSelector('games', games => !games);
  const areMatchesLoading = useStoredSelector('matches', matches => !matches);
  if (!result?.games.length) {
    const isLoading = isHistoryLoading || areMatchesLoading;
    return <RecordPlaceholder title={TITLE} recordName="match" isLoading={isLoading} />;
  }

  const {games} = result;
  const sides = rankSides(getMatchSides(result), result.winnerSeat);
  const pointTotals = sides.map(({seat}) => sumBy(games, game => getSide(game, seat).score));
  const unfinishedGame = games.find(({status}) => status === 'inProgress');
  const resumeGame =
    unfinishedGame && (() => navigation.replace('Scoreboard', {gameId: unfinishedGame.id}));

  return (
    <ResultLayout
      header={
        <ScreenHeader
          title={TITLE}
          subtitle={formatDate(games[0].startedAt)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label="Delete match"
              onPress={() => deleteAndLeave(games, matchId)}
            />
          }
        />
      }
      hero={<ResultHero result={result} sides={sides} overline="Best of three" />}
      actions={
        <>
          <NextGameActions matchId={matchId} />
          {resumeGame && <Button label="Resume" icon="play" onPress={resumeGame} />}
          {result.status !== 'inProgress' && (
            <Button
              label="Rematch"
              icon="repeat"
              onPress={() => startRematch(games[games.length - 1])}
            />
          )}
        </>
      }>
      <Section title="Games">
        <ListGroup>
          {games.map(game => (
            <GameRow
              key={game.id}
              game={game}
              caption="time"
              onPress={game === unfinishedGame ? resumeGame : undefined}
            />
          ))}
        </ListGroup>
      </Section>
      <View className="flex-row gap-2">
        <StatTile label="Playing time" value={formatDuration(sumBy(games, getGameDurationMs))} />
        <StatTile label="Total points" value={pointTotals.join('–')} />
      </View>
    </ResultLayout>
  );
}
