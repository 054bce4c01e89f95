import {createRange, sumBy} from '../common/lists';
import {getRandomIndex, type RandomSource} from '../common/random';
import type {ToolRoll} from './toolRoll';

export const MAX_DICE_COUNT = 5;
export const MAX_STORED_ROLL_COUNT = 10;

const COIN_FACES = ['Heads', 'Tails'] as const;

export type CoinFace = (typeof COIN_FACES)[number];
export type DieFaceCount = 6 | 20;

export interface DiceSpec {
  diceCount: number;
  faceCount: DieFaceCount;
}

const DEFAULT_DICE_SPEC: DiceSpec = {diceCount: 2, faceCount: 6};

export type RollFields = Pick<ToolRoll, 'kind' | 'spec' | 'result'>;

export function rollDice({diceCount, faceCount}: DiceSpec, getRandomBytes: RandomSource): number[] {
  return createRange(diceCount).map(() => 1 + getRandomIndex(faceCount, getRandomBytes));
}

export function flipCoin(getRandomBytes: RandomSource): CoinFace {
  return COIN_FACES[getRandomIndex(COIN_FACES.length, getRandomBytes)];
}

export function formatDiceSpec({diceCount, faceCount}: DiceSpec): string {
  return `${diceCount}d${faceCount}`;
}

export function describeDiceRoll(spec: DiceSpec, values: readonly number[]): RollFields {
  const total = sumBy(values, value => value);
  const result = values.length === 1 ? String(total) : `${values.join(' + ')} = ${total}`;
  return {kind: 'dice', spec: formatDiceSpec(spec), result};
}

export function describeCoinFlip(face: CoinFace): RollFields {
  return {kind: 'coin', spec: 'coin', result: face};
}

/** `rolls` is oldest first. */
export function appendRoll(rolls: readonly ToolRoll[], roll: ToolRoll): ToolRoll[] {
  return [...rolls, roll].slice(-MAX_STORED_ROLL_COUNT);
}

/** The dice of the latest roll, which a player is likely to roll again. */
export function getLastDiceSpec(rolls: readonly ToolRoll[]): DiceSpec {
  const lastSpec = rolls.filter(({kind}) => kind === 'dice').at(-1)?.spec ?? '';
  const parts = /^([1-5])d(6|20)$/.exec(lastSpec);
  return parts
    ? {diceCount: Number(parts[1]), faceCount: parts[2] === '6' ? 6 : 20}
    : DEFAULT_DICE_SPEC;
}

/** The total of the dice, or the face of the coin. */
export function getRollOutcome({result}: RollFields): string {
  return result.replace(/^.* = /, '');
}

/** "3d6: 2 + 5 + 1 = 8" or "Coin: Heads". */
export function formatRoll({kind, spec, result}: RollFields): string {
  return `${kind === 'coin' ? 'Coin' : spec}: ${result}`;
}
