import {getHandCardWidth} from './handLayout';

it('fills the width of a portrait screen with two columns', () => {
  expect(getHandCardWidth(4, {width: 358, height: 590})).toBe(175);
});

it('fits one row to the height of a landscape screen', () => {
  expect(getHandCardWidth(4, {width: 718, height: 200})).toBe(143);
});

it('stops shrinking for a large hand', () => {
  expect(getHandCardWidth(39, {width: 358, height: 590})).toBe(84);
});
