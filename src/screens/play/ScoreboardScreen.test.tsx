import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildActiveGame} from '../../../test/fixtures/games';
import {enterText, pressControl, pressButtonTwice} from '../../../test/interactions';
import {LANDSCAPE, PORTRAIT, renderApp, setWindow} from '../../../test/renderApp';
import {
  endGameWith,
  getRotation,
  getScore,
  readActiveGame,
  renderScoreboard,
  restartAndResume,
  scoreHolds,
  startGame,
} from '../../../test/steps/play';
import {readStoredData} from '../../../test/storedData';
import {mergeSettings} from '../../domain/settings/settings';

const NAMES = ['Sam', 'Mara'];

describe('scoring', () => {
  it('shows on the point track how the points were scored', async () => {
    await renderScoreboard({names: NAMES});

    await pressControl('Conquer for Sam');
    await pressControl('Hold for Sam');
    await pressControl('Manual +1 for Sam');

    expect(screen.getByRole('img', {name: 'Points: 1 Conquer, 1 Hold, 1 other'})).toBeOnTheScreen();
  });

  it('vibrates for a point, and not for −1 at 0', async () => {
    const device = await renderScoreboard({names: NAMES});

    await pressControl('Hold for Sam');
    await pressControl('Manual −1 for Mara');

    expect(device.haptics).toEqual(['tap']);
  });

  it('announces a new score to screen readers', async () => {
    await renderScoreboard({names: NAMES, scores: [0, 4]});

    await pressControl('Hold for Mara');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Mara: 5');
  });

  it('hides the "draw a card instead" notice when the next prompt opens', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 3]});
    await pressControl('Conquer for Sam');
    await pressControl('No, draw a card');

    await pressControl('Hold for Sam');

    expect(screen.queryByText('No point: draw a card instead')).toBeNull();
  });

  it('keeps every tap when the app is killed', async () => {
    const device = await renderScoreboard({names: NAMES});
    await scoreHolds('Mara', 2);

    await restartAndResume(device);

    expect(getScore('Mara')).toBe(2);
  });

  it('opens the winner dialog after a confirmed final Conquer', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 3]});

    await pressControl('Conquer for Sam');
    await pressControl('Yes, take the point');

    expect(screen.getByRole('heading', {name: 'Sam wins!'})).toBeOnTheScreen();
  });

  it('opens the winner dialog again on the next point after Keep playing', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 3]});
    await pressControl('Hold for Sam');
    await pressControl('Keep playing');

    await pressControl('Hold for Sam');

    expect(screen.getByText('9 – 3')).toBeOnTheScreen();
  });

  it('offers Keep playing first when the score is tied at the target', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 8]});

    await pressControl('Hold for Sam');

    const [firstButton] = within(screen.getByLabelText('The score is tied')).getAllByRole('button');
    expect(firstButton).toHaveAccessibleName('Keep playing');
  });

  it('asks for no winner below a raised target', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 3]});
    await pressControl(/^Game options/);
    await pressControl('Increase target score');
    await pressControl('Close Game options');

    await pressControl('Hold for Sam');

    expect(screen.queryByRole('button', {name: 'Confirm winner'})).toBeNull();
  });
});

describe('End game', () => {
  it.each([
    ['Mara wins', {status: 'finished', winnerSeat: 1, endReason: null}],
    ['Draw', {status: 'finished', winnerSeat: null}],
    ['No result', {status: 'abandoned', winnerSeat: null}],
  ])('stores "%s" in two taps', async (result, expectedGame) => {
    const device = await renderScoreboard({names: NAMES, scores: [4, 2]});

    await endGameWith(result);

    expect((await readStoredData(device.storage)).games).toMatchObject([expectedGame]);
  });

  it('stores the chosen reason', async () => {
    const device = await renderScoreboard({names: NAMES});

    await pressControl('End game');
    await pressControl('Concession');
    await pressControl('Sam wins');

    expect((await readStoredData(device.storage)).games[0].endReason).toBe('concession');
  });
});

describe('faults seen in other scoreboards', () => {
  it('keeps the board clear of the notch in landscape', async () => {
    await renderScoreboard({}, LANDSCAPE);

    expect(screen.getByTestId('board')).toHaveStyle({left: 47, width: 750, top: 6, height: 363});
  });

  it.each([
    ['Conquer for Mara', 'Final point for Mara'],
    ['Hold for Mara', 'Mara wins!'],
    ['Menu for Mara', 'Mara'],
  ])('turns the prompt of "%s" toward the far player', async (buttonName, title) => {
    await renderScoreboard({names: NAMES, scores: [0, 7]}, PORTRAIT);

    await pressControl(buttonName);

    expect(getRotation(screen.getByLabelText(title))).toBe('180deg');
  });

  it('turns the Legend picker toward the far player', async () => {
    await renderScoreboard({names: NAMES});

    await pressControl('Menu for Mara');
    await pressControl('Change Legend');

    expect(getRotation(screen.getByLabelText('Legend for Mara'))).toBe('180deg');
  });

  it('turns the "draw a card instead" notice toward the far player', async () => {
    await renderScoreboard({names: NAMES, scores: [0, 7]});

    await pressControl('Conquer for Mara');
    await pressControl('No, draw a card');

    expect(await screen.findByText('No point: draw a card instead')).toBeOnTheScreen();
    expect(getRotation(screen.UNSAFE_getByProps({role: 'alert'}))).toBe('180deg');
  });

  it('does not snap the target back while it is edited', async () => {
    await renderScoreboard();
    await pressControl(/^Game options/);

    await pressControl('Increase target score');
    await pressControl('Increase target score');
    setWindow(LANDSCAPE);

    expect(screen.getByLabelText('target score: 10')).toBeOnTheScreen();
  });

  it('does not snap an emptied name field back while it is edited', async () => {
    await renderScoreboard({names: NAMES});
    await pressControl('Rename Sam');

    await enterText('Player name', '');

    expect(screen.getByLabelText('Player name')).toHaveDisplayValue('');
  });

  it('keeps the screen awake in a rematch', async () => {
    const device = await renderApp();
    await startGame();
    await endGameWith('Player 1 wins');

    await pressControl('Rematch');

    expect(device.isKeptAwake).toBe(true);
  });

  it('scores one point for a double tap on the final-point answer', async () => {
    const device = await renderScoreboard({names: NAMES, scores: [7, 0]});
    await pressControl('Conquer for Sam');

    await pressButtonTwice('Yes, take the point');

    expect((await readActiveGame(device)).game.players[0].score).toBe(8);
  });

  it('stores one game for a double tap on Confirm winner', async () => {
    const device = await renderScoreboard({names: NAMES, scores: [7, 0]});
    await pressControl('Hold for Sam');

    await pressButtonTwice('Confirm winner');

    expect((await readStoredData(device.storage)).games).toHaveLength(1);
  });

  it('blocks the second tap of a double tap while a new dialog opens', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 0]});
    await waitFor(() => expect(screen.queryByTestId('double-tap-guard')).toBeNull());

    fireEvent.press(screen.getByRole('button', {name: 'Hold for Sam'}));

    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByTestId('double-tap-guard')).toBeNull());
  });
});

describe('keep-awake', () => {
  it('ends when the player leaves the Scoreboard', async () => {
    const device = await renderScoreboard();

    await pressControl('Home');

    expect(device.isKeptAwake).toBe(false);
  });

  it('stays off when the setting is off', async () => {
    const data = {
      activeGames: [buildActiveGame()],
      settings: mergeSettings([], {keepAwake: false}),
    };
    const device = await renderApp({data});

    await pressControl('Resume');

    expect(device.isKeptAwake).toBe(false);
  });
});
