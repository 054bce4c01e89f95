import {fireEvent, render, screen} from '@testing-library/react-native';
import {CachedImage} from './CachedImage';

const URI = 'https://images.example.com/ogn-001.webp';

function getNativeImage() {
  return screen.UNSAFE_root.find(node => node.type === 'FastImageView');
}

it('crops the image at the URI to cover its parent', () => {
  render(<CachedImage uri={URI} />);

  expect(getNativeImage().props).toMatchObject({source: {uri: URI}, resizeMode: 'cover'});
});

it.each([
  ['onLoad', 'fastImageLoad'],
  ['onError', 'fastImageError'],
])('calls %s on the native %s event', (propName, eventName) => {
  const listener = jest.fn();
  render(<CachedImage uri={URI} {...{[propName]: listener}} />);

  fireEvent(getNativeImage(), eventName);

  expect(listener).toHaveBeenCalledTimes(1);
});
