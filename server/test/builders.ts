import {randomUUID} from 'node:crypto';
import type {Card} from '../src/cards/card.js';

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    id: 'tst-001',
    name: 'Cinder Whelp',
    type: 'Unit',
    colors: ['Fury'],
    rarity: 'Common',
    cost: 2,
    text: 'When you play me, draw 1.',
    setCode: 'TST',
    collectorNo: '001',
    imageUrl: 'https://images.example.com/tst-001.webp',
    championTag: null,
    isSignature: false,
    ...overrides,
  };
}

export function buildCards(cardCount: number): Card[] {
  return Array.from({length: cardCount}, (_, index) => buildCard({id: `tst-${100 + index}`}));
}

export function buildFeedback(overrides = {}) {
  return {
    id: randomUUID(),
    category: 'bug' as const,
    message: 'The score resets when I rotate the phone.',
    appVersion: '1.0.0',
    createdAt: '2027-01-10T18:30:00.000Z',
    ...overrides,
  };
}

export function buildGalleryRecord({
  types = ['unit'],
  superTypes = [] as string[],
  tags = [] as string[],
  colors = ['Fury'],
  html = '<p>Draw 1.</p>',
  ...overrides
}: Record<string, unknown> & Partial<Record<'types' | 'superTypes' | 'colors', string[]>> = {}) {
  return {
    publicCode: 'TST-001/100',
    name: 'Cinder Whelp',
    set: {value: {id: 'TST', label: 'Test Set'}},
    cardType: {type: types.map(id => ({id})), superType: superTypes.map(id => ({id}))},
    rarity: {value: {id: 'common', label: 'Common'}},
    domain: {values: colors.map(label => ({label}))},
    cardImage: {url: 'https://images.example.com/1.png?accountingTag=RB'},
    illustrator: {values: [{label: 'Example Studio'}]},
    tags: {tags},
    text: {richText: {body: html}},
    energy: {value: {id: 2}},
    ...overrides,
  };
}

export function buildApiRecord(overrides = {}) {
  return {
    publicCode: 'TST-001/100',
    name: 'Cinder Whelp',
    subtitle: '',
    cardTypeIds: ['unit'],
    superTypeIds: [],
    rarityId: 'common',
    colors: ['Fury'],
    tagIds: [],
    description: 'Draw 1.',
    stats: {energy: 2, power: ''},
    media: [
      {name: 'illustration', url: 'media/en/art.png'},
      {name: 'card_image_mockup', url: 'media/en/card.png'},
    ],
    ...overrides,
  };
}
