import type {Page} from 'playwright-core';
import type {Catalog} from '../../../src/domain/cards/catalog';
import type {DeckEntry} from '../../../src/domain/decks/deck';
import {createDeck} from '../../../src/domain/decks/savedDecks';
import {enterText, findControl, openTab, pressControl} from '../../automation/controls';
import {buildDemoData, type DemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

const INVALID_DECK_NAME = 'Regional qualifier list, second revision';

/** The first deck gets another deck's card, an unknown card, a banned one and 2 side cards. */
function buildInvalidDeckData(catalog: Catalog, now: Date): DemoData {
  const data = buildDemoData(catalog, now);
  const [deck, ...otherDecks] = data.decks;
  const bannedCard = catalog.cards.find(({isBanned, type}) => isBanned && type !== 'Battlefield');
  const extraEntries: DeckEntry[] = [
    otherDecks[2].entries[0],
    {cardId: 'old-042', section: 'main', qty: 2},
    {cardId: bannedCard?.id ?? deck.entries[0].cardId, section: 'side', qty: 2},
  ];
  const draft = {...deck, name: INVALID_DECK_NAME, entries: [...deck.entries, ...extraEntries]};
  const {createdAt, updatedAt} = deck;
  return {...data, decks: [createDeck(draft, catalog, {createdAt, updatedAt}), ...otherDecks]};
}

async function openFirstDeck(page: Page): Promise<void> {
  await openTab(page, 'Decks');
  await pressControl(page, /alid · Classic/);
  await findControl(page, 'Edit Runes', 'button').waitFor();
}

export const SCENES: Scene[] = [
  {
    name: 'decks-list',
    getData(catalog, now) {
      const data = buildDemoData(catalog, now);
      const {format, legendId, championId, entries} = data.decks[1];
      const draft = {
        id: 'draft',
        name: '',
        format,
        legendId,
        championId,
        entries: entries.slice(8),
      };
      return {...data, deckDrafts: [draft]};
    },
    async run({page, captureState}) {
      await openTab(page, 'Decks');
      await captureState('main');
      await pressControl(page, /^More for/);
      await captureState('menu');
      await pressControl(page, 'Delete');
      await captureState('delete');
    },
  },
  {
    name: 'decks-detail',
    getData: buildDemoData,
    async run({page, captureState}) {
      await openFirstDeck(page);
      await captureState('top');
      await findControl(page, 'Edit Runes', 'button').scrollIntoViewIfNeeded();
      await captureState('sections');
      await pressControl(page, /cop(y|ies) missing$/);
      await captureState('missing');
      await pressControl(page, 'Go back');
      await pressControl(page, /^Sample hand/);
      await page.getByRole('checkbox').nth(1).click();
      await captureState('hand');
      await pressControl(page, 'Mulligan 1');
      await pressControl(page, 'Draw');
      await captureState('hand-drawn');
    },
  },
  {
    name: 'decks-invalid',
    getData: buildInvalidDeckData,
    async run({page, captureState}) {
      await openTab(page, 'Decks');
      await captureState('list');
      await openFirstDeck(page);
      await captureState('detail');
      await pressControl(page, /^Unknown card/);
      await captureState('wizard');
      await pressControl(page, /^Deck check/);
      await captureState('violations');
    },
  },
  {
    name: 'decks-owned',
    getData(catalog, now) {
      const updatedAt = now.toISOString();
      const owned = catalog.cards.map(({id}) => ({cardId: id, count: 12, updatedAt}));
      return {...buildDemoData(catalog, now), owned};
    },
    async run({page, captureState}) {
      await openFirstDeck(page);
      await captureState('detail');
      await pressControl(page, '0 copies missing');
      await captureState('missing');
    },
  },
  {
    name: 'decks-offline',
    getData: buildDemoData,
    prepare: page => page.route('**/cards/meta', route => route.abort()),
    async run({page, captureState}) {
      await openTab(page, 'Decks');
      await findControl(page, 'Retry', 'button').waitFor();
      await captureState('retry');
    },
  },
  {
    name: 'decks-blank',
    async run({page, captureState}) {
      await openTab(page, 'Decks');
      await pressControl(page, 'New deck');
      await pressControl(page, 'Side', 'tab');
      await pressControl(page, 'Finish');
      await captureState('detail');
      await pressControl(page, /^Sample hand/);
      await captureState('hand');
      await pressControl(page, 'Go back');
      await pressControl(page, 'Go back');
      await captureState('list');
    },
  },
  {
    name: 'decks-wizard',
    async run({page, captureState}) {
      await openTab(page, 'Decks');
      await captureState('0-empty');
      await pressControl(page, 'New deck');
      await pressControl(page, /^Choose /);
      await captureState('1-legend');
      await pressControl(page, 'Next');
      await pressControl(page, /^Choose /);
      await captureState('2-champion');
      await pressControl(page, 'Next');
      await pressControl(page, /^Increase /);
      await pressControl(page, /^Increase /);
      await captureState('3-main');
      await pressControl(page, /^Preview /);
      await captureState('3-preview');
      await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
      await enterText(page, 'Search cards', 'zzzz');
      await captureState('3-no-match');
      await pressControl(page, 'Next');
      await pressControl(page, /^Fill /);
      await captureState('4-runes');
      await pressControl(page, 'Next');
      await pressControl(page, /^Choose /);
      await captureState('5-battlefields');
      await pressControl(page, 'Side deck');
      await captureState('6-side');
      await pressControl(page, 'Name and format');
      await captureState('7-name');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Close');
      await captureState('8-leave');
      await pressControl(page, 'Save deck');
      await captureState('9-saved');
    },
  },
];
