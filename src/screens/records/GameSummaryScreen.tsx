import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {NextGameActions} from '../../components/play/NextGameActions';
import {Confetti} from '../../components/records/Confetti';
import {GameReport} from '../../components/records/GameReport';
import {MatchScoreRow} from '../../components/records/MatchScoreRow';
import {RecordPlaceholder} from '../../components/records/RecordPlaceholder';
import {RematchButton} from '../../components/records/RematchButton';
import type {Game} from '../../domain/games/game';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useBestOfThreeResult} from '../../hooks/useBestOfThreeResult';
import {useDeleteAndLeave} from '../../hooks/useDeleteAndLeave';
import {useStoredGame} from '../../hooks/useStoredGame';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Game summary';

interface GameActionsProps {
  game: Game;
  /** The next step of a match is then the main action, in place of Save and Rematch. */
  isInMatch?: boolean;
}

function GameActions({game, isInMatch = false}: GameActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const deleteAndLeave = useDeleteAndLeave();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Delete"
        variant="dangerText"
        isCompact={isInMatch}
        className="grow"
        onPress={() => deleteAndLeave([game])}
      />
      {!isInMatch && <RematchButton game={game} />}
      <Button
        label="Save"
        variant={isInMatch ? 'secondary' : 'primary'}
        isCompact={isInMatch}
        className="grow"
        onPress={() => navigation.popTo('Tabs', {screen: 'Stats', params: {view: 'history'}})}
      />
    </View>
  );
}

export function GameSummaryScreen({
  route,
  navigation,
}: RootScreenProps<'GameSummary'>): ReactElement {
  const game = useStoredGame(route.params.gameId);
  const matchId = game?.matchId ?? null;
  const matchResult = useBestOfThreeResult(matchId);
  if (!game) {
    return <RecordPlaceholder title={TITLE} recordName="game" isLoading={game === undefined} />;
  }

  const matchActions =
    matchId &&
    matchResult &&
    (matchResult.status === 'inProgress' ? (
      <NextGameActions matchId={matchId} />
    ) : (
      <View className="flex-row flex-wrap gap-2">
        <RematchButton game={game} />
        <Button
          label="Match summary"
          icon="trophy"
          className="grow"
          onPress={() => navigation.replace('MatchSummary', {matchId})}
        />
      </View>
    ));

  return (
    <>
      <GameReport
        game={game}
        header={<ScreenHeader title={TITLE} leaveIcon="close" />}
        actions={matchActions ?? <GameActions game={game} />}>
        {matchResult && (
          <>
            <MatchScoreRow game={game} result={matchResult} />
            <GameActions game={game} isInMatch />
          </>
        )}
      </GameReport>
      {game.winnerSeat !== null && <Confetti />}
    </>
  );
}
