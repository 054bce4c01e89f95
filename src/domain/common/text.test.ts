import {foldText, formatPercent, getNameKey} from './text';

it('folds case, accents and punctuation', () => {
  expect(foldText('Kai’Sa - Survivór!')).toBe('kaisa survivor');
});

it('gives two spellings of a name the same key', () => {
  expect(getNameKey('Dr Mundo - Expert')).toBe(getNameKey('Dr. Mundo, Expert'));
});

it.each([
  [2, 3, '66.7%'],
  [1, 16, '6.3%'],
  [0, 0, '0.0%'],
])('formats %i of %i as %s', (count, totalCount, expectedText) => {
  expect(formatPercent(count, totalCount)).toBe(expectedText);
});
