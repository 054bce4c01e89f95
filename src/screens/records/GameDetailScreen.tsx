import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/common/Button';
import {IconButton} from '../../components/common/IconButton';
import {ListGroup} from '../../components/common/ListGroup';
import {ListRow} from '../../components/common/ListRow';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {GameReport} from '../../components/records/GameReport';
import {MatchScoreRow} from '../../components/records/MatchScoreRow';
import {RecordPlaceholder} from '../../components/records/RecordPlaceholder';
import {RematchButton} from '../../components/records/RematchButton';
import {formatDate} from '../../domain/common/dates';
import {useBestOfThreeResult} from '../../hooks/useBestOfThreeResult';
import {useDeleteAndLeave} from '../../hooks/useDeleteAndLeave';
import {useStoredGame} from '../../hooks/useStoredGame';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Game detail';

export function GameDetailScreen({route, navigation}: RootScreenProps<'GameDetail'>): ReactElement {
  const {gameId} = route.params;
  const game = useStoredGame(gameId);
  const matchId = game?.matchId ?? null;
  const matchResult = useBestOfThreeResult(matchId);
  const deleteAndLeave = useDeleteAndLeave();
  if (!game) {
    return <RecordPlaceholder title={TITLE} recordName="game" isLoading={game === undefined} />;
  }

  const openEditor = (): void => navigation.navigate('EditGame', {gameId});
  return (
    <GameReport
      game={game}
      header={
        <ScreenHeader
          title={TITLE}
          subtitle={formatDate(game.startedAt)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              label="Delete game"
              onPress={() =>
                deleteAndLeave([game], matchResult?.games.length === 1 ? matchId : null)
              }
            />
          }
        />
      }
      actions={
        <View className="flex-row gap-2">
          <RematchButton game={game} />
          <Button label="Edit" icon="pencil" className="grow" onPress={openEditor} />
        </View>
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
