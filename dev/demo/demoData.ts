import {set} from 'date-fns/set';
import {subDays} from 'date-fns/subDays';
import {subMinutes} from 'date-fns/subMinutes';
import type {Card} from '../../src/domain/cards/card';
import type {Catalog} from '../../src/domain/cards/catalog';
import type {Owned} from '../../src/domain/collection/owned';
import {getRandomIndex, type RandomSource} from '../../src/domain/common/random';
import type {Deck} from '../../src/domain/decks/deck';
import {createDeck} from '../../src/domain/decks/savedDecks';
import type {ActiveGame} from '../../src/domain/games/game';
import type {StoredData} from '../../src/domain/storedData/collections';
import {generateGameHistory} from '../../test/fixtures/gameHistory';
import {createSeededRandomSource} from '../../test/fixtures/random';
import {buildDemoDeckList, getDemoDeckName, listBasePrintings} from './demoDecks';
import {playScript, type GameScript} from './recordedGames';

const LEGEND_COUNT = 10;
const DECK_COUNT = 5;
const SEASON_DAY_COUNT = 120;
const SESSION_END_TIME = {hours: 21, minutes: 30};
/** With SEASON_SEED, gives the demo's player a winning record and good recent form. */
const FIRST_PLAYER_BONUS = 2;
const SEASON_SEED = 19;
const OWNED_PERCENT_BY_RARITY = {Common: 85, Uncommon: 70, Rare: 45, Epic: 25, Showcase: 6};
const UNFINISHED_GAME: GameScript = {
  names: ['Sam', 'Mara'],
  moves: 'c0 c1 c0 h1 h0 p0 c1 h0 c0',
  firstSeat: 0,
};

export type DemoData = Pick<
  StoredData,
  'owned' | 'decks' | 'games' | 'events' | 'matches' | 'activeGames'
>;

function buildDecks(legends: Card[], catalog: Catalog, now: Date, random: RandomSource): Deck[] {
  return legends.map((legend, index) => {
    const deckList = buildDemoDeckList(legend, catalog, random);
    // The last deck is unfinished.
    const entries = deckList.entries.slice(index === legends.length - 1 ? 1 : 0);
    const updatedAt = subDays(now, index * index).toISOString();
    return createDeck(
      {...deckList, entries, id: `demo-deck-${index + 1}`, name: getDemoDeckName(legend, index)},
      catalog,
      {createdAt: updatedAt, updatedAt},
    );
  });
}

function buildCollection(catalog: Catalog, now: Date, random: RandomSource): Owned[] {
  return catalog.cards
    .filter(card => getRandomIndex(100, random) < OWNED_PERCENT_BY_RARITY[card.rarity])
    .map(card => ({
      cardId: card.id,
      count: card.type === 'Rune' ? 12 : 1 + getRandomIndex(4, random),
      updatedAt: now.toISOString(),
    }));
}

/** The end of the latest evening of play before `date`. */
function getSessionEnd(date: Date): Date {
  const sessionEnd = set(date, SESSION_END_TIME);
  return sessionEnd <= date ? sessionEnd : subDays(sessionEnd, 1);
}

/** A season of play on any catalog: games, decks, a collection and one unfinished game. */
export function buildDemoData(catalog: Catalog, now: Date, gameCount = 180): DemoData {
  const random = createSeededRandomSource();
  const legends = listBasePrintings(catalog)
    .filter(card => card.type === 'Legend')
    .slice(0, LEGEND_COUNT);
  const decks = buildDecks(legends.slice(0, DECK_COUNT), catalog, now, random);
  const history = generateGameHistory({
    gameCount,
    seed: SEASON_SEED,
    legends,
    decks,
    endDate: getSessionEnd(subMinutes(now, 30)),
    dayCount: SEASON_DAY_COUNT,
    abandonedPercent: 2,
    firstPlayerBonus: FIRST_PLAYER_BONUS,
  });
  const activeGames: ActiveGame[] = [
    playScript(UNFINISHED_GAME, legends, null, {
      id: 'demo-game',
      at: subMinutes(now, 18).toISOString(),
    }),
  ];
  return {...history, decks, activeGames, owned: buildCollection(catalog, now, random)};
}
