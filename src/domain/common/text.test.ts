import {formatInteger, foldText, formatPercent, getNameKey} from './text';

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

it.each([
  [999, '999'],
  [1394, '1,394'],
  [1_000_000, '1,000,000'],
])('formats the integer %d as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});
