import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {ListGroup} from '../../components/common/ListGroup';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {Section} from '../../components/common/Section';
import {StatTile} from '../../components/common/StatTile';
import {GameRow} from '../../components/history/GameRow';
import {NextGameActions} from '../../components/play/NextGameActions';
import {RecordActions} from '../../components/records/RecordActions';
import {RecordPlaceholder} from '../../components/records/RecordPlaceholder';
import {ResultHero} from '../../components/records/ResultHero';
import {ResultLayout} from '../../components/records/ResultLayout';
import {formatDate, formatDuration} from '../../domain/common/dates';
import {sumBy} from '../../domain/common/lists';
import {getMatchSides} from '../../domain/games/matchResult';
import {getGameDurationMs} from '../../domain/games/timeline';
import {useCollectionSelector} from '../../hooks/useCollection';
import {useMatchResult} from '../../hooks/useMatch';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Match Summary';

export function MatchSummaryScreen({
  route,
  navigation,
}: RootScreenProps<'MatchSummary'>): ReactElement {
  const {matchId} = route.params;
  const result = useMatchResult(matchId);
  const isHistoryLoading = useCollectionSelector('games', games => !games);
  const areMatchesLoading = useCollectionSelector('matches', matches => !matches);
  if (!result?.games.length) {
    const isLoading = isHistoryLoading || areMatchesLoading;
    return <RecordPlaceholder title={TITLE} recordName="match" isLoading={isLoading} />;
  }

  const {games} = result;
  const unfinishedGame = games.find(({status}) => status === 'inProgress');
  const resumeGame =
    unfinishedGame && (() => navigation.replace('Scoreboard', {gameId: unfinishedGame.id}));

  return (
    <ResultLayout
      header={<ScreenHeader title={TITLE} subtitle={formatDate(games[0].startedAt)} />}
      hero={<ResultHero result={result} sides={getMatchSides(result)} overline="Best of three" />}
      actions={
        <>
          <NextGameActions matchId={matchId} />
          <RecordActions games={games} hasRematch={result.status !== 'inProgress'}>
            {resumeGame && <Button label="Resume" className="grow" onPress={resumeGame} />}
          </RecordActions>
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
        <StatTile label="Games" value={String(games.length)} />
      </View>
    </ResultLayout>
  );
}
