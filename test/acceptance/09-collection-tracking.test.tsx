import {screen} from '@testing-library/react-native';
import {enterText, openTab, pressControl} from '../interactions';
import {getTileCodes, openCards} from '../steps/cards';

it('9. Collection tracking: a card set to 2 appears under "Owned only" and raises its set', async () => {
  await openCards();
  await openTab('Collection');
  expect(screen.getByRole('button', {name: 'SFD: 0.0%, 0 of 4'})).toBeOnTheScreen();

  await openTab('Browse');
  await enterText('Search cards', 'mind spark');
  await pressControl('Mind Spark, SFD-001');
  await pressControl('Increase owned copies');
  await pressControl('Increase owned copies');
  await pressControl('Go back');
  await pressControl('Clear search');
  await pressControl('Owned only');

  expect(getTileCodes()).toEqual(['SFD-001']);
  expect(screen.getByLabelText('2 owned')).toBeOnTheScreen();
  await openTab('Collection');
  expect(screen.getByRole('button', {name: 'SFD: 25.0%, 1 of 4'})).toBeOnTheScreen();
});
