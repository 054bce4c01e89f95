import {screen} from '@testing-library/react-native';
import {buildDeck, buildEntries, buildEntry} from '../../../test/fixtures/decks';
import {openTab, pressControl} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

async function openExport(buttonName: string, deck = buildDeck()) {
  const device = await renderApp({data: {decks: [deck]}});
  await openTab('Decks');
  await pressControl(/^Vexa Burn/);
  await pressControl(buttonName);
  return device;
}

it('copies the text with the headers of deck sites', async () => {
  const device = await openExport('Export Text');

  await pressControl('For deck sites', 'switch');
  await pressControl('Copy');

  expect(device.clipboardText).toContain('\nMainDeck:\n3 Fury Unit 1\n');
});

it('previews one simulator code per copy', async () => {
  await openExport('Export Simulator');

  expect(screen.getByLabelText(/^OGN-001-1 OGN-011-1 OGN-101-1 OGN-101-1 /)).toBeOnTheScreen();
});

it('shares grouped simulator codes', async () => {
  const device = await openExport('Export Simulator');

  await pressControl('Group copies', 'switch');
  await pressControl('Share');

  expect(device.sharedTexts).toEqual([expect.stringMatching(/^OGN-001-1 OGN-011-1 OGN-101-3 /)]);
});

it('previews the deck code', async () => {
  await openExport('Export Text');

  await pressControl('Deck code', 'tab');

  expect(screen.getByText(/^CM[A-Z2-7]+$/)).toBeOnTheScreen();
});

it('saves an invalid deck to a file with the note', async () => {
  const device = await openExport('Export Text', buildDeck({entries: []}));

  await pressControl('Save as file');

  expect(device.savedFiles).toEqual([
    {name: 'vexa-burn.txt', mimeType: 'text/plain', text: expect.stringMatching(/^\(invalid\)/)},
  ]);
});

it('says why a deck has no code', async () => {
  await openExport('Export Text', buildDeck({entries: buildEntries(buildEntry('xyz-001'))}));

  await pressControl('Deck code', 'tab');

  expect(screen.getByText(/Deck codes don't cover .*XYZ-001/)).toBeOnTheScreen();
});
