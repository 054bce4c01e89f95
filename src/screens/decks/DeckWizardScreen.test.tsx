import {screen} from '@testing-library/react-native';
import {buildDeck, buildEntries, buildEntry} from '../../../test/fixtures/decks';
import {enterText, openTab, pressControl} from '../../../test/interactions';
import {restartApp} from '../../../test/renderApp';
import {openDeckDetail, openDecksTab} from '../../../test/steps/decks';
import {readStoredData} from '../../../test/storedData';
import type {Deck} from '../../domain/decks/deck';
import {createEmptyDraft} from '../../domain/decks/deckDraft';

async function startVexaDeck() {
  const device = await openDecksTab();
  await pressControl('New deck');
  await pressControl(/^Choose Vexa, Ember Queen/);
  return device;
}

async function editDeck(overrides: Partial<Deck> = {}, buttonName = 'Edit deck') {
  const device = await openDeckDetail(buildDeck(overrides));
  await pressControl(buttonName);
  return device;
}

describe('a new deck', () => {
  it('passes every step while invalid, and Finish opens Deck Detail', async () => {
    const device = await startVexaDeck();

    await pressControl('Next');
    await pressControl(/^Choose Vexa, Firestarter/);
    await pressControl('Next');
    await pressControl('Increase Fury Unit 1');
    await pressControl('Next');
    await pressControl('Fill 12 runes by deck colors');
    await pressControl('Next');
    await pressControl(/^Choose Old Arena/);
    await pressControl('Finish');

    expect(screen.getByRole('button', {name: 'Export Text'})).toBeOnTheScreen();
    expect(await readStoredData(device.storage)).toMatchObject({
      deckDrafts: [],
      decks: [
        {
          name: 'Vexa, Ember Queen',
          championId: 'ogn-011',
          errors: ['Main deck has 2/40 cards', 'Deck has 1/3 battlefields'],
        },
      ],
    });
  });

  it('goes back from its Deck Detail to the list, not to the wizard', async () => {
    await startVexaDeck();
    await pressControl('Side', 'tab');
    await pressControl('Finish');

    await pressControl('Go back');

    expect(screen.getByRole('button', {name: 'New deck'})).toBeOnTheScreen();
  });

  it("offers only the Legend's Champions", async () => {
    await startVexaDeck();

    await pressControl('Next');

    expect(screen.getAllByRole('button', {name: /^Choose /})).toHaveLength(1);
  });

  it("hides cards outside the Legend's colors", async () => {
    await startVexaDeck();
    await pressControl('Main', 'tab');

    await enterText('Search cards', 'Calm Sentinel');

    expect(screen.getByText('No cards match')).toBeOnTheScreen();
  });

  it('saves a typed name', async () => {
    await startVexaDeck();

    await pressControl('Name and format');
    await enterText('Deck name', ' Friday burn ');
    await pressControl('Save');
    await pressControl('Side', 'tab');
    await pressControl('Finish');

    expect(screen.getByRole('heading', {name: 'Friday burn'})).toBeOnTheScreen();
  });

  it('continues after the app is killed', async () => {
    const device = await startVexaDeck();
    await pressControl('Main', 'tab');
    await pressControl('Increase Fury Unit 1');

    await restartApp(device);
    await openTab('Decks');
    await pressControl(/Continue your draft/);
    await pressControl('Main', 'tab');

    expect(screen.getByLabelText('Fury Unit 1: 1')).toBeOnTheScreen();
  });

  it('starts in the format chosen last', async () => {
    await startVexaDeck();
    await pressControl('Name and format');
    await pressControl('Tournament', 'radio');
    await pressControl('Save');
    await pressControl('Close');
    await pressControl('Discard changes');

    await pressControl('New deck');
    await pressControl('Side', 'tab');

    expect(screen.getByText('0/10')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('asks nothing without changes', async () => {
    await editDeck();

    await pressControl('Close');

    expect(screen.getByRole('button', {name: 'Export Text'})).toBeOnTheScreen();
  });

  it('deletes a stored draft that has no changes', async () => {
    const device = await openDecksTab({deckDrafts: [createEmptyDraft('draft-1', 'classic')]});
    await pressControl(/Continue your draft/);

    await pressControl('Close');

    expect((await readStoredData(device.storage)).deckDrafts).toEqual([]);
  });

  it('stays on Keep editing', async () => {
    await editDeck();
    await pressControl('Decrease Fury Unit 1');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByText('39/40')).toBeOnTheScreen();
  });

  it('leaves the deck as it was on Discard changes', async () => {
    const device = await editDeck();
    await pressControl('Decrease Fury Unit 1');

    await pressControl('Close');
    await pressControl('Discard changes');

    expect(await readStoredData(device.storage)).toMatchObject({
      decks: [buildDeck()],
      deckDrafts: [],
    });
  });

  it('saves an unfinished deck on Save deck', async () => {
    await startVexaDeck();

    await pressControl('Close');
    await pressControl('Save deck');

    expect(screen.getByText('Invalid · Classic')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('opens at the section that was tapped', async () => {
    await editDeck({}, 'Edit Runes');

    expect(screen.getByRole('tab', {name: 'Runes', selected: true})).toBeOnTheScreen();
  });

  it('keeps every card when the Legend changes', async () => {
    const device = await editDeck({}, 'Edit Legend');

    await pressControl(/^Choose Orrin/);
    await pressControl('Finish');

    expect((await readStoredData(device.storage)).decks).toMatchObject([
      {legendId: 'ogn-002', championId: 'ogn-011', entries: buildEntries()},
    ]);
  });

  it('removes the cards that a new Legend does not allow on request', async () => {
    await editDeck({legendId: 'ogn-002'}, 'Edit Main');

    await pressControl('Remove all');

    expect(screen.getByText('1/40')).toBeOnTheScreen();
  });

  it('removes an unknown card', async () => {
    await editDeck({entries: buildEntries(buildEntry('ogn-999'))});

    await pressControl('Remove Unknown card (ogn-999)');

    expect(screen.getByText('Deck is valid in Classic')).toBeOnTheScreen();
  });

  it('leads from a listed violation to its step', async () => {
    await editDeck({entries: []});

    await pressControl(/^Deck check/);
    await pressControl('Deck has 0/12 runes');

    expect(screen.getByText('0/12')).toBeOnTheScreen();
  });

  it('keeps a card in the In deck view when its last copy is removed', async () => {
    await editDeck({entries: [buildEntry('sfd-001')]});
    await pressControl('In deck');

    await pressControl('Decrease Mind Spark');

    expect(screen.getAllByRole('button', {name: /^Increase /})).toHaveLength(1);
  });

  it('changes a qty from the card preview', async () => {
    await editDeck({entries: [buildEntry('sfd-001')]});

    await pressControl(/^Preview Mind Spark/);
    await pressControl('Increase Mind Spark');
    await pressControl('Close');

    expect(screen.getByText('3/40')).toBeOnTheScreen();
  });
});
