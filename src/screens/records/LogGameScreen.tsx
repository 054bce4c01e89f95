import {useRef, useState, type ReactElement} from 'react';
import {AccessibilityInfo, Keyboard, type ScrollView, View} from 'react-native';
import {AvatarGroup} from '../../components/common/AvatarGroup';
import {ListGroup} from '../../components/common/ListGroup';
import {ListRow} from '../../components/common/ListRow';
import {Section} from '../../components/common/Section';
import {Stepper} from '../../components/common/Stepper';
import {PlayerSetupList} from '../../components/play/PlayerSetupList';
import {SeatingControl} from '../../components/play/SeatingControl';
import {GameFormLayout} from '../../components/records/GameFormLayout';
import {NoteField} from '../../components/records/NoteField';
import {PastGameDetails} from '../../components/records/PastGameDetails';
import {ResultOptions} from '../../components/records/ResultOptions';
import {useServices, useStores} from '../../context/AppContext';
import {useNotice} from '../../context/NoticeContext';
import {
  changeDraftSeating,
  chooseDraftResult,
  createPastGameDraft,
  getDraftResult,
  previewDraft,
  setDraftScore,
} from '../../domain/games/pastGameDraft';
import {getSeating} from '../../domain/games/seating';
import {getSideName, getSides} from '../../domain/games/sides';

const MAX_SCORE = 99;
const MISSING_RESULT_ERROR = 'Choose the winner or a draw';

export function LogGameScreen(): ReactElement {
  const {history} = useStores();
  const {getCurrentTime} = useServices();
  const showNotice = useNotice();
  const [initialDraft] = useState(() => createPastGameDraft(getCurrentTime().toISOString()));
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const resultOffsetRef = useRef(0);
  const game = previewDraft(draft);
  const result = getDraftResult(draft);

  function showResultError(): void {
    setHasTriedSaving(true);
    Keyboard.dismiss();
    scrollViewRef.current?.scrollTo({y: resultOffsetRef.current});
    AccessibilityInfo.announceForAccessibility(MISSING_RESULT_ERROR);
  }

  function saveGame(): boolean {
    if (result === null) {
      showResultError();
      return false;
    }
    void history.logPastGame({...draft, result});
    showNotice({message: 'Game added to History', kind: 'success'});
    return true;
  }

  return (
    <GameFormLayout
      title="Log a game"
      hasChanges={draft !== initialDraft}
      scrollViewRef={scrollViewRef}
      onSave={saveGame}>
      <Section title="Players">
        <SeatingControl
          value={getSeating(draft)}
          onChange={seating => setDraft(changeDraftSeating(draft, seating))}
        />
        <PlayerSetupList
          players={draft.players}
          isTeamGame={draft.isTeamGame}
          onChange={players => setDraft({...draft, players})}
        />
      </Section>
      <View onLayout={({nativeEvent}) => (resultOffsetRef.current = nativeEvent.layout.y)}>
        <ResultOptions
          game={game}
          result={result}
          error={hasTriedSaving && result === null ? MISSING_RESULT_ERROR : undefined}
          onChange={chosenResult => setDraft(chooseDraftResult(draft, chosenResult))}
        />
      </View>
      <Section title="Final scores">
        <ListGroup>
          {getSides(game).map((side, index) => (
            <ListRow
              key={side.seat}
              title={getSideName(side)}
              leading={<AvatarGroup players={side.players} size={36} />}
              trailing={
                <Stepper
                  label={`score of ${getSideName(side)}`}
                  value={side.score}
                  min={0}
                  max={MAX_SCORE}
                  isHighlighted={side.seat === result}
                  onChange={score => setDraft(setDraftScore(draft, index, score))}
                />
              }
            />
          ))}
        </ListGroup>
      </Section>
      <PastGameDetails draft={draft} onChange={setDraft} />
      <NoteField note={draft.note} onChange={note => setDraft({...draft, note})} />
    </GameFormLayout>
  );
}
