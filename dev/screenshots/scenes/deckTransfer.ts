import type {Page} from 'playwright-core';
import type {Catalog} from '../../../src/domain/cards/catalog';
import {exportDeckCode, exportDeckText} from '../../../src/domain/decks/formats/exportDeck';
import {enterText, openTab, pressControl} from '../../automation/controls';
import {buildDemoData, type DemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

async function pasteText(page: Page, text: string): Promise<void> {
  await page.evaluate(clipboardText => navigator.clipboard.writeText(clipboardText), text);
  await pressControl(page, 'Paste');
}

async function clearImport(page: Page): Promise<void> {
  await pressControl(page, 'Edit text');
  await pressControl(page, 'Clear');
}

async function openTextExport(page: Page, validity: 'Valid' | 'Invalid'): Promise<void> {
  await openTab(page, 'Decks');
  await pressControl(page, new RegExp(`, ${validity} ·`));
  await pressControl(page, 'Export Text');
}

/** The first deck has a card from a set that deck codes do not cover. */
function buildDataWithUnknownSet(catalog: Catalog, now: Date): DemoData {
  const data = buildDemoData(catalog, now);
  data.decks[0].entries.push({cardId: 'new-001', section: 'main', qty: 1});
  return {...data, decks: data.decks.slice(0, 1)};
}

export const SCENES: Scene[] = [
  {
    name: 'transfer-import',
    getData: buildDemoData,
    async run({page, catalog, captureState}) {
      const [deck] = buildDemoData(catalog, new Date()).decks;
      const list = exportDeckText(deck, catalog);
      const code = exportDeckCode(deck, catalog);
      await openTab(page, 'Decks');
      await pressControl(page, 'Import');
      await captureState('empty');
      await pasteText(page, code.ok ? code.value.slice(0, -9) : '');
      await captureState('refused');
      await pasteText(page, list);
      await page.getByRole('heading', {name: 'Champion'}).waitFor();
      await captureState('valid');
      await clearImport(page);
      await pasteText(page, `Try this one: ${code.ok ? code.value : ''}`);
      await page.getByRole('heading', {name: 'Champion'}).waitFor();
      await captureState('code');
      await clearImport(page);
      const misspelledList = list.replace(/(Main:\n\d \w\w)\w/, '$1');
      await enterText(page, 'Deck list or code', `# Friday night\n${misspelledList}\ngood luck!`);
      await captureState('typed');
      await pressControl(page, 'Preview');
      await captureState('unmatched');
      await pressControl(page, 'Close');
      await captureState('discard');
    },
  },
  {
    name: 'transfer-export',
    getData: buildDemoData,
    async run({page, captureState}) {
      await openTextExport(page, 'Valid');
      await captureState('text');
      await pressControl(page, 'Simulator', 'tab');
      await captureState('simulator');
      await pressControl(page, 'Deck code', 'tab');
      await captureState('code');
    },
  },
  {
    name: 'transfer-invalid',
    getData: buildDataWithUnknownSet,
    async run({page, captureState}) {
      await openTextExport(page, 'Invalid');
      await captureState('text');
      await pressControl(page, 'Deck code', 'tab');
      await captureState('no-code');
    },
  },
];
