import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '../../context/ThemeContext';
import type {Card} from '../../domain/cards/card';
import {useContentFrame} from '../../hooks/useContentFrame';
import {CardImage} from '../common/CardImage';
import {IconButton} from '../common/IconButton';
import {LightStatusBar} from '../common/LightStatusBar';
import {Overlay} from '../common/Overlay';
import {getCardAspectRatio, getFittingCardWidth} from './cardSize';
import {
  clampTransform,
  IDENTITY_TRANSFORM,
  scaleTransform,
  type ZoomTransform,
} from './zoomTransform';

const TOGGLED_SCALE = 2;
// A tap has no distance limit by default, so that two quick drags would count as a double tap.
const MAX_TAP_DISTANCE = 40;

interface CardZoomProps {
  card: Card;
  onClose: () => void;
}

/** The card across the whole screen, with pinch, double-tap and drag. */
export function CardZoom({card, onClose}: CardZoomProps): ReactElement {
  const insets = useSafeAreaInsets();
  const viewport = useSafeAreaFrame();
  const imageWidth = getFittingCardWidth(card, useContentFrame());
  const image = {width: imageWidth, height: imageWidth / getCardAspectRatio(card)};
  const zoom = useSharedValue(IDENTITY_TRANSFORM);

  const zoomStyle = useAnimatedStyle(() => {
    // A rotation of the device changes the limits without a gesture.
    const {scale, x, y} = clampTransform(zoom.get(), image, viewport);
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const getScaledZoom = (factor: number, focalX: number, focalY: number): ZoomTransform => {
    'worklet';
    const focus = {x: focalX - viewport.width / 2, y: focalY - viewport.height / 2};
    return clampTransform(scaleTransform(zoom.get(), factor, focus), image, viewport);
  };

  const toggleZoom = (focalX: number, focalY: number): void => {
    'worklet';
    const {scale} = zoom.get();
    zoom.set(
      withTiming(
        scale > 1 ? {...IDENTITY_TRANSFORM} : getScaledZoom(TOGGLED_SCALE, focalX, focalY),
      ),
    );
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({x, y}) => toggleZoom(x, y)),
    Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      zoom.set(getScaledZoom(scaleChange, focalX, focalY));
    }),
    // Without averageTouches, Android follows only the last finger of a pinch.
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {scale, x, y} = zoom.get();
        zoom.set(clampTransform({scale, x: x + changeX, y: y + changeY}, image, viewport));
      }),
  );

  return (
    <Overlay onClose={onClose}>
      <ThemeScope scheme="dark" className="flex-1 overflow-hidden bg-black">
        <LightStatusBar />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1 items-center justify-center">
            <Animated.View accessible role="img" aria-label={card.name} style={zoomStyle}>
              <CardImage card={card} width={image.width} quality="full" />
            </Animated.View>
          </View>
        </GestureDetector>
        <View
          className="absolute flex-row gap-2"
          style={{top: insets.top + 8, right: insets.right + 12}}>
          <IconButton
            icon="magnify-plus-outline"
            label="Zoom in or out"
            className="bg-surfaceRaised"
            onPress={() => toggleZoom(viewport.width / 2, viewport.height / 2)}
          />
          <IconButton
            icon="close"
            label="Close image"
            className="bg-surfaceRaised"
            onPress={onClose}
          />
        </View>
      </ThemeScope>
    </Overlay>
  );
}
