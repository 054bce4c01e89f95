import {getBoardLayout, getUnrotatedBounds} from '../../domain/games/boardLayout';
import {getFrameMetrics} from './frameMetrics';

it.each([
  [378, 351, 'tall'],
  [339, 178, 'compact'],
  [678, 178, 'wide'],
  [308, 117, 'wide'],
  [178, 339, 'narrow'],
])('gives a frame of %i × %i the shape %s', (width, height, shape) => {
  expect(getFrameMetrics({width, height}).shape).toBe(shape);
});

const SMALL_PHONE_BOARDS = [
  {width: 308, height: 542},
  {width: 556, height: 308},
];

describe.each(SMALL_PHONE_BOARDS)('on a board of $width × $height', size => {
  const allMetrics = [2, 3, 4].flatMap(sideCount => {
    const {bounds} = getBoardLayout(sideCount, size).frames[0];
    return ([0, 90] as const).map(rotation =>
      getFrameMetrics(getUnrotatedBounds(bounds, rotation)),
    );
  });

  it('keeps every button at least 44 dp tall', () => {
    expect(Math.min(...allMetrics.map(metrics => metrics.buttonHeight))).toBeGreaterThanOrEqual(44);
  });

  it('keeps every score at least 50 dp tall', () => {
    expect(Math.min(...allMetrics.map(metrics => metrics.scoreHeight))).toBeGreaterThanOrEqual(50);
  });
});
