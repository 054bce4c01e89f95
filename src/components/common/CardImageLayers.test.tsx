import {act} from '@testing-library/react-native';
import {FakeDevice} from '../../../test/fakes/FakeDevice';
import {TEST_CARDS} from '../../../test/fixtures/cards';
import {flushPendingWork, renderComponent} from '../../../test/renderApp';
import {CardImageLayers} from './CardImageLayers';

const THUMBNAIL_URL = 'https://images.example.com/ogn-001.webp';

it('loads an image that failed offline once the device is online', async () => {
  const device = new FakeDevice();
  device.setConnected(false);
  const card = {...TEST_CARDS[0], thumbnailUrl: THUMBNAIL_URL};
  await renderComponent(<CardImageLayers card={card} quality="thumbnail" />, {device});

  act(() => device.setConnected(true));
  await flushPendingWork();

  expect([...device.loadedImageUris]).toEqual([THUMBNAIL_URL]);
});
