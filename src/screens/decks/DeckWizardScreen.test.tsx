import {screen} from '@testing-library/react-native';
import {buildDeck, buildEntries, buildEntry} from '../../../test/fixtures/decks';
import {enterText, openTab, press} from '../../../test/interactions';
import {restartApp} from '../../../test/renderApp';
import {openDeckDetail, openDecksTab} from '../../../test/steps/decks';
import {readStoredData} from '../../../test/storedData';
import type {Deck} from '../../domain/decks/deck';
import {createEmptyDraft} from '../../domain/decks/deckDraft';

async function startVexaDeck() {
  const device = await openDecksTab();
  await press('New deck');
  await press(/^Choose Vexa, Ember Queen/);
  return device;
}

async function editDeck(overrides: Partial<Deck> = {}, buttonName = 'Edit deck') {
  const device = await openDeckDetail(buildDeck(overrides));
  await press(buttonName);
  return device;
}

describe('a new deck', () => {
  it('passes every step while invalid, and Finish opens Deck Detail', async () => {
    const device = await startVexaDeck();

    await press('Next');
    await press(/^Choose Vexa, Firestarter/);
    await press('Next');
    await press('Increase Fury Unit 1');
    await press('Next');
    await press('Fill 12 runes by deck colors');
    await press('Next');
    await press(/^Choose Old Arena/);
    await press('Finish');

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
    await press('Side', 'tab');
    await press('Finish');

    await press('Go back');

    expect(screen.getByRole('button', {name: 'New deck'})).toBeOnTheScreen();
  });

  it("offers only the Legend's Champions", async () => {
    await startVexaDeck();

    await press('Next');

    expect(screen.getAllByRole('button', {name: /^Choose /})).toHaveLength(1);
  });

  it("hides cards outside the Legend's colors", async () => {
    await startVexaDeck();
    await press('Main', 'tab');

    await enterText('Search cards', 'Calm Sentinel');

    expect(screen.getByText('No cards match')).toBeOnTheScreen();
  });

  it('saves a typed name', async () => {
    await startVexaDeck();

    await press('Name and format');
    await enterText('Deck name', ' Friday burn ');
    await press('Save');
    await press('Side', 'tab');
    await press('Finish');

    expect(screen.getByRole('heading', {name: 'Friday burn'})).toBeOnTheScreen();
  });

  it('continues after the app is killed', async () => {
    const device = await startVexaDeck();
    await press('Main', 'tab');
    await press('Increase Fury Unit 1');

    await restartApp(device);
    await openTab('Decks');
    await press(/Continue your draft/);
    await press('Main', 'tab');

    expect(screen.getByLabelText('Fury Unit 1: 1')).toBeOnTheScreen();
  });

  it('starts in the format chosen last', async () => {
    await startVexaDeck();
    await press('Name and format');
    await press('Tournament', 'radio');
    await press('Save');
    await press('Close');
    await press('Discard changes');

    await press('New deck');
    await press('Side', 'tab');

    expect(screen.getByText('0/10')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  it('asks nothing without changes', async () => {
    await editDeck();

    await press('Close');

    expect(screen.getByRole('button', {name: 'Export Text'})).toBeOnTheScreen();
  });

  it('deletes a stored draft that has no changes', async () => {
    const device = await openDecksTab({deckDrafts: [createEmptyDraft('draft-1', 'classic')]});
    await press(/Continue your draft/);

    await press('Close');

    expect((await readStoredData(device.storage)).deckDrafts).toEqual([]);
  });

  it('stays on Keep editing', async () => {
    await editDeck();
    await press('Decrease Fury Unit 1');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByText('39/40')).toBeOnTheScreen();
  });

  it('leaves the deck as it was on Discard changes', async () => {
    const device = await editDeck();
    await press('Decrease Fury Unit 1');

    await press('Close');
    await press('Discard changes');

    expect(await readStoredData(device.storage)).toMatchObject({
      decks: [buildDeck()],
      deckDrafts: [],
    });
  });

  it('saves an unfinished deck on Save deck', async () => {
    await startVexaDeck();

    await press('Close');
    await press('Save deck');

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

    await press(/^Choose Orrin/);
    await press('Finish');

    expect((await readStoredData(device.storage)).decks).toMatchObject([
      {legendId: 'ogn-002', championId: 'ogn-011', entries: buildEntries()},
    ]);
  });

  it('removes the cards that a new Legend does not allow on request', async () => {
    await editDeck({legendId: 'ogn-002'}, 'Edit Main');

    await press('Remove all');

    expect(screen.getByText('1/40')).toBeOnTheScreen();
  });

  it('removes an unknown card', async () => {
    await editDeck({entries: buildEntries(buildEntry('ogn-999'))});

    await press('Remove Unknown card (ogn-999)');

    expect(screen.getByText('Deck is valid in Classic')).toBeOnTheScreen();
  });

  it('leads from a listed violation to its step', async () => {
    await editDeck({entries: []});

    await press(/^Deck check/);
    await press('Deck has 0/12 runes');

    expect(screen.getByText('0/12')).toBeOnTheScreen();
  });

  it('keeps a card in the In deck view when its last copy is removed', async () => {
    await editDeck({entries: [buildEntry('sfd-001')]});
    await press('In deck');

    await press('Decrease Mind Spark');

    expect(screen.getAllByRole('button', {name: /^Increase /})).toHaveLength(1);
  });

  it('changes a qty from the card preview', async () => {
    await editDeck({entries: [buildEntry('sfd-001')]});

    await press(/^Preview Mind Spark/);
    await press('Increase Mind Spark');
    await press('Close');

    expect(screen.getByText('3/40')).toBeOnTheScreen();
  });
});
