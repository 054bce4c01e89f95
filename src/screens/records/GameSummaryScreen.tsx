import type {ReactElement} from 'react';
import {Button} from '../../components/common/Button';
import {DoubleTapShield} from '../../components/common/DoubleTapShield';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {NextGameActions} from '../../components/play/NextGameActions';
import {GameActions} from '../../components/records/GameActions';
import {GameReport} from '../../components/records/GameReport';
import {MatchScoreRow} from '../../components/records/MatchScoreRow';
import {RecordPlaceholder} from '../../components/records/RecordPlaceholder';
import {useBestOfThreeResult} from '../../hooks/useBestOfThreeResult';
import {useStoredGame} from '../../hooks/useStoredGame';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Game Summary';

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

  const isMatchUndecided = matchResult?.status === 'inProgress';
  const actions = (
    <>
      {matchId && isMatchUndecided && <NextGameActions matchId={matchId} />}
      {matchId && matchResult && !isMatchUndecided && (
        <Button
          label="Match summary"
          icon="trophy"
          onPress={() => navigation.replace('MatchSummary', {matchId})}
        />
      )}
      <GameActions game={game} hasRematch={!isMatchUndecided}>
        <Button
          label="Save"
          variant={matchResult ? 'secondary' : 'primary'}
          className="grow"
          onPress={() => navigation.popTo('Tabs', {screen: 'Stats', params: {view: 'history'}})}
        />
      </GameActions>
    </>
  );

  return (
    <>
      <GameReport
        game={game}
        header={<ScreenHeader title={TITLE} leaveIcon="close" />}
        actions={actions}
        isCelebrating>
        {matchResult && <MatchScoreRow game={game} result={matchResult} />}
      </GameReport>
      <DoubleTapShield />
    </>
  );
}
