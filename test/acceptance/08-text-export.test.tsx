import {screen} from '@testing-library/react-native';
import {sumBy} from '../../src/domain/common/lists';
import {buildDeck} from '../fixtures/decks';
import {openTab, pressControl} from '../interactions';
import {renderApp} from '../renderApp';

/** The total quantity under each header of a text export. */
function sumSections(text: string) {
  const sections = text.split('\n\n').map(block => block.split('\n'));
  return Object.fromEntries(
    sections.map(([header, ...lines]) => [header, sumBy(lines, line => parseInt(line, 10))]),
  );
}

it('8. Text export: the preview has six headers, 40 main cards, 12 runes and 3 battlefields', async () => {
  const device = await renderApp({data: {decks: [buildDeck()]}});
  await openTab('Decks');
  await pressControl(/^Vexa Burn/);

  await pressControl('Export Text');
  await pressControl('Share');

  const [sharedText] = device.sharedTexts;
  expect(screen.getByText(sharedText, {normalizer: text => text})).toBeOnTheScreen();
  expect(sumSections(sharedText)).toEqual({
    'Legend:': 1,
    'Champion:': 1,
    'Main:': 39,
    'Runes:': 12,
    'Battlefields:': 3,
    'Side:': 0,
  });
});
