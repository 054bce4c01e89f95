import {screen} from '@testing-library/react-native';
import {buildFinishedGame} from '../../../test/fixtures/games';
import {renderComponent} from '../../../test/renderApp';
import {DeckRecordSection} from './DeckRecordSection';

const GAMES = [0, 0, 1].map((winnerSeat, index) =>
  buildFinishedGame({
    id: `game-${index}`,
    winnerSeat,
    legendNames: ['A', 'B'],
    players: [{deckId: 'deck-1'}],
  }),
);

it("shows the deck's record and matchups", async () => {
  await renderComponent(<DeckRecordSection deckId="deck-1" />, {data: {games: GAMES}});

  expect(screen.getByLabelText('Record: 2–1')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'vs B: 2–1, 66.7%'})).toBeOnTheScreen();
});

it('says when the deck has no games', async () => {
  await renderComponent(<DeckRecordSection deckId="deck-2" />, {data: {games: GAMES}});

  expect(screen.getByText('No games with this deck yet')).toBeOnTheScreen();
});
