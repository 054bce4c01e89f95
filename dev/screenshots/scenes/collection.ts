import type {Page} from 'playwright-core';
import {getCardCode} from '../../../src/domain/cards/card';
import type {Catalog} from '../../../src/domain/cards/catalog';
import {openTab, pickFile, press} from '../../automation/controls';
import {buildDemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

function buildImportCsv({cards}: Catalog): string {
  return [
    'Card ID,Name,Quantity',
    ...cards.slice(0, 150).map(card => `${getCardCode(card)},"${card.name}",2`),
    `${getCardCode(cards[3])}-P,"${cards[3].name} (Promo)",1`,
    `${getCardCode(cards[6])},"${cards[6].name}",120`,
    `${getCardCode(cards[4])},"${cards[5].name}",1`,
    'UNL-T02,Bird,3',
    'XYZ-001,Mystery Card,1',
  ].join('\n');
}

async function openCollection(page: Page): Promise<void> {
  await openTab(page, 'Cards');
  await openTab(page, 'Collection');
}

async function typeDigits(page: Page, digits: string): Promise<void> {
  for (const digit of digits) {
    await press(page, digit);
  }
}

export const SCENES: Scene[] = [
  {
    name: 'collection',
    getData: buildDemoData,
    async run({page, capture}) {
      await openCollection(page);
      await capture('sets');
      await press(page, /^Playsets/, 'radio');
      await page.mouse.wheel(0, 2000);
      await capture('rarities');
    },
  },
  {
    name: 'collection-import',
    async run({page, catalog, capture}) {
      await openCollection(page);
      await capture('empty');
      await press(page, 'Import');
      await capture('start');
      await pickFile(page, 'Choose file', 'Name,Price\nCleave,0.10');
      await capture('refused');
      await pickFile(page, 'Choose another file', buildImportCsv(catalog));
      await capture('preview');
      await press(page, 'Add cards');
      await capture('done');
      await press(page, 'Done');
      await capture('undo');
    },
  },
  {
    name: 'collection-import-slow',
    prepare: page => page.addInitScript('File.prototype.arrayBuffer = () => new Promise(() => {})'),
    async run({page, catalog, capture}) {
      await openCollection(page);
      await press(page, 'Import');
      await pickFile(page, 'Choose file', buildImportCsv(catalog));
      await capture('progress');
    },
  },
  {
    name: 'collection-quick-add',
    async run({page, catalog, capture}) {
      const [set] = catalog.sets;
      const alternateArt = set.cards.find(card => /^\d+a$/.test(card.collectorNo)) ?? set.cards[0];
      await openTab(page, 'Cards');
      await press(page, 'Quick add');
      await press(page, /^Set: /);
      await capture('sets');
      await press(page, new RegExp(set.name), 'radio');
      for (const card of [set.cards[0], set.cards[0], set.cards[2]]) {
        await press(page, `Add ${card.name}, ${getCardCode(card)}`);
      }
      await capture('grid');
      await press(page, 'Numbers', 'radio');
      await typeDigits(page, alternateArt.collectorNo.slice(0, 3));
      await capture('added');
      await typeDigits(page, '1');
      await capture('typing');
      await press(page, 'Delete digit');
      await typeDigits(page, '000');
      await capture('unknown');
    },
  },
];
