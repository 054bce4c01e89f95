import {createSeededRandomSource} from '../../../test/fixtures/random';
import {createRange, groupBy} from '../common/lists';
import {describeCoinFlip, describeDiceRoll, flipCoin, getRollOutcome, rollDice} from './rolls';

function countValues<Value>(values: Value[]) {
  return [...groupBy(values, value => value).values()].map(group => group.length);
}

describe('rollDice', () => {
  it.each([6, 20] as const)('gives each value from 1 to %i and no other', faceCount => {
    const values = rollDice({diceCount: 1000, faceCount}, createSeededRandomSource());

    expect(new Set(values)).toEqual(new Set(createRange(faceCount).map(index => index + 1)));
  });

  it('gives each face of a d20 within 10% of its share', () => {
    const values = rollDice({diceCount: 40_000, faceCount: 20}, createSeededRandomSource());

    expect(countValues(values).filter(count => Math.abs(count - 2000) > 200)).toEqual([]);
  });
});

describe('flipCoin', () => {
  it('gives each face within 5% of its share', () => {
    const getRandomBytes = createSeededRandomSource();

    const faces = createRange(10_000).map(() => flipCoin(getRandomBytes));

    expect(countValues(faces).filter(count => Math.abs(count - 5000) > 250)).toEqual([]);
  });
});

describe('describeDiceRoll', () => {
  it('lists several dice with their total', () => {
    expect(describeDiceRoll({diceCount: 3, faceCount: 6}, [2, 5, 1])).toEqual({
      kind: 'dice',
      spec: '3d6',
      result: '2 + 5 + 1 = 8',
    });
  });

  it('gives the value alone for one die', () => {
    expect(describeDiceRoll({diceCount: 1, faceCount: 20}, [17]).result).toBe('17');
  });
});

describe('getRollOutcome', () => {
  it('is the total of a dice roll', () => {
    expect(getRollOutcome(describeDiceRoll({diceCount: 2, faceCount: 6}, [6, 5]))).toBe('11');
  });

  it('is the face of a coin flip', () => {
    expect(getRollOutcome(describeCoinFlip('Tails'))).toBe('Tails');
  });
});
