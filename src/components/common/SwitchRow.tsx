import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useThemeColors} from '../../context/ThemeContext';
import {ROW_CLASS, RowContent, type RowContentProps} from './ListRow';
import {Touchable} from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({isOn, onChange, ...content}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  const thumbOffset = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 150})}],
  }));
  const thumbStyle = {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: isOn ? colors.onPrimary : colors.textMuted,
  };
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASS}>
      <RowContent {...content} />
      <View className={`w-[50px] rounded-full p-1 ${isOn ? 'bg-primary' : 'bg-border'}`}>
        <Animated.View style={[thumbStyle, thumbOffset]} />
      </View>
    </Touchable>
  );
}
