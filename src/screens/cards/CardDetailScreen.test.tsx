import {act, screen} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {buildCard} from '../../../test/fixtures/cards';
import {pressControl} from '../../../test/interactions';
import {flushPendingWork} from '../../../test/renderApp';
import {openCards, readOwnedCounts} from '../../../test/steps/cards';

const CARDS = [
  buildCard({
    id: 'ogn-001',
    name: 'Ash Knight',
    text: '[Tank] Give me +1 {might}.',
    might: 4,
    power: 1,
    tags: ['Noxus'],
    artist: 'Test Studio',
    setName: 'Origins',
    isBanned: true,
  }),
  buildCard({id: 'ogn-002', name: 'Ember Scout'}),
  buildCard({id: 'sfd-001', name: 'Ash Knight'}),
];

async function openFirstCard(counts = {}) {
  const device = new FakeDevice();
  device.server.publishCards(CARDS, 'v2');
  await openCards(counts, device);
  await pressControl('Ash Knight, OGN-001');
  return device;
}

async function swipeCard(translationX) {
  act(() => fireGestureHandler(getByGestureTestId('swipe'), [{translationX}]));
  await flushPendingWork();
}

it('shows every field of the card', async () => {
  await openFirstCard();

  const labels = ['Cost: 2', 'Power: 1', 'Might: 4', 'Set: Origins', 'Rarity: Common'];
  for (const label of [...labels, 'Tags: Noxus', 'Artist: Test Studio']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('Fury · Unit')).toBeOnTheScreen();
  expect(screen.getByText('Banned')).toBeOnTheScreen();
});

it('shows rules text without raw tokens', async () => {
  await openFirstCard();

  expect(screen.getByLabelText('Tank Give me +1 might.')).not.toHaveTextContent(/[[{]/);
});

it.each([
  [0, 'Decrease owned copies'],
  [99, 'Increase owned copies'],
])('stops the stepper at %i', async (count, buttonName) => {
  await openFirstCard({'ogn-001': count});

  expect(screen.getByRole('button', {name: buttonName})).toBeDisabled();
});

it('counts another printing apart', async () => {
  const device = await openFirstCard({'ogn-001': 2});

  await pressControl('Increase copies of SFD-001');

  expect(await readOwnedCounts(device)).toEqual({'ogn-001': 2, 'sfd-001': 1});
});

it('continues through the results from another printing', async () => {
  await openFirstCard();
  await pressControl('Show SFD-001');

  await pressControl('Next card');

  expect(screen.getByRole('heading', {name: 'Ember Scout'})).toBeOnTheScreen();
});

it('swipes to the next result', async () => {
  await openFirstCard();

  await swipeCard(-120);

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

it('stays on the first result after a swipe back', async () => {
  await openFirstCard();

  await swipeCard(120);

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

it('enlarges the image', async () => {
  await openFirstCard();

  await pressControl('Enlarge image');

  expect(screen.getByRole('img', {name: 'Ash Knight'})).toBeOnTheScreen();
});
