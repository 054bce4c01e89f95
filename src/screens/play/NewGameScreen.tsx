import {type ReactElement, useState} from 'react';
import {Button} from '../../components/common/Button';
import {DiscardGuard} from '../../components/common/DiscardGuard';
import {ListGroup} from '../../components/common/ListGroup';
import {Screen, ScreenFooter, ScreenScrollView} from '../../components/common/Screen';
import {ScreenHeader} from '../../components/common/ScreenHeader';
import {Section} from '../../components/common/Section';
import {SwitchRow} from '../../components/common/SwitchRow';
import {FirstPlayerField} from '../../components/play/FirstPlayerField';
import {RoundLengthRow, TargetScoreRow} from '../../components/play/GameOptionRows';
import {PlayerSetupList} from '../../components/play/PlayerSetupList';
import {SeatingControl} from '../../components/play/SeatingControl';
import {useStores} from '../../context/AppContext';
import {applyDeckChoice} from '../../domain/games/legendChoices';
import {DEFAULT_ROUND_MINUTES} from '../../domain/games/roundClock';
import {allowsBestOfThree, changeSetupSeating, getSeating} from '../../domain/games/seating';
import {DEFAULT_GAME_SETUP, EMPTY_PLAYER_SETUP, type GameSetup} from '../../domain/games/setup';
import {useCatalog} from '../../hooks/useCatalog';
import {useDeck} from '../../hooks/useDecks';
import {useGameStart} from '../../hooks/useGameStart';
import type {RootScreenProps} from '../../navigation/routes';

export function NewGameScreen({route}: RootScreenProps<'NewGame'>): ReactElement {
  const {startGame} = useStores().game;
  const openGame = useGameStart();
  const catalog = useCatalog();
  // The screen that passes a deckId has already loaded the decks and the catalog.
  const deck = useDeck(route.params?.deckId) ?? null;
  const [setup, setSetup] = useState<GameSetup>(() => ({
    ...DEFAULT_GAME_SETUP,
    players: [applyDeckChoice(EMPTY_PLAYER_SETUP, deck, catalog), EMPTY_PLAYER_SETUP],
  }));
  const seating = getSeating(setup);
  const updateSetup = (changes: Partial<GameSetup>): void =>
    setSetup(current => ({...current, ...changes}));

  return (
    <Screen edges={['top']}>
      <ScreenHeader title="New game" leaveIcon="close" />
      <ScreenScrollView>
        <Section title="Players">
          <SeatingControl
            value={seating}
            onChange={value => setSetup(changeSetupSeating(setup, value))}
          />
          <PlayerSetupList
            players={setup.players}
            isTeamGame={setup.isTeamGame}
            onChange={players => updateSetup({players})}
          />
        </Section>
        <Section title="Game">
          <ListGroup>
            <TargetScoreRow
              value={setup.targetScore}
              onChange={targetScore => updateSetup({targetScore})}
            />
            <FirstPlayerField
              players={setup.players}
              value={setup.firstSeat}
              onChange={firstSeat => updateSetup({firstSeat})}
            />
          </ListGroup>
        </Section>
        <Section title="Tournament">
          <ListGroup>
            {allowsBestOfThree(seating) && (
              <SwitchRow
                icon="trophy"
                title="Best of three"
                subtitle="Two game wins take the match"
                isOn={setup.winsRequired === 2}
                onChange={isOn => updateSetup({winsRequired: isOn ? 2 : 1})}
              />
            )}
            <SwitchRow
              icon="timer-outline"
              title="Round clock"
              subtitle="A countdown, then three extra turns"
              isOn={setup.roundMinutes !== null}
              onChange={isOn => updateSetup({roundMinutes: isOn ? DEFAULT_ROUND_MINUTES : null})}
            />
            {setup.roundMinutes !== null && (
              <RoundLengthRow
                value={setup.roundMinutes}
                step={5}
                onChange={roundMinutes => updateSetup({roundMinutes})}
              />
            )}
          </ListGroup>
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Start" icon="play" onPress={() => openGame(() => startGame(setup))} />
      </ScreenFooter>
      <DiscardGuard
        hasChanges={setup.players.some(({name}) => name !== '')}
        title="Discard this game?"
        message="The players that you entered will be lost."
      />
    </Screen>
  );
}
