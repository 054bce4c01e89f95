import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '../../context/ThemeContext';
import type {Card} from '../../domain/cards/card';
import {useContentFrame} from '../../hooks/useContentFrame';
import {CardImage} from '../common/CardImage';
import {IconButton} from '../common/IconButton';
import {LightStatusBar} from '../common/LightStatusBar';
import {Overlay} from '../common/Overlay';
import {getFittingCardWidth} from './cardSize';

const MAX_SCALE = 4;
const TOGGLED_SCALE = 2;

interface CardZoomProps {
  card: Card;
  onClose: () => void;
}

/** The card across the whole screen, with pinch, double-tap and drag. */
export function CardZoom({card, onClose}: CardZoomProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useContentFrame();
  const imageWidth = getFittingCardWidth(card, frame);
  const scale = useSharedValue(1);
  // Relative to the image, so that zooming out also returns it to the center.
  const focus = useSharedValue({x: 0, y: 0});

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: focus.get().x * (scale.get() - 1)},
      {translateY: focus.get().y * (scale.get() - 1)},
      {scale: scale.get()},
    ],
  }));

  const toggleZoom = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Tap().numberOfTaps(2).onStart(toggleZoom),
    Gesture.Pinch().onChange(({scaleChange}) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan().onChange(({changeX, changeY}) => {
      const extraScale = scale.get() - 1;
      if (extraScale > 0) {
        focus.set({
          x: clamp(focus.get().x + changeX / extraScale, -imageWidth / 2, imageWidth / 2),
          y: clamp(focus.get().y + changeY / extraScale, -frame.height / 2, frame.height / 2),
        });
      }
    }),
  );

  return (
    <Overlay onClose={onClose}>
      <ThemeScope scheme="dark" className="flex-1 overflow-hidden bg-black">
        <LightStatusBar />
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1 items-center justify-center">
            <Animated.View accessible role="img" aria-label={card.name} style={zoomStyle}>
              <CardImage card={card} width={imageWidth} quality="full" />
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
            onPress={() => toggleZoom()}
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
