import type {Page} from 'playwright-core';
import type {Catalog} from '../../../src/domain/cards/catalog';
import type {DeckEntry} from '../../../src/domain/decks/deck';
import {createDeck} from '../../../src/domain/decks/savedDecks';
import {enterText, findControl, openTab, press} from '../../automation/controls';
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
  await press(page, /alid · Classic/);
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
    async run({page, capture}) {
      await openTab(page, 'Decks');
      await capture('main');
      await press(page, /^More for/);
      await capture('menu');
      await press(page, 'Delete');
      await capture('delete');
    },
  },
  {
    name: 'decks-detail',
    getData: buildDemoData,
    async run({page, capture}) {
      await openFirstDeck(page);
      await capture('top');
      await findControl(page, 'Edit Runes', 'button').scrollIntoViewIfNeeded();
      await capture('sections');
      await press(page, /cop(y|ies) missing$/);
      await capture('missing');
      await press(page, 'Go back');
      await press(page, /^Sample hand/);
      await page.getByRole('checkbox').nth(1).click();
      await capture('hand');
      await press(page, 'Mulligan 1');
      await press(page, 'Draw');
      await capture('hand-drawn');
    },
  },
  {
    name: 'decks-invalid',
    getData: buildInvalidDeckData,
    async run({page, capture}) {
      await openTab(page, 'Decks');
      await capture('list');
      await openFirstDeck(page);
      await capture('detail');
      await press(page, /^Unknown card/);
      await capture('wizard');
      await press(page, /^Deck check/);
      await capture('violations');
    },
  },
  {
    name: 'decks-owned',
    getData(catalog, now) {
      const updatedAt = now.toISOString();
      const owned = catalog.cards.map(({id}) => ({cardId: id, count: 12, updatedAt}));
      return {...buildDemoData(catalog, now), owned};
    },
    async run({page, capture}) {
      await openFirstDeck(page);
      await capture('detail');
      await press(page, '0 copies missing');
      await capture('missing');
    },
  },
  {
    name: 'decks-offline',
    getData: buildDemoData,
    prepare: page => page.route('**/cards/meta', route => route.abort()),
    async run({page, capture}) {
      await openTab(page, 'Decks');
      await findControl(page, 'Retry', 'button').waitFor();
      await capture('retry');
    },
  },
  {
    name: 'decks-blank',
    async run({page, capture}) {
      await openTab(page, 'Decks');
      await press(page, 'New deck');
      await press(page, 'Side', 'tab');
      await press(page, 'Finish');
      await capture('detail');
      await press(page, /^Sample hand/);
      await capture('hand');
      await press(page, 'Go back');
      await press(page, 'Go back');
      await capture('list');
    },
  },
  {
    name: 'decks-wizard',
    async run({page, capture}) {
      await openTab(page, 'Decks');
      await capture('0-empty');
      await press(page, 'New deck');
      await press(page, /^Choose /);
      await capture('1-legend');
      await press(page, 'Next');
      await press(page, /^Choose /);
      await capture('2-champion');
      await press(page, 'Next');
      await press(page, /^Increase /);
      await press(page, /^Increase /);
      await capture('3-main');
      await press(page, /^Preview /);
      await capture('3-preview');
      await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
      await enterText(page, 'Search cards', 'zzzz');
      await capture('3-no-match');
      await press(page, 'Next');
      await press(page, /^Fill /);
      await capture('4-runes');
      await press(page, 'Next');
      await press(page, /^Choose /);
      await capture('5-battlefields');
      await press(page, 'Side deck');
      await capture('6-side');
      await press(page, 'Name and format');
      await capture('7-name');
      await press(page, 'Cancel');
      await press(page, 'Close');
      await capture('8-leave');
      await press(page, 'Save deck');
      await capture('9-saved');
    },
  },
];
