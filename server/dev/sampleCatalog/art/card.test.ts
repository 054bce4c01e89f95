import {describe, expect, it} from 'vitest';
import {readSamplePrintings} from '../printings.js';
import {drawCard} from './card.js';

const printings = readSamplePrintings();

function buildPrinting({text = '', iconName = 'wyvern'}) {
  return {card: {...printings[0].card, text}, iconName};
}

describe('drawCard', () => {
  it('draws every sample card without a text element, which would need a system font', () => {
    const printingsWithText = printings.filter(printing => drawCard(printing).includes('<text'));

    expect(printingsWithText).toEqual([]);
  });

  it('draws the same art on each call', () => {
    expect(drawCard(printings[0])).toBe(drawCard(printings[0]));
  });

  it('rejects an unknown symbol instead of printing its notation', () => {
    expect(() => drawCard(buildPrinting({text: 'Pay {mana}.'}))).toThrow('received "mana"');
  });

  it('rejects rules text that overflows the text box', () => {
    expect(() => drawCard(buildPrinting({text: '1\n2\n3\n4\n5'}))).toThrow(
      'text must fit 4 lines, needs 5',
    );
  });

  it('rejects an unknown icon', () => {
    expect(() => drawCard(buildPrinting({iconName: 'missing'}))).toThrow('received "missing"');
  });
});
