import {mapInBatches} from './batches';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports progress whenever a batch has used its time', async () => {
  const onProgress = jest.fn();
  const advanceClock = () => jest.setSystemTime(Date.now() + 4);

  void mapInBatches([1, 2, 3, 4, 5], advanceClock, onProgress);
  await jest.runAllTimersAsync();

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});

it('maps every item in order', async () => {
  expect(await mapInBatches(['a', 'b'], (item, index) => item + index)).toEqual(['a0', 'b1']);
});
