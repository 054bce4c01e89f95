import {describeRulesTokens, groupTokensByWord, tokenizeRulesText} from './rulesText';

describe('tokenizeRulesText', () => {
  it.each([
    ['{might}', {kind: 'might'}],
    ['{exhaust}', {kind: 'exhaust'}],
    ['{energy:12}', {kind: 'energy', amount: '12'}],
    ['{rune:fury}', {kind: 'rune', color: 'Fury'}],
    ['{rune:any}', {kind: 'rune', color: null}],
    ['[Assault 2]', {kind: 'keyword', text: 'Assault 2'}],
    ['[>]', {kind: 'arrow'}],
    ['[>>]', {kind: 'arrow'}],
  ])('reads %s', (text, expected) => {
    expect(tokenizeRulesText(text)).toEqual([[expected]]);
  });

  it('shows an unknown symbol as words', () => {
    expect(tokenizeRulesText('{gold:2}')).toEqual([
      [{kind: 'text', text: 'gold 2', isReminder: false}],
    ]);
  });

  it('marks text in parentheses as reminder text', () => {
    const [tokens] = tokenizeRulesText('Stun (It waits.) it');

    expect(tokens.map(token => token.isReminder)).toEqual([false, true, true, true, false]);
  });

  it('gives one list for each non-empty line', () => {
    expect(tokenizeRulesText('Draw 1.\n\nDiscard 1.')).toHaveLength(2);
  });
});

describe('describeRulesTokens', () => {
  it('spells symbols out', () => {
    const [tokens] = tokenizeRulesText('[Equip] {energy:1}{rune:calm}: +2 {might}.');

    expect(describeRulesTokens(tokens)).toBe('Equip 1 energy Calm rune: +2 might.');
  });
});

describe('groupTokensByWord', () => {
  it('keeps a symbol with its punctuation', () => {
    const [tokens] = tokenizeRulesText('Give +2 {might}.');

    expect(groupTokensByWord(tokens).map(describeRulesTokens)).toEqual(['Give', '+2', 'might.']);
  });
});
