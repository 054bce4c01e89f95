import {press} from '../../automation/controls';
import type {Scene} from '../scene';

export const SCENES: Scene[] = [
  {
    name: 'tools',
    async run({page, capture}) {
      await press(page, 'Tools');
      await capture('ready');
      await press(page, 'Roll 2d6');
      await capture('d6');
      await press(page, 'Flip coin');
      await capture('coin');
      await press(page, 'd20', 'radio');
      for (const diceCount of [3, 4, 5]) {
        await press(page, 'Increase dice');
        await press(page, `Roll ${diceCount}d20`);
      }
      await capture('d20');
    },
  },
];
