import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppTextInput} from './AppTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChangeText,
  trailing,
}: SearchFieldProps): ReactElement {
  return (
    <View className="flex-row items-center rounded-xl bg-surface pl-3">
      <Icon name="magnify" color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 flex-1 px-2.5 py-2"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
