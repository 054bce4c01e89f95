import type {Deck} from '../../src/domain/decks/deck';
import type {StoredData} from '../../src/domain/storedData/collections';
import {openTab, pressControl} from '../interactions';
import {renderApp} from '../renderApp';

export async function openDecksTab(data: Partial<StoredData> = {}) {
  const device = await renderApp({data});
  await openTab('Decks');
  return device;
}

export async function openDeckDetail(deck: Deck, data: Partial<StoredData> = {}) {
  const device = await openDecksTab({decks: [deck], ...data});
  await pressControl(new RegExp(`^${deck.name},.*alid`));
  return device;
}
