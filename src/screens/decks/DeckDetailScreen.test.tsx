import {fireEvent, screen} from '@testing-library/react-native';
import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck, buildEntries, buildEntry} from '../../../test/fixtures/decks';
import {enterText, pressControl} from '../../../test/interactions';
import {openDeckDetail} from '../../../test/steps/decks';

/** 12 copies of each card, except for `counts`. */
function buildOwned(counts: Record<string, number>) {
  const updatedAt = '2026-03-01T10:00:00.000Z';
  return TEST_CARDS.map(({id}) => ({cardId: id, count: counts[id] ?? 12, updatedAt}));
}

it('groups the cards by section', async () => {
  await openDeckDetail(buildDeck());

  const headings = screen.getAllByRole('heading', {name: /^(Legend|Champion)$| · /});

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Legend',
    'Champion',
    'Main · 39',
    'Runes · 12',
    'Battlefields · 3',
    'Side · 0',
  ]);
});

it('keeps an unknown card in the list', async () => {
  await openDeckDetail(buildDeck({entries: buildEntries(buildEntry('ogn-999', 2))}));

  expect(screen.getByLabelText('2 Unknown card (ogn-999)')).toBeOnTheScreen();
});

it('fixes a Classic side deck with Use Tournament rules', async () => {
  await openDeckDetail(buildDeck({entries: buildEntries(buildEntry('sfd-001', 2, 'side'))}));

  await pressControl('Use Tournament rules');

  expect(screen.getByText('Valid · Tournament')).toBeOnTheScreen();
});

it('renames the deck', async () => {
  await openDeckDetail(buildDeck());

  await pressControl('More actions');
  await pressControl('Name and format');
  await enterText('Deck name', 'League night');
  await pressControl('Save');

  expect(screen.getByRole('heading', {name: 'League night'})).toBeOnTheScreen();
});

it('returns to the list after Delete', async () => {
  await openDeckDetail(buildDeck());

  await pressControl('More actions');
  await pressControl('Delete');
  await pressControl('Delete deck');

  expect(screen.getByText('Build your first deck.')).toBeOnTheScreen();
});

describe('missing cards', () => {
  const owned = buildOwned({'ogn-102': 1, 'ogn-031': 0});

  it('marks a row with its missing copies', async () => {
    await openDeckDetail(buildDeck(), {owned});

    expect(screen.getByLabelText('3 Fury Unit 2, 2 missing')).toBeOnTheScreen();
  });

  it('copies the list', async () => {
    const device = await openDeckDetail(buildDeck(), {owned});

    await pressControl('3 copies missing');
    await pressControl('Copy');

    expect(device.clipboardText).toBe('1 Ashen Bridge\n2 Fury Unit 2');
  });

  it('shares the list', async () => {
    const device = await openDeckDetail(buildDeck(), {owned});

    await pressControl('3 copies missing');
    await pressControl('Share');

    expect(device.sharedTexts).toEqual(['1 Ashen Bridge\n2 Fury Unit 2']);
  });

  it('reports none for a deck without cards', async () => {
    await openDeckDetail(buildDeck({legendId: null, championId: null, entries: []}));

    expect(screen.queryByText('copies missing')).toBeNull();
  });

  it('says when nothing is missing', async () => {
    await openDeckDetail(buildDeck(), {owned: buildOwned({})});

    await pressControl('0 copies missing');

    expect(screen.getByText('Nothing is missing')).toBeOnTheScreen();
  });
});

describe('sample hand', () => {
  async function openSampleHand(deck = buildDeck()) {
    await openDeckDetail(deck);
    await pressControl(/^Sample hand/);
  }

  it('draws beyond the opening hand', async () => {
    await openSampleHand();

    await pressControl('Draw');

    expect(screen.getByText('5 cards in hand · 34 left in the deck')).toBeOnTheScreen();
  });

  it('marks at most 2 cards for the mulligan', async () => {
    await openSampleHand();

    screen.getAllByRole('checkbox').forEach(card => fireEvent.press(card));

    expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(2);
  });

  it('offers no second mulligan', async () => {
    await openSampleHand();
    fireEvent.press(screen.getAllByRole('checkbox')[0]);

    await pressControl('Mulligan 1');

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  it('says when there is nothing to draw', async () => {
    await openSampleHand(buildDeck({entries: []}));

    expect(screen.getByText('No cards to draw')).toBeOnTheScreen();
  });
});
