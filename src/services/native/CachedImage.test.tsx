import {fireEvent, render, screen} from '@testing-library/react-native';
import {CachedImage} from './CachedImage';

const URI = 'https://images.example.com/ogn-001.webp';

function getNativeImage() {
  return screen.UNSAFE_root.find(node => node.type === 'FastImageView');
}

it('crops the image at the URI to cover its parent', () => {
  render(<CachedImage uri={URI} onError={() => {}} />);

  expect(getNativeImage().props).toMatchObject({source: {uri: URI}, resizeMode: 'cover'});
});

it('calls onError on the native error event', () => {
  const onError = jest.fn();
  render(<CachedImage uri={URI} onError={onError} />);

  fireEvent(getNativeImage(), 'fastImageError');

  expect(onError).toHaveBeenCalledTimes(1);
});
