import {screen} from '@testing-library/react-native';
import {enterText, openTab, press} from '../interactions';
import {getTileCodes, openCards} from '../steps/cards';

it('9. Collection tracking: a card set to 2 appears under "Owned only" and raises its set', async () => {
  await openCards();
  await openTab('Collection');
  expect(screen.getByRole('button', {name: 'SFD: 0.0%, 0 of 4'})).toBeOnTheScreen();

  await openTab('Browse');
  await enterText('Search cards', 'mind spark');
  await press('Mind Spark, SFD-001');
  await press('Increase owned copies');
  await press('Increase owned copies');
  await press('Go back');
  await press('Clear search');
  await press('Owned only');

  expect(getTileCodes()).toEqual(['SFD-001']);
  expect(screen.getByLabelText('2 owned')).toBeOnTheScreen();
  await openTab('Collection');
  expect(screen.getByRole('button', {name: 'SFD: 25.0%, 1 of 4'})).toBeOnTheScreen();
});
