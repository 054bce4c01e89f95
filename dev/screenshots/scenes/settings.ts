import {serializeBackup} from '../../../src/domain/backup/serializeBackup';
import type {StoredData} from '../../../src/domain/storedData/collections';
import {buildBackupData, buildFeedback, EXPORTED_AT} from '../../../test/fixtures/backupData';
import {enterText, openTab, pickFile, press} from '../../automation/controls';
import {buildDemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

export const SCENES: Scene[] = [
  {
    name: 'settings',
    async run({page, capture}) {
      await openTab(page, 'Settings');
      await press(page, 'Update card data');
      await capture('main');
      await page.route('**/cards/meta', route => route.abort());
      await press(page, 'Update card data');
      await capture('update-failed');
      await press(page, /^About/);
      await capture('about');
    },
  },
  {
    name: 'settings-feedback',
    getData: () => ({
      feedback: [
        buildFeedback(),
        buildFeedback({
          id: 'failed',
          category: 'bug',
          message: 'The coin landed on its edge.',
          status: 'failed',
        }),
      ],
    }),
    prepare: page => page.route('**/feedback', route => route.abort()),
    async run({page, capture}) {
      await openTab(page, 'Settings');
      await press(page, /^Send feedback/);
      await enterText(page, 'Message', 'Hello');
      await press(page, 'Send');
      await capture('too-short');
      await press(page, 'Go back');
      await capture('discard');
      await press(page, 'Keep editing');
      await enterText(page, 'Message', 'The round clock could chime at five minutes.');
      await press(page, 'Send');
      await capture('queued');
    },
  },
  {
    name: 'settings-backup',
    getData: buildDemoData,
    async run({page, capture}) {
      await openTab(page, 'Settings');
      await press(page, /^Backup/);
      await capture('main');
      await pickFile(page, /^Import backup/, 'Not a backup');
      await capture('invalid');
      await press(page, 'OK');
      const backupText = await serializeBackup({exportedAt: EXPORTED_AT, data: buildBackupData()});
      await pickFile(page, /^Import backup/, backupText);
      await capture('preview');
      await press(page, 'Replace my data');
      await capture('imported');
      await pickFile(page, /^Import backup/, backupText);
      await capture('second-preview');
    },
  },
  {
    name: 'settings-corrupt',
    getData: () => ({feedback: [buildFeedback({message: ''})]}),
    async run({page, capture}) {
      await openTab(page, 'Settings');
      await press(page, /^Backup/);
      await capture('backup');
    },
  },
  {
    name: 'settings-storage-full',
    getData: buildDemoData,
    async run({page, capture}) {
      await openTab(page, 'Settings');
      await page.evaluate('IDBObjectStore.prototype.put = undefined');
      await press(page, 'Haptics', 'switch');
      await openTab(page, 'Play');
      await capture('home');
    },
  },
  {
    name: 'settings-unreadable',
    async run({page, capture}) {
      await openTab(page, 'Settings');
      await page.evaluate('IDBObjectStore.prototype.get = undefined');
      await press(page, /^Backup/);
      await capture('backup');
    },
  },
  {
    name: 'settings-newer-data',
    getData: () => ({schemaVersion: 99}) as Partial<StoredData>,
    run: ({capture}) => capture('update'),
  },
  {
    name: 'settings-render-error',
    getData: () => ({feedback: [buildFeedback()]}),
    async run({page, capture}) {
      await openTab(page, 'Settings');
      await page.getByText(/ cards · /).waitFor();
      // The Feedback screen then throws while it formats a date, and React logs the error.
      await page.evaluate('console.error = () => {}; Date.prototype.getFullYear = undefined');
      await press(page, /^Send feedback/);
      await capture('fallback');
    },
  },
];
