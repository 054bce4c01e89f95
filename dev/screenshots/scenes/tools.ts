import {pressControl} from '../../automation/controls';
import type {Scene} from '../scene';

export const SCENES: Scene[] = [
  {
    name: 'tools',
    async run({page, captureState}) {
      await pressControl(page, 'Tools');
      await captureState('ready');
      await pressControl(page, 'Roll 2d6');
      await captureState('d6');
      await pressControl(page, 'Flip coin');
      await captureState('coin');
      await pressControl(page, 'd20', 'radio');
      for (const diceCount of [3, 4, 5]) {
        await pressControl(page, 'Increase dice');
        await pressControl(page, `Roll ${diceCount}d20`);
      }
      await captureState('d20');
    },
  },
];
