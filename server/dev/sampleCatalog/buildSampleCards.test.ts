import {describe, expect, it} from 'vitest';
import {CARD_RARITIES, CARD_TYPES, type Card} from '../../src/cards/card.js';
import {buildSampleCards} from './index.js';

const cards = buildSampleCards();
const distinctCards = [...new Map(cards.map(card => [card.name, card])).values()];
const legends = distinctCards.filter(card => card.type === 'Legend');

function getDistinctValues<Value>(getValue: (card: Card) => Value | Value[]) {
  return new Set(cards.flatMap(getValue));
}

function getNames(predicate: (card: Card) => unknown) {
  return distinctCards.filter(predicate).map(card => card.name);
}

describe('buildSampleCards', () => {
  it('has about 200 cards', () => {
    expect(cards.length).toBeGreaterThanOrEqual(190);
    expect(cards.length).toBeLessThanOrEqual(220);
  });

  it('gives each card its own id', () => {
    expect(getDistinctValues(card => card.id).size).toBe(cards.length);
  });

  it('has three named sets under codes that deck codes support', () => {
    expect([...getDistinctValues(card => `${card.setCode} ${card.setName}`)]).toEqual([
      'OGN First Embers',
      'SFD Steel and Starlight',
      'UNL The Wild Reaches',
    ]);
  });

  it('has every type', () => {
    expect(getDistinctValues(card => card.type)).toEqual(new Set(CARD_TYPES));
  });

  it('has every rarity', () => {
    expect(getDistinctValues(card => card.rarity)).toEqual(new Set(CARD_RARITIES));
  });

  it('has a rune of every color', () => {
    const runeColors = getDistinctValues(card => (card.type === 'Rune' ? card.colors : []));

    expect(runeColors).toEqual(new Set(['Fury', 'Calm', 'Mind', 'Body', 'Chaos', 'Order']));
  });

  it('has 12 Legends', () => {
    expect(legends).toHaveLength(12);
  });

  it('has a champion with two Legends', () => {
    expect(getNames(card => card.type === 'Legend' && card.championTag === 'orsa')).toEqual([
      'Orsa, Ember Regent',
      'Orsa, the Last Wyrm',
    ]);
  });

  it('fills every field of a card', () => {
    expect(cards.find(card => card.id === 'ogn-056')).toEqual({
      id: 'ogn-056',
      name: 'Orsa, Flame Unbound',
      type: 'Champion',
      colors: ['Fury'],
      rarity: 'Rare',
      cost: 5,
      power: 1,
      might: 5,
      text: '[Accelerate]\nWhen I attack, deal 2 to a defender.',
      setCode: 'OGN',
      setName: 'First Embers',
      collectorNo: '056',
      imageUrl: '/images/ogn-056.webp',
      thumbnailUrl: null,
      championTag: 'orsa',
      tags: ['Orsa', 'Dragon'],
      artist: 'game-icons.net',
      isSignature: false,
      isBanned: false,
      copyLimit: 3,
    });
  });

  it.each([
    ['ogn-056a', '056a', 'Orsa, Flame Unbound'],
    ['ogn-066s', '066*', 'Orsa, Ember Regent'],
  ])('has the alternate printing %s', (id, collectorNo, name) => {
    expect(cards.find(card => card.id === id)).toMatchObject({
      collectorNo,
      name,
      rarity: 'Showcase',
    });
  });

  it('limits Unique cards to one copy', () => {
    expect(getNames(card => card.copyLimit === 1)).toEqual([
      'Astrolabe of Echoes',
      'Crown of the First Dawn',
    ]);
  });

  it('has a card without a copy limit', () => {
    expect(getNames(card => card.copyLimit === null)).toEqual(['Clockwork Scarab']);
  });

  it('has a banned card', () => {
    expect(getNames(card => card.isBanned)).toEqual(['Borrowed Hour']);
  });

  it('uses every symbol kind of the rules notation and no other', () => {
    const symbolKinds = getDistinctValues(card => card.text.match(/(?<=\{)[^:}]*/g) ?? []);

    expect(symbolKinds).toEqual(new Set(['might', 'exhaust', 'energy', 'rune']));
  });

  it('has at least 3 distinct battlefields that fit every deck', () => {
    const names = getNames(card => card.type === 'Battlefield' && card.colors.length === 0);

    expect(names.length).toBeGreaterThanOrEqual(3);
  });
});

describe.each(legends)('the cards that are legal under $name', legend => {
  const legalCards = distinctCards.filter(
    card => !card.isBanned && card.colors.every(color => legend.colors.includes(color)),
  );
  const taggedCards = legalCards.filter(card => card.championTag === legend.championTag);

  it('include two Champions with its championTag', () => {
    expect(taggedCards.filter(card => card.type === 'Champion')).toHaveLength(2);
  });

  it('include a Signature card with its championTag', () => {
    expect(taggedCards.filter(card => card.isSignature)).toHaveLength(1);
  });

  it('include a rune of both its colors', () => {
    expect(legalCards.filter(card => card.type === 'Rune')).toHaveLength(2);
  });

  it('fill a main deck of 40 and a side deck of 10 within the copy limits', () => {
    const copyCount = legalCards
      .filter(card => ['Unit', 'Spell', 'Gear'].includes(card.type) && !card.isSignature)
      .reduce((sum, card) => sum + (card.copyLimit ?? 3), 0);

    expect(copyCount).toBeGreaterThanOrEqual(50);
  });
});
