import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches between views; `radio` sets a value in a form. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-xl bg-surfaceRaised">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            className="min-h-11 grow p-[3px]">
            <View
              className={`grow items-center justify-center rounded-[9px] px-2 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
