import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const ROW_CLASS = 'max-h-[68px] min-h-11 flex-1 flex-row gap-1.5';
const KEY_CLASS = 'flex-1 items-center justify-center rounded-xl';

interface NumberPadProps {
  hasDigits: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

/** Takes the height that its parent gives it, down to 44 dp a row. */
export function NumberPad({hasDigits, onDigit, onDelete, onSubmit}: NumberPadProps): ReactElement {
  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      aria-label={digit}
      onPress={() => onDigit(digit)}
      className={`bg-surface ${KEY_CLASS}`}>
      <AppText variant="figureLarge" allowFontScaling={false}>
        {digit}
      </AppText>
    </Touchable>
  );
  return (
    <View className="flex-1 justify-end gap-1.5">
      {DIGIT_ROWS.map(digits => (
        <View key={digits} className={ROW_CLASS}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View className={ROW_CLASS}>
        <Touchable
          aria-label="Delete digit"
          disabled={!hasDigits}
          onPress={onDelete}
          className={`bg-surfaceRaised ${KEY_CLASS}`}>
          <Icon name="backspace-outline" size={24} />
        </Touchable>
        {renderDigitKey('0')}
        <Touchable
          aria-label="Add"
          disabled={!hasDigits}
          onPress={onSubmit}
          className={`bg-primary ${KEY_CLASS}`}>
          <AppText variant="subheading" color="onPrimary">
            Add
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}
