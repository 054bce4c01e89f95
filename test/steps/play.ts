import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import type {FakeDevice} from '../fakes/FakeDevice';
import {buildActiveGame, type GameOverrides} from '../fixtures/games';
import {pressControl} from '../interactions';
import {PORTRAIT, renderApp, restartApp} from '../renderApp';
import {readStoredData} from '../storedData';

/** From Home to the Scoreboard. `configureGame` runs on New Game. */
export async function startGame(configureGame?: () => Promise<unknown>) {
  await pressControl('New game');
  await configureGame?.();
  await pressControl('Start');
}

/** Launches the app with one game in progress, and opens its Scoreboard. */
export async function renderScoreboard(overrides: GameOverrides = {}, window = PORTRAIT) {
  const device = await renderApp({data: {activeGames: [buildActiveGame(overrides)]}, window});
  await pressControl('Resume');
  return device;
}

export async function restartAndResume(device: FakeDevice) {
  await restartApp(device);
  await pressControl('Resume');
}

export async function scoreHolds(sideName: string, pointCount: number) {
  for (let index = 0; index < pointCount; index++) {
    await pressControl(`Hold for ${sideName}`);
  }
}

/** Ends the game on the Scoreboard with `result`, such as "Sam wins" or "Draw". */
export async function endGameWith(result: string) {
  await pressControl('End game');
  await pressControl(result);
}

export function getScore(sideName: string) {
  return screen.getByLabelText(new RegExp(`^${sideName} score: `)).props.children;
}

/** The rotation in the style of `element`, such as "180deg". */
export function getRotation(element: {props: {style?: unknown}}) {
  return StyleSheet.flatten(element.props.style).transform[0].rotate;
}

export async function readActiveGame(device: FakeDevice) {
  return (await readStoredData(device.storage)).activeGames[0];
}
