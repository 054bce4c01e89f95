import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {after, before, it} from 'node:test';
import type {Browser, Page} from 'playwright-core';
import {createAppPage, launchBrowser} from '../dev/automation/browser';
import {enterText, openTab, pickFile, pressControl} from '../dev/automation/controls';
import {type ApiServer, SERVER_DIRECTORY, startApiServer} from '../dev/automation/startApiServer';
import {type Preview, startPreview} from '../dev/automation/startPreview';
import {buildCatalog} from '../src/domain/cards/catalog';
import {searchLegends} from '../src/domain/games/legendChoices';

let api: ApiServer;
let preview: Preview;
let browser: Browser;

before(async () => {
  api = await startApiServer();
  preview = await startPreview(api.url);
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  await preview?.stop();
  await api?.stop();
});

/** Launches the app on a device with empty storage. */
async function launchApp() {
  const appPage = await createAppPage(browser);
  await appPage.page.goto(preview.url);
  return appPage;
}

async function fetchLegendNames() {
  const catalog = buildCatalog(await (await fetch(`${api.url}/cards`)).json());
  return searchLegends(catalog, '').map(({name}) => name);
}

async function playGameToEight(page: Page, legendNames: string[]) {
  await pressControl(page, 'New game');
  for (const [seat, legendName] of legendNames.entries()) {
    await pressControl(page, `Player ${seat + 1} Legend`);
    await pressControl(page, legendName);
  }
  await pressControl(page, 'Start');
  for (let score = 0; score < 8; score++) {
    await pressControl(page, 'Hold for Player 1');
  }
  await pressControl(page, 'Confirm winner');
  await pressControl(page, 'Save');
}

/** The text of the only game in History. */
async function readHistoryRow(page: Page) {
  await openTab(page, 'Stats');
  return page
    .getByRole('button', {name: /Player 1.*Player 2/})
    .last()
    .innerText();
}

it('finds a scored game with its Legends in History after a restart', async () => {
  const {page, consoleMessages} = await launchApp();
  const legendNames = (await fetchLegendNames()).slice(0, 2);
  await playGameToEight(page, legendNames);

  await page.reload();

  const [winner, loser] = legendNames.map(name => name.split(',')[0]);
  assert.match(await readHistoryRow(page), new RegExp(`${winner}.*8\\s*–\\s*0.*${loser}`, 's'));
  assert.deepEqual(consoleMessages, []);
});

it('11. Offline feedback: reaches the database once the device is back online', async () => {
  const {page} = await launchApp();
  await openTab(page, 'Settings');
  await pressControl(page, /^Send feedback/);
  await page.context().setOffline(true);
  await enterText(page, 'Message', 'No signal in the basement 🎲');
  await pressControl(page, 'Send');
  await page.getByText('Queued').waitFor();

  await page.context().setOffline(false);
  await page.getByText('Sent', {exact: true}).waitFor();

  const output = execFileSync('npm', ['run', '-s', 'list:feedback', '--', '--json'], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, DATABASE_URL: api.databaseUrl},
    encoding: 'utf8',
  });
  assert.equal(JSON.parse(output).message, 'No signal in the basement 🎲');
});

it('moves a game to a new device through a backup file', async () => {
  const {page: oldPage} = await launchApp();
  await playGameToEight(oldPage, []);
  await openTab(oldPage, 'Settings');
  await pressControl(oldPage, /^Backup/);
  const [download] = await Promise.all([
    oldPage.waitForEvent('download'),
    pressControl(oldPage, 'Export backup'),
  ]);

  const {page: newPage} = await launchApp();
  await openTab(newPage, 'Settings');
  await pressControl(newPage, /^Backup/);
  await pickFile(newPage, /^Import backup/, readFileSync(await download.path(), 'utf8'));
  await pressControl(newPage, 'Replace my data');
  await newPage.getByText('Backup imported').waitFor();
  await newPage.reload();

  assert.match(await readHistoryRow(newPage), /8\s*–\s*0/);
});
