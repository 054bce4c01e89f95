import type {Page} from 'playwright-core';
import {getCardCode} from '../../../src/domain/cards/card';
import type {Catalog} from '../../../src/domain/cards/catalog';
import {openTab, pickFile, pressControl} from '../../automation/controls';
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
    await pressControl(page, digit);
  }
}

export const SCENES: Scene[] = [
  {
    name: 'collection',
    getData: buildDemoData,
    async run({page, captureState}) {
      await openCollection(page);
      await captureState('sets');
      await pressControl(page, /^Playsets/, 'radio');
      await page.mouse.wheel(0, 2000);
      await captureState('rarities');
    },
  },
  {
    name: 'collection-import',
    async run({page, catalog, captureState}) {
      await openCollection(page);
      await captureState('empty');
      await pressControl(page, 'Import');
      await captureState('start');
      await pickFile(page, 'Choose file', 'Name,Price\nCleave,0.10');
      await captureState('refused');
      await pickFile(page, 'Choose another file', buildImportCsv(catalog));
      await captureState('preview');
      await pressControl(page, 'Add cards');
      await captureState('done');
      await pressControl(page, 'Done');
      await captureState('undo');
    },
  },
  {
    name: 'collection-import-slow',
    prepare: page => page.addInitScript('File.prototype.arrayBuffer = () => new Promise(() => {})'),
    async run({page, catalog, captureState}) {
      await openCollection(page);
      await pressControl(page, 'Import');
      await pickFile(page, 'Choose file', buildImportCsv(catalog));
      await captureState('progress');
    },
  },
  {
    name: 'collection-quick-add',
    async run({page, catalog, captureState}) {
      const [set] = catalog.sets;
      const alternateArt = set.cards.find(card => /^\d+a$/.test(card.collectorNo)) ?? set.cards[0];
      await openTab(page, 'Cards');
      await pressControl(page, 'Quick add');
      await pressControl(page, /^Set: /);
      await captureState('sets');
      await pressControl(page, new RegExp(set.name), 'radio');
      for (const card of [set.cards[0], set.cards[0], set.cards[2]]) {
        await pressControl(page, `Add ${card.name}, ${getCardCode(card)}`);
      }
      await captureState('grid');
      await pressControl(page, 'Numbers', 'radio');
      await typeDigits(page, alternateArt.collectorNo.slice(0, 3));
      await captureState('added');
      await typeDigits(page, '1');
      await captureState('typing');
      await pressControl(page, 'Delete digit');
      await typeDigits(page, '000');
      await captureState('unknown');
    },
  },
];
