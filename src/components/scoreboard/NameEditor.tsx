import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {useServices} from '../../context/AppContext';
import {truncateText} from '../../domain/common/text';
import {MAX_PLAYER_NAME_LENGTH} from '../../domain/games/game';
import {AppTextInput} from '../common/AppTextInput';
import {IconButton} from '../common/IconButton';

interface NameEditorProps {
  text: string;
  onChangeText: (text: string) => void;
  onDone: () => void;
}

/** Takes the position of the frame's header. Every way of leaving it keeps the text. */
export function NameEditor({text, onChangeText, onDone}: NameEditorProps): ReactElement {
  const {backButton} = useServices();
  const handleBackPress = useEffectEvent(onDone);
  useEffect(() => backButton.subscribe(() => handleBackPress()), [backButton]);

  return (
    <View className="absolute inset-x-0 top-0 flex-row items-center rounded-xl border border-primary bg-surface">
      <AppTextInput
        aria-label="Player name"
        value={text}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={typedText => onChangeText(truncateText(typedText, MAX_PLAYER_NAME_LENGTH))}
        onSubmitEditing={onDone}
        className="h-11 flex-1 px-3 py-0"
        style={{fontSize: 19}}
      />
      <IconButton icon="check" label="Save name" color="primary" onPress={onDone} />
    </View>
  );
}
