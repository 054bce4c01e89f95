import {type ReactElement, useEffect, useRef} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {useThemeColors} from '../../context/ThemeContext';
import {FIXED_COLORS} from '../../theme/tokens';
import {AppText} from '../common/AppText';

// Fractions of the font size. Negative margins trim the line to its digits, since iOS clips a line height below the font size.
const LINE_HEIGHT = 1.2;
const TRIMMED_TOP = 0.25;
const TRIMMED_BOTTOM = 0.17;
const DIGIT_WIDTH = 0.48;

function getFontSize(height: number): number {
  return height / (LINE_HEIGHT - TRIMMED_TOP - TRIMMED_BOTTOM);
}

export function getScoreWidth(score: number, height: number): number {
  return String(score).length * DIGIT_WIDTH * getFontSize(height);
}

interface ScoreFigureProps {
  sideName: string;
  score: number;
  height: number;
  isAtTarget: boolean;
}

/** Pulses when `score` changes. */
export function ScoreFigure({sideName, score, height, isAtTarget}: ScoreFigureProps): ReactElement {
  const colors = useThemeColors();
  const fontSize = getFontSize(height);
  const scale = useSharedValue(1);
  const previousScore = useRef(score);
  const pulseStyle = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));

  useEffect(() => {
    if (previousScore.current !== score) {
      previousScore.current = score;
      scale.set(withSequence(withTiming(1.16, {duration: 90}), withTiming(1, {duration: 180})));
    }
  }, [score, scale]);

  return (
    <Animated.View style={[{height, alignSelf: 'flex-start', pointerEvents: 'none'}, pulseStyle]}>
      <AppText
        variant="title"
        aria-label={`${sideName} score: ${score}`}
        allowFontScaling={false}
        style={{
          fontSize,
          height: fontSize * LINE_HEIGHT,
          lineHeight: fontSize * LINE_HEIGHT,
          marginTop: -fontSize * TRIMMED_TOP,
          marginBottom: -fontSize * TRIMMED_BOTTOM,
          includeFontPadding: false,
          color: isAtTarget ? colors.winner : FIXED_COLORS.white,
        }}>
        {score}
      </AppText>
    </Animated.View>
  );
}
