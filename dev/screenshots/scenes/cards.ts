import type {Page} from 'playwright-core';
import {type Card, getCardCode} from '../../../src/domain/cards/card';
import {type Catalog, getPrintings} from '../../../src/domain/cards/catalog';
import {sortBy} from '../../../src/domain/common/lists';
import {enterText, openTab, pressControl} from '../../automation/controls';
import {buildDemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

const CARD_ROUTES = /\/cards(\/meta)?$/;

function countSymbols(card: Card): number {
  return card.text.split(/[[{]/).length;
}

function findChampionWithMostSymbols(catalog: Catalog): Card {
  const champions = catalog.cards.filter(
    card => card.type === 'Champion' && getPrintings(catalog, card).length > 1,
  );
  return sortBy(champions, countSymbols, 'descending')[0];
}

async function openCard(page: Page, card: Card): Promise<void> {
  await enterText(page, 'Search cards', getCardCode(card));
  await pressControl(page, `${card.name}, ${getCardCode(card)}`);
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
    async run({page, captureState}) {
      await openTab(page, 'Cards');
      await captureState('all');
      await pressControl(page, 'Color');
      await pressControl(page, 'Mind');
      await captureState('color-sheet');
      await pressControl(page, /^Show \d+ cards?$/);
      await enterText(page, 'Search cards', 'draw');
      await page.getByText(/^\d\d? cards?$/).waitFor();
      await captureState('search');
      await pressControl(page, /^Filters/);
      await captureState('filters');
      await pressControl(page, 'Close Filters');
      await pressControl(page, /^Sort by/);
      await captureState('sort');
      await pressControl(page, 'Close Sort by');
      await enterText(page, 'Search cards', 'zzzz');
      await captureState('no-results');
      await pressControl(page, 'Clear search and filters');
      await pressControl(page, 'Type');
      await pressControl(page, 'Battlefield');
      await pressControl(page, /^Show \d+ cards?$/);
      await captureState('battlefields');
    },
  },
  {
    name: 'cards-detail',
    getData: buildDemoData,
    async run({page, catalog, captureState}) {
      await openTab(page, 'Cards');
      await openCard(page, findChampionWithMostSymbols(catalog));
      await captureState('champion');
      await page.getByText('Other printings').hover();
      await page.mouse.wheel(0, 2000);
      await captureState('printings');
      await pressControl(page, 'Enlarge image');
      await captureState('zoom');
      await pressControl(page, 'Zoom in or out');
      await captureState('zoomed-in');
      await swipeLeft(page);
      await captureState('dragged');
      await pressControl(page, 'Close image');
      await swipeLeft(page);
      await page.getByText(/^2 of/).waitFor();
      await captureState('swiped');
      await pressControl(page, 'Go back');
      const battlefields = catalog.cards.filter(card => card.type === 'Battlefield');
      await openCard(page, battlefields.find(card => card.isBanned) ?? battlefields[0]);
      await captureState('battlefield');
    },
  },
  {
    name: 'cards-no-images',
    // A 404 would be logged as a console error; an empty body fails to decode just as well.
    prepare: page => page.route(/\.webp/, route => route.fulfill({body: ''})),
    async run({page, catalog, captureState}) {
      await openTab(page, 'Cards');
      await captureState('grid');
      await openCard(page, findChampionWithMostSymbols(catalog));
      await captureState('detail');
    },
  },
  {
    name: 'cards-loading',
    prepare: page => page.route(CARD_ROUTES, () => {}),
    async run({page, captureState}) {
      await openTab(page, 'Cards');
      await captureState('skeleton');
    },
  },
  {
    name: 'cards-not-downloaded',
    prepare: page => page.route(CARD_ROUTES, route => route.fulfill({json: {}})),
    async run({page, captureState}) {
      await openTab(page, 'Cards');
      await captureState('retry');
    },
  },
];
