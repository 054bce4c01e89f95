import type {Page} from 'playwright-core';
import {type Card, getCardCode} from '../../../src/domain/cards/card';
import {type Catalog, getPrintings} from '../../../src/domain/cards/catalog';
import {sortBy} from '../../../src/domain/common/lists';
import {enterText, openTab, press} from '../../automation/controls';
import {buildDemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

const CARD_ROUTES = /\/cards(\/meta)?$/;

function countSymbols(card: Card): number {
  return card.text.split(/[[{]/).length;
}

function findRichestChampion(catalog: Catalog): Card {
  const champions = catalog.cards.filter(
    card => card.type === 'Champion' && getPrintings(catalog, card).length > 1,
  );
  return sortBy(champions, countSymbols, 'descending')[0];
}

async function openCard(page: Page, card: Card): Promise<void> {
  await enterText(page, 'Search cards', getCardCode(card));
  await press(page, `${card.name}, ${getCardCode(card)}`);
}

async function swipeLeft(page: Page): Promise<void> {
  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, {steps: 10});
  await page.mouse.up();
}

export const SCENES: Scene[] = [
  {
    name: 'cards-browse',
    getData: buildDemoData,
    async run({page, capture}) {
      await openTab(page, 'Cards');
      await capture('all');
      await press(page, 'Color');
      await press(page, 'Mind');
      await capture('color-sheet');
      await press(page, /^Show \d+ cards?$/);
      await enterText(page, 'Search cards', 'draw');
      await page.getByText(/^\d\d? cards?$/).waitFor();
      await capture('search');
      await press(page, /^Filters/);
      await capture('filters');
      await press(page, 'Close Filters');
      await press(page, /^Sort by/);
      await capture('sort');
      await press(page, 'Close Sort by');
      await enterText(page, 'Search cards', 'zzzz');
      await capture('no-results');
      await press(page, 'Clear search and filters');
      await press(page, 'Type');
      await press(page, 'Battlefield');
      await press(page, /^Show \d+ cards?$/);
      await capture('battlefields');
    },
  },
  {
    name: 'cards-detail',
    getData: buildDemoData,
    async run({page, catalog, capture}) {
      await openTab(page, 'Cards');
      await openCard(page, findRichestChampion(catalog));
      await capture('champion');
      await page.getByText('Other printings').hover();
      await page.mouse.wheel(0, 2000);
      await capture('printings');
      await press(page, 'Enlarge image');
      await capture('zoom');
      await press(page, 'Zoom in or out');
      await capture('zoomed-in');
      await swipeLeft(page);
      await capture('dragged');
      await press(page, 'Close image');
      await swipeLeft(page);
      await page.getByText(/^2 of/).waitFor();
      await capture('swiped');
      await press(page, 'Go back');
      const battlefields = catalog.cards.filter(card => card.type === 'Battlefield');
      await openCard(page, battlefields.find(card => card.isBanned) ?? battlefields[0]);
      await capture('battlefield');
    },
  },
  {
    name: 'cards-no-images',
    // A 404 would be logged as a console error; an empty body fails to decode just as well.
    prepare: page => page.route(/\.webp/, route => route.fulfill({body: ''})),
    async run({page, catalog, capture}) {
      await openTab(page, 'Cards');
      await capture('grid');
      await openCard(page, findRichestChampion(catalog));
      await capture('detail');
    },
  },
  {
    name: 'cards-loading',
    prepare: page => page.route(CARD_ROUTES, () => {}),
    async run({page, capture}) {
      await openTab(page, 'Cards');
      await capture('skeleton');
    },
  },
  {
    name: 'cards-not-downloaded',
    prepare: page => page.route(CARD_ROUTES, route => route.fulfill({json: {}})),
    async run({page, capture}) {
      await openTab(page, 'Cards');
      await capture('retry');
    },
  },
];
