import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {buildCard} from '../../../test/fixtures/cards';
import {enterText, openTab, pressControl} from '../../../test/interactions';
import {flushPendingWork, LANDSCAPE, setWindow} from '../../../test/renderApp';
import {getTileCodes, openCards} from '../../../test/steps/cards';
import {createRange} from '../../domain/common/lists';

describe('Browse', () => {
  it('searches rules text', async () => {
    await openCards();

    await enterText('Search cards', 'DRAW');

    expect(getTileCodes()).toEqual(['SFD-001']);
  });

  it('combines two filter chips', async () => {
    await openCards();

    await pressControl('Color');
    await pressControl('Calm');
    await pressControl('Show 4 cards');
    await pressControl('Type');
    await pressControl('Rune');
    await pressControl('Show 1 card');

    expect(getTileCodes()).toEqual(['OGN-023']);
  });

  it('keeps a filter sheet open when the device rotates', async () => {
    await openCards();
    await pressControl('Color');

    setWindow(LANDSCAPE);
    await flushPendingWork();

    expect(screen.getByRole('button', {name: 'Calm'})).toBeOnTheScreen();
  });

  it('offers to clear a search without results', async () => {
    await openCards();
    await pressControl('Owned only');
    await enterText('Search cards', 'zzz');

    await pressControl('Clear search and filters');

    expect(screen.getByText('31 cards')).toBeOnTheScreen();
  });

  it('shows the chosen sort', async () => {
    await openCards();

    await pressControl('Sort by: Set order');
    await pressControl('Name', 'radio');

    expect(screen.getByRole('button', {name: 'Sort by: Name'})).toBeOnTheScreen();
  });

  it('sorts by name', async () => {
    await openCards();
    await enterText('Search cards', 'rune');

    await pressControl('Sort by: Set order');
    await pressControl('Name', 'radio');
    await pressControl('Calm Rune, OGN-023');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  it('adds up the printings of a name on one tile', async () => {
    await openCards({'ogn-001': 1, 'sfd-004': 2});
    await enterText('Search cards', 'ember queen');

    await pressControl('Filters');
    await pressControl('Show every printing', 'switch');
    await pressControl('Show 1 card');

    expect(screen.getByLabelText('3 owned')).toBeOnTheScreen();
  });

  it('shows battlefields upright when they are the only results', async () => {
    await openCards();

    await enterText('Search cards', 'ashen bridge');

    const tile = screen.getByRole('button', {name: 'Ashen Bridge, OGN-031'});
    const {width, height} = StyleSheet.flatten(
      tile.findAll(node => node.type === 'View' && node.props['aria-hidden'])[0].props.style,
    );
    expect(width).toBeGreaterThan(height);
  });

  it('renders only the first tiles of a large catalog', async () => {
    const device = new FakeDevice();
    const cards = createRange(1000).map(index =>
      buildCard({id: `ogn-${index}`, name: `U${index}`}),
    );
    device.server.publishCards(cards, 'v2');

    await openCards({}, device);

    expect(await screen.findByText('1,000 cards')).toBeOnTheScreen();
    expect(getTileCodes().length).toBeLessThan(100);
  });
});

describe('Collection', () => {
  async function openCollection(counts) {
    const device = await openCards(counts);
    await openTab('Collection');
    return device;
  }

  it('shows the totals', async () => {
    await openCollection({'ogn-001': 2, 'sfd-001': 3});

    expect(screen.getByLabelText('Total owned: 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distinct cards: 2')).toBeOnTheScreen();
  });

  it('counts playsets', async () => {
    await openCollection({'sfd-001': 3, 'sfd-002': 2});

    await pressControl('Playsets', 'radio');

    expect(screen.getByRole('button', {name: 'SFD: 25.0%, 1 of 4'})).toBeOnTheScreen();
  });

  it('can leave Showcase cards out of a set', async () => {
    await openCollection({'ogn-101': 1, 'ogn-101a': 1});

    await pressControl('Count Showcase cards', 'switch');

    expect(screen.getByRole('button', {name: 'OGN: 3.8%, 1 of 26'})).toBeOnTheScreen();
  });

  it('keeps the goal after a set is opened', async () => {
    await openCollection({});
    await pressControl('Playsets', 'radio');
    await pressControl(/^SFD: /);

    await openTab('Collection');

    expect(screen.getByRole('radio', {name: 'Playsets'})).toBeChecked();
  });

  it('shows the rarities of one set', async () => {
    await openCollection({'sfd-001': 1});

    await pressControl('Rarities of: All sets');
    await pressControl('SFD', 'radio');

    expect(screen.getByRole('button', {name: 'Common: 50.0%, 1 of 2'})).toBeOnTheScreen();
  });

  it('opens Cards filtered to a set', async () => {
    await openCollection({});

    await pressControl(/^SFD: /);

    expect(getTileCodes()).toEqual(['SFD-001', 'SFD-002', 'SFD-003', 'SFD-004']);
  });

  it('says that it keeps a card that the catalog no longer has', async () => {
    await openCollection({'old-001': 2});

    expect(screen.getByText(/1 card that the card data no longer lists/)).toBeOnTheScreen();
  });

  it('exports a CSV file', async () => {
    const device = await openCollection({'sfd-001': 3});

    await pressControl(/Export CSV/);

    expect(device.savedFiles[0].text).toContain('SFD-001,3,0,Mind Spark,SFD');
  });
});
