import {act, screen, within} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {enterText, pressControl} from '../../../test/interactions';
import {LANDSCAPE, setWindow} from '../../../test/renderApp';
import {
  getRotation,
  readActiveGame,
  renderScoreboard,
  restartAndResume,
} from '../../../test/steps/play';

const NAMES = ['Sam', 'Mara'];

describe('a frame', () => {
  it('changes its Legend after a long press', async () => {
    await renderScoreboard({names: NAMES});

    act(() => fireGestureHandler(getByGestureTestId('long-press-1')));
    await pressControl('Orrin, Tide Warden');

    expect(
      within(screen.getByLabelText('Frame of Mara')).getByText('Orrin, Tide Warden'),
    ).toBeOnTheScreen();
  });

  it('changes its Legend from its menu', async () => {
    const device = await renderScoreboard({names: NAMES});

    await pressControl('Menu for Sam');
    await pressControl('Change Legend');
    await pressControl('Vexa, Ember Queen');

    expect((await readActiveGame(device)).game.players[0].legendId).toBe('ogn-001');
  });

  it('keeps a quarter turn after a restart, for that orientation only', async () => {
    const device = await renderScoreboard({names: NAMES});
    await pressControl('Menu for Sam');
    await pressControl('Turn right');

    await restartAndResume(device);
    const portraitRotation = getRotation(screen.getByTestId('frame-0'));
    setWindow(LANDSCAPE);

    expect([portraitRotation, getRotation(screen.getByTestId('frame-0'))]).toEqual([
      '90deg',
      '0deg',
    ]);
  });

  it('has no XP counter by default', async () => {
    await renderScoreboard({names: NAMES});

    expect(screen.queryByText(/^XP/)).toBeNull();
  });

  it('counts XP from the menu and on the frame', async () => {
    await renderScoreboard({names: NAMES});

    await pressControl('Menu for Sam');
    await pressControl('Track XP');
    await pressControl('Increase XP');
    await pressControl('Done');
    await pressControl('Add XP for Sam, now 1');

    expect(screen.getByText('XP 2')).toBeOnTheScreen();
  });

  it('marks a first player who is chosen during the game', async () => {
    await renderScoreboard({names: NAMES});

    await pressControl(/^Game options/);
    await pressControl('Mara goes first');
    await pressControl('Close Game options');

    expect(within(screen.getByLabelText('Frame of Mara')).getByText('1st')).toBeOnTheScreen();
  });
});

describe('editing a name', () => {
  it('moves the frame to the top, unrotated, clear of the keyboard', async () => {
    await renderScoreboard({names: NAMES, players: [{rotation: {portrait: 90}}]});

    await pressControl('Rename Sam');

    expect(screen.getByLabelText('Frame of Sam')).toHaveStyle({top: 0});
    expect(getRotation(screen.getByTestId('frame-0'))).toBe('0deg');
  });

  it('removes the score buttons of the frame', async () => {
    await renderScoreboard({names: NAMES});

    await pressControl('Rename Sam');

    expect(screen.queryByRole('button', {name: 'Hold for Sam'})).toBeNull();
  });

  it('keeps the typed text when the device is turned', async () => {
    await renderScoreboard({names: NAMES});
    await pressControl('Rename Mara');
    await enterText('Player name', 'Marg');

    setWindow(LANDSCAPE);

    expect(screen.getByLabelText('Player name')).toHaveDisplayValue('Marg');
  });

  it('keeps the typed text on Android back', async () => {
    const device = await renderScoreboard({names: NAMES});
    await pressControl('Rename Mara');
    await enterText('Player name', 'Ines');

    act(() => device.pressBackButton());

    expect(screen.getByLabelText('Frame of Ines')).toBeOnTheScreen();
  });
});
