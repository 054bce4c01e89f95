import {
  appendRoll,
  describeCoinFlip,
  describeDiceRoll,
  flipCoin,
  rollDice,
  type CoinFace,
  type DiceSpec,
  type RollFields,
} from '../domain/tools/rolls';
import type {ToolRoll} from '../domain/tools/toolRoll';
import type {StoreContext} from './storeContext';

/** A stored roll with what it shows on the table. */
export type ToolResult = {roll: ToolRoll} & ({values: number[]} | {face: CoinFace});

export interface ToolsStore {
  rollDice(spec: DiceSpec): ToolResult;
  flipCoin(): ToolResult;
}

export function createToolsStore(context: StoreContext): ToolsStore {
  const {database, services} = context;

  function recordRoll(fields: RollFields): ToolRoll {
    const roll = {...fields, id: context.createId(), at: context.getTimestamp()};
    void database.update(['rolls'], ({rolls}) => ({rolls: appendRoll(rolls, roll)}));
    return roll;
  }

  return {
    rollDice(spec) {
      const values = rollDice(spec, services.getRandomBytes);
      return {roll: recordRoll(describeDiceRoll(spec, values)), values};
    },
    flipCoin() {
      const face = flipCoin(services.getRandomBytes);
      return {roll: recordRoll(describeCoinFlip(face)), face};
    },
  };
}
