import {openTab, press} from '../../automation/controls';
import {buildDemoData} from '../../demo/demoData';
import type {Scene} from '../scene';

export const SCENES: Scene[] = [
  {
    name: 'settings',
    getData: buildDemoData,
    async run({page, capture}) {
      await openTab(page, 'Settings');
      await press(page, 'Update card data');
      await capture('main');
    },
  },
];
