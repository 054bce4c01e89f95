import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {AppTextInput, type AppTextInputProps} from './AppTextInput';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Hides the label from view where the surroundings already give it. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Shown below the field on the right, such as a character count. */
  hint?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';
  const heightClass = inputProps.multiline ? 'min-h-32 py-3' : 'min-h-12 py-2';
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <AppText variant="captionStrong" color="textMuted" aria-hidden>
          {label}
        </AppText>
      )}
      <AppTextInput
        aria-label={label}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-xl border bg-surface px-3 ${heightClass} ${error ? 'border-error' : validBorderClass}`}
      />
      {error || hint ? (
        <View className="flex-row gap-3">
          <AppText variant="caption" color="error" aria-live="polite" className="flex-1">
            {error}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}
