import type {Rectangle} from '../common/geometry';
import {addQuarterTurn, getBoardLayout, getUnrotatedBounds} from './boardLayout';

const PORTRAIT = {width: 360, height: 700};
const LANDSCAPE = {width: 772, height: 346};

function getOverlapArea(first: Rectangle, second: Rectangle) {
  const width =
    Math.min(first.left + first.width, second.left + second.width) -
    Math.max(first.left, second.left);
  const height =
    Math.min(first.top + first.height, second.top + second.height) -
    Math.max(first.top, second.top);
  return Math.round(Math.max(0, width) * Math.max(0, height));
}

it('puts the toolbar between two frames that face opposite directions', () => {
  expect(getBoardLayout(2, PORTRAIT)).toEqual({
    orientation: 'portrait',
    frames: [
      {bounds: {left: 0, top: 380, width: 360, height: 320}, defaultRotation: 0},
      {bounds: {left: 0, top: 0, width: 360, height: 320}, defaultRotation: 180},
    ],
    toolbar: {bounds: {left: 0, top: 320, width: 360, height: 60}, shape: 'row'},
  });
});

it('puts four frames in the quadrants in landscape, each toward its edge', () => {
  const {frames} = getBoardLayout(4, LANDSCAPE);

  expect(
    frames.map(({bounds, defaultRotation}) => [bounds.left, bounds.top, defaultRotation]),
  ).toEqual([
    [0, 176, 0],
    [422, 176, 0],
    [422, 0, 180],
    [0, 0, 180],
  ]);
});

it('gives the free quadrant to the toolbar with three sides in landscape', () => {
  expect(getBoardLayout(3, LANDSCAPE).toolbar).toEqual({
    bounds: {left: 0, top: 0, width: 383, height: 170},
    shape: 'quadrant',
  });
});

describe.each(
  [2, 3, 4].flatMap(sideCount => [PORTRAIT, LANDSCAPE].map(size => ({sideCount, size}))),
)('$sideCount sides in $size', ({sideCount, size}) => {
  const {frames, toolbar} = getBoardLayout(sideCount, size);
  const rectangles = [...frames, toolbar].map(({bounds}) => bounds);

  it('keeps every rectangle inside the board', () => {
    const clippedAreas = rectangles.map(bounds =>
      getOverlapArea(bounds, {left: 0, top: 0, ...size}),
    );

    expect(clippedAreas).toEqual(rectangles.map(({width, height}) => Math.round(width * height)));
  });

  it('has no overlapping rectangles', () => {
    const overlapAreas = rectangles.flatMap((first, index) =>
      rectangles.slice(index + 1).map(second => getOverlapArea(first, second)),
    );

    expect(Math.max(...overlapAreas)).toBe(0);
  });
});

it('wraps to 0 degrees after the fourth quarter turn', () => {
  expect(addQuarterTurn(270, 90)).toBe(0);
});

it('wraps to 270 degrees on a counterclockwise turn from 0', () => {
  expect(addQuarterTurn(0, -90)).toBe(270);
});

it('swaps width and height about the center for a quarter turn', () => {
  expect(getUnrotatedBounds({width: 300, height: 100}, 90)).toEqual({
    left: 100,
    top: -100,
    width: 100,
    height: 300,
  });
});
