import {screen} from '@testing-library/react-native';
import {TEST_CARDS} from '../../../test/fixtures/cards';
import {buildDeck} from '../../../test/fixtures/decks';
import {renderComponent} from '../../../test/renderApp';
import {CardDecksSection} from './CardDecksSection';

function renderSection(cardId: string) {
  const card = TEST_CARDS.find(({id}) => id === cardId)!;
  return renderComponent(<CardDecksSection card={card} />, {data: {decks: [buildDeck()]}});
}

it('lists a deck that uses the card, with its copies', async () => {
  await renderSection('ogn-101');

  expect(screen.getByRole('button', {name: 'Vexa Burn'})).toHaveTextContent(/3 copies/);
});

it('renders nothing for an unused card', async () => {
  await renderSection('sfd-001');

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});
