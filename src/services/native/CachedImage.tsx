import FastImage from '@d11/react-native-fast-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {CachedImageProps} from '../AppServices';

export function CachedImage({uri, onError}: CachedImageProps): ReactElement {
  return (
    <FastImage
      source={{uri}}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}
