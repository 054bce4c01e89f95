import type {ReactElement} from 'react';
import {Button} from '../../components/common/Button';
import {ListGroup} from '../../components/common/ListGroup';
import {ListRow} from '../../components/common/ListRow';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {GameActions} from '../../components/records/GameActions';
import {GameReport} from '../../components/records/GameReport';
import {MatchScoreRow} from '../../components/records/MatchScoreRow';
import {RecordPlaceholder} from '../../components/records/RecordPlaceholder';
import {formatDate} from '../../domain/common/dates';
import {useBestOfThreeResult} from '../../hooks/useBestOfThreeResult';
import {useStoredGame} from '../../hooks/useStoredGame';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Game Detail';

export function GameDetailScreen({route, navigation}: RootScreenProps<'GameDetail'>): ReactElement {
  const {gameId} = route.params;
  const game = useStoredGame(gameId);
  const matchId = game?.matchId ?? null;
  const matchResult = useBestOfThreeResult(matchId);
  if (!game) {
    return <RecordPlaceholder title={TITLE} recordName="game" isLoading={game === undefined} />;
  }

  const openEditor = (): void => navigation.navigate('EditGame', {gameId});
  return (
    <GameReport
      game={game}
      header={<ScreenHeader title={TITLE} subtitle={formatDate(game.startedAt)} />}
      actions={
        <GameActions game={game}>
          <Button label="Edit" className="grow" onPress={openEditor} />
        </GameActions>
      }>
      {matchId && matchResult && (
        <MatchScoreRow
          game={game}
          result={matchResult}
          onPress={() => navigation.navigate('MatchSummary', {matchId}, {pop: true})}
        />
      )}
      <ListGroup>
        <ListRow
          icon="note-edit-outline"
          title={game.note === '' ? 'Add a note' : 'Note'}
          subtitle={game.note}
          onPress={openEditor}
        />
      </ListGroup>
    </GameReport>
  );
}
