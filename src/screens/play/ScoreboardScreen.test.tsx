import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {buildActiveGame} from '../../../test/fixtures/games';
import {enterText, press, pressTwice} from '../../../test/interactions';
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

    await press('Conquer for Sam');
    await press('Hold for Sam');
    await press('Manual +1 for Sam');

    expect(screen.getByRole('img', {name: 'Points: 1 Conquer, 1 Hold, 1 other'})).toBeOnTheScreen();
  });

  it('vibrates for a point, and not for −1 at 0', async () => {
    const device = await renderScoreboard({names: NAMES});

    await press('Hold for Sam');
    await press('Manual −1 for Mara');

    expect(device.haptics).toEqual(['tap']);
  });

  it('announces a new score to screen readers', async () => {
    await renderScoreboard({names: NAMES, scores: [0, 4]});

    await press('Hold for Mara');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Mara: 5');
  });

  it('hides the "draw a card instead" notice when the next prompt opens', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 3]});
    await press('Conquer for Sam');
    await press('No, draw a card');

    await press('Hold for Sam');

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

    await press('Conquer for Sam');
    await press('Yes, take the point');

    expect(screen.getByRole('heading', {name: 'Sam wins!'})).toBeOnTheScreen();
  });

  it('opens the winner dialog again on the next point after Keep playing', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 3]});
    await press('Hold for Sam');
    await press('Keep playing');

    await press('Hold for Sam');

    expect(screen.getByText('9 – 3')).toBeOnTheScreen();
  });

  it('offers Keep playing first when the score is tied at the target', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 8]});

    await press('Hold for Sam');

    const [firstButton] = within(screen.getByLabelText('The score is tied')).getAllByRole('button');
    expect(firstButton).toHaveAccessibleName('Keep playing');
  });

  it('asks for no winner below a raised target', async () => {
    await renderScoreboard({names: NAMES, scores: [7, 3]});
    await press(/^Game options/);
    await press('Increase target score');
    await press('Close Game options');

    await press('Hold for Sam');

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

    await press('End game');
    await press('Concession');
    await press('Sam wins');

    expect((await readStoredData(device.storage)).games[0].endReason).toBe('concession');
  });
});

describe('a frame', () => {
  it('changes its Legend after a long press', async () => {
    await renderScoreboard({names: NAMES});

    act(() => fireGestureHandler(getByGestureTestId('long-press-1')));
    await press('Orrin, Tide Warden');

    expect(
      within(screen.getByLabelText('Frame of Mara')).getByText('Orrin, Tide Warden'),
    ).toBeOnTheScreen();
  });

  it('changes its Legend from its menu', async () => {
    const device = await renderScoreboard({names: NAMES});

    await press('Menu for Sam');
    await press('Change Legend');
    await press('Vexa, Ember Queen');

    expect((await readActiveGame(device)).game.players[0].legendId).toBe('ogn-001');
  });

  it('keeps a quarter turn after a restart, for that orientation only', async () => {
    const device = await renderScoreboard({names: NAMES});
    await press('Menu for Sam');
    await press('Turn right');

    await restartAndResume(device);
    const portraitRotation = getRotation(screen.getByTestId('frame-0'));
    setWindow(LANDSCAPE);

    expect([portraitRotation, getRotation(screen.getByTestId('frame-0'))]).toEqual([
      '90deg',
      '0deg',
    ]);
  });

  it('has no XP counter until it is used from the menu', async () => {
    await renderScoreboard({names: NAMES});
    expect(screen.queryByText(/^XP/)).toBeNull();

    await press('Menu for Sam');
    await press('Track XP');
    await press('Increase XP');
    await press('Done');
    await press('Add XP for Sam, now 1');

    expect(screen.getByText('XP 2')).toBeOnTheScreen();
  });

  it('marks a first player who is chosen during the game', async () => {
    await renderScoreboard({names: NAMES});

    await press(/^Game options/);
    await press('Mara goes first');
    await press('Close Game options');

    expect(within(screen.getByLabelText('Frame of Mara')).getByText('1st')).toBeOnTheScreen();
  });
});

describe('editing a name', () => {
  it('moves the frame to the top, unrotated, clear of the keyboard', async () => {
    await renderScoreboard({names: NAMES, players: [{rotation: {portrait: 90}}]});

    await press('Rename Sam');

    expect(screen.getByLabelText('Frame of Sam')).toHaveStyle({top: 0});
    expect(getRotation(screen.getByTestId('frame-0'))).toBe('0deg');
  });

  it('removes the score buttons of the frame', async () => {
    await renderScoreboard({names: NAMES});

    await press('Rename Sam');

    expect(screen.queryByRole('button', {name: 'Hold for Sam'})).toBeNull();
  });

  it('keeps the typed text when the device is turned', async () => {
    await renderScoreboard({names: NAMES});
    await press('Rename Mara');
    await enterText('Player name', 'Marg');

    setWindow(LANDSCAPE);

    expect(screen.getByLabelText('Player name')).toHaveDisplayValue('Marg');
  });

  it('keeps the typed text on Android back', async () => {
    const device = await renderScoreboard({names: NAMES});
    await press('Rename Mara');
    await enterText('Player name', 'Ines');

    act(() => device.pressBackButton());

    expect(screen.getByLabelText('Frame of Ines')).toBeOnTheScreen();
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

    await press(buttonName);

    expect(getRotation(screen.getByLabelText(title))).toBe('180deg');
  });

  it('turns the Legend picker toward the far player', async () => {
    await renderScoreboard({names: NAMES});

    await press('Menu for Mara');
    await press('Change Legend');

    expect(getRotation(screen.getByLabelText('Legend for Mara'))).toBe('180deg');
  });

  it('turns the "draw a card instead" notice toward the far player', async () => {
    await renderScoreboard({names: NAMES, scores: [0, 7]});

    await press('Conquer for Mara');
    await press('No, draw a card');

    expect(await screen.findByText('No point: draw a card instead')).toBeOnTheScreen();
    expect(getRotation(screen.UNSAFE_getByProps({role: 'alert'}))).toBe('180deg');
  });

  it('does not snap the target back while it is edited', async () => {
    await renderScoreboard();
    await press(/^Game options/);

    await press('Increase target score');
    await press('Increase target score');
    setWindow(LANDSCAPE);

    expect(screen.getByLabelText('target score: 10')).toBeOnTheScreen();
  });

  it('does not snap an emptied name field back while it is edited', async () => {
    await renderScoreboard({names: NAMES});
    await press('Rename Sam');

    await enterText('Player name', '');

    expect(screen.getByLabelText('Player name')).toHaveDisplayValue('');
  });

  it('keeps the screen awake in a rematch', async () => {
    const device = await renderApp();
    await startGame();
    await endGameWith('Player 1 wins');

    await press('Rematch');

    expect(device.isKeptAwake).toBe(true);
  });

  it('scores one point for a double tap on the final-point answer', async () => {
    const device = await renderScoreboard({names: NAMES, scores: [7, 0]});
    await press('Conquer for Sam');

    await pressTwice('Yes, take the point');

    expect((await readActiveGame(device)).game.players[0].score).toBe(8);
  });

  it('stores one game for a double tap on Confirm winner', async () => {
    const device = await renderScoreboard({names: NAMES, scores: [7, 0]});
    await press('Hold for Sam');

    await pressTwice('Confirm winner');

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

    await press('Home');

    expect(device.isKeptAwake).toBe(false);
  });

  it('stays off when the setting is off', async () => {
    const data = {
      activeGames: [buildActiveGame()],
      settings: mergeSettings([], {keepAwake: false}),
    };
    const device = await renderApp({data});

    await press('Resume');

    expect(device.isKeptAwake).toBe(false);
  });
});
