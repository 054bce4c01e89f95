import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface StepperProps {
  /** What is counted. The buttons are named "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  step?: number;
  isHighlighted?: boolean;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  step = 1,
  isHighlighted = false,
}: StepperProps): ReactElement {
  const color = isHighlighted ? 'primary' : 'text';
  return (
    <View
      className={`flex-row items-center justify-between rounded-xl ${isHighlighted ? 'bg-primaryContainer' : 'bg-surfaceRaised'}`}>
      <Touchable
        aria-label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
        className="h-11 w-11 items-center justify-center">
        <Icon name="minus" size={20} color={color} />
      </Touchable>
      <AppText
        variant="figure"
        color={color}
        aria-label={`${label}: ${value}`}
        aria-live="polite"
        className="-mx-2 min-w-10 text-center">
        {value}
      </AppText>
      <Touchable
        aria-label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
        className="h-11 w-11 items-center justify-center">
        <Icon name="plus" size={20} color={color} />
      </Touchable>
    </View>
  );
}
