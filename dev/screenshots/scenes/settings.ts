import {serializeBackup} from '../../../src/domain/backup/serializeBackup';
import type {StoredData} from '../../../src/domain/storedData/collections';
import {buildBackupData, buildFeedback, EXPORTED_AT} from '../../../test/fixtures/backupData';
import {enterText, openTab, pickFile, pressControl} from '../../automation/controls';
import {buildDemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

export const SCENES: Scene[] = [
  {
    name: 'settings',
    async run({page, captureState}) {
      await openTab(page, 'Settings');
      await pressControl(page, 'Update card data');
      await captureState('main');
      await page.route('**/cards/meta', route => route.abort());
      await pressControl(page, 'Update card data');
      await captureState('update-failed');
      await pressControl(page, /^About/);
      await captureState('about');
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
    async run({page, captureState}) {
      await openTab(page, 'Settings');
      await pressControl(page, /^Send feedback/);
      await enterText(page, 'Message', 'Hello');
      await pressControl(page, 'Send');
      await captureState('too-short');
      await pressControl(page, 'Go back');
      await captureState('discard');
      await pressControl(page, 'Keep editing');
      await enterText(page, 'Message', 'The round clock could chime at five minutes.');
      await pressControl(page, 'Send');
      await captureState('queued');
    },
  },
  {
    name: 'settings-backup',
    getData: buildDemoData,
    async run({page, captureState}) {
      await openTab(page, 'Settings');
      await pressControl(page, /^Backup/);
      await captureState('main');
      await pickFile(page, /^Import backup/, 'Not a backup');
      await captureState('invalid');
      await pressControl(page, 'OK');
      const backupText = await serializeBackup({exportedAt: EXPORTED_AT, data: buildBackupData()});
      await pickFile(page, /^Import backup/, backupText);
      await captureState('preview');
      await pressControl(page, 'Replace my data');
      await captureState('imported');
      await pickFile(page, /^Import backup/, backupText);
      await captureState('second-preview');
    },
  },
  {
    name: 'settings-corrupt',
    getData: () => ({feedback: [buildFeedback({message: ''})]}),
    async run({page, captureState}) {
      await openTab(page, 'Settings');
      await pressControl(page, /^Backup/);
      await captureState('backup');
    },
  },
  {
    name: 'settings-storage-full',
    getData: buildDemoData,
    async run({page, captureState}) {
      await openTab(page, 'Settings');
      await page.evaluate('IDBObjectStore.prototype.put = undefined');
      await pressControl(page, 'Haptics', 'switch');
      await openTab(page, 'Play');
      await captureState('home');
    },
  },
  {
    name: 'settings-unreadable',
    async run({page, captureState}) {
      await openTab(page, 'Settings');
      await page.evaluate('IDBObjectStore.prototype.get = undefined');
      await pressControl(page, /^Backup/);
      await captureState('backup');
    },
  },
  {
    name: 'settings-newer-data',
    getData: () => ({schemaVersion: 99}) as Partial<StoredData>,
    run: ({captureState}) => captureState('update'),
  },
  {
    name: 'settings-render-error',
    getData: () => ({feedback: [buildFeedback()]}),
    async run({page, captureState}) {
      await openTab(page, 'Settings');
      await page.getByText(/ cards · /).waitFor();
      // The Feedback screen then throws while it formats a date, and React logs the error.
      await page.evaluate('console.error = () => {}; Date.prototype.getFullYear = undefined');
      await pressControl(page, /^Send feedback/);
      await captureState('fallback');
    },
  },
];
