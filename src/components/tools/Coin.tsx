import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useDerivedValue} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import type {CoinFace} from '../../domain/tools/rolls';
import {useEntryProgress} from '../../hooks/useEntryProgress';
import {Icon} from '../common/Icon';

const FLIP_DURATION_MS = 700;
const TURN_COUNT = 3;
const TOSS_HEIGHT = 18;

const FACE_STYLES = {
  Heads: {icon: 'crown', light: '#FFE9A3', base: '#F5C542', dark: '#8F6408'},
  Tails: {icon: 'sword-cross', light: '#FAFCFF', base: '#C9D1DC', dark: '#566173'},
} as const;

interface CoinProps {
  face: CoinFace;
  size: number;
}

function CoinSide({face, size}: CoinProps): ReactElement {
  const {icon, light, base, dark} = FACE_STYLES[face];
  return (
    <View>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={53} r={47} fill={dark} />
        <Circle cx={50} cy={49} r={47} fill={light} />
        <Circle cx={50} cy={49} r={39} fill={base} stroke={dark} strokeOpacity={0.5} />
        <Path d="M22.4 76.6A39 39 0 0 1 77.6 21.4Z" fill={light} fillOpacity={0.4} />
        <Circle
          cx={50}
          cy={49}
          r={43}
          fill="none"
          stroke={dark}
          strokeOpacity={0.55}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={[0.1, 6.65]}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={icon} size={Math.round(size * 0.46)} tint={dark} />
      </View>
    </View>
  );
}

/** Flips when it mounts, and lands on `face`. */
export function Coin({face, size}: CoinProps): ReactElement {
  const progress = useEntryProgress(FLIP_DURATION_MS);
  // Negative while the other face is up.
  const tilt = useDerivedValue(() =>
    Math.cos((1 - progress.get()) ** 1.5 * TURN_COUNT * 2 * Math.PI),
  );
  const coinStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: -TOSS_HEIGHT * Math.sin(progress.get() * Math.PI)},
      {scaleY: Math.max(0.06, Math.abs(tilt.get()))},
    ],
  }));
  const otherFaceStyle = useAnimatedStyle(() => ({opacity: tilt.get() < 0 ? 1 : 0}));

  return (
    <Animated.View style={coinStyle}>
      <CoinSide face={face} size={size} />
      <Animated.View style={[StyleSheet.absoluteFill, otherFaceStyle]}>
        <CoinSide face={face === 'Heads' ? 'Tails' : 'Heads'} size={size} />
      </Animated.View>
    </Animated.View>
  );
}
