import {useState, type ReactElement} from 'react';
import {OptionRow} from '../../components/common/OptionRow';
import {Section} from '../../components/common/Section';
import {PlayerSetupList} from '../../components/play/PlayerSetupList';
import {GameFormLayout} from '../../components/records/GameFormLayout';
import {NoteField} from '../../components/records/NoteField';
import {RecordPlaceholder} from '../../components/records/RecordPlaceholder';
import {ResultOptions} from '../../components/records/ResultOptions';
import {useStores} from '../../context/AppContext';
import type {Game} from '../../domain/games/game';
import {correctGame, getGameResult, type GameCorrection} from '../../domain/games/historyEdits';
import {useStoredGame} from '../../hooks/useStoredGame';
import type {RootScreenProps} from '../../navigation/routes';

const TITLE = 'Edit game';

function EditGameForm({game}: {game: Game}): ReactElement {
  const {history} = useStores();
  const [correction, setCorrection] = useState<GameCorrection>({});
  const correctedGame = correctGame(game, correction);
  const result = getGameResult(correctedGame);
  const addChanges = (changes: GameCorrection): void => setCorrection({...correction, ...changes});

  function saveCorrection(): boolean {
    void history.correctGame(game.id, correction);
    return true;
  }

  return (
    <GameFormLayout
      title={TITLE}
      hasChanges={JSON.stringify(correctedGame) !== JSON.stringify(game)}
      onSave={saveCorrection}>
      <NoteField note={correction.note ?? game.note} onChange={note => addChanges({note})} />
      <ResultOptions
        game={correctedGame}
        result={result}
        onChange={chosenResult => addChanges({result: chosenResult})}>
        <OptionRow
          title="No result"
          subtitle="Left out of your stats"
          icon="cancel"
          isSelected={result === 'noResult'}
          onPress={() => addChanges({result: 'noResult'})}
        />
      </ResultOptions>
      <Section title="Players">
        <PlayerSetupList
          players={correction.players ?? game.players}
          isTeamGame={game.isTeamGame}
          onChange={players => addChanges({players})}
        />
      </Section>
    </GameFormLayout>
  );
}

export function EditGameScreen({route}: RootScreenProps<'EditGame'>): ReactElement {
  const game = useStoredGame(route.params.gameId);
  return game ? (
    <EditGameForm game={game} />
  ) : (
    <RecordPlaceholder title={TITLE} recordName="game" isLoading={game === undefined} />
  );
}
