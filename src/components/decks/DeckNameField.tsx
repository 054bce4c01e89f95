import type {ReactElement} from 'react';
import {countCharacters, truncateText} from '../../domain/common/text';
import {MAX_DECK_NAME_LENGTH} from '../../domain/decks/deck';
import {TextField} from '../common/TextField';

interface DeckNameFieldProps {
  name: string;
  /** The name that the deck gets while `name` is blank. */
  defaultName: string;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

export function DeckNameField({
  name,
  defaultName,
  onChange,
  onSubmit,
}: DeckNameFieldProps): ReactElement {
  return (
    <TextField
      label="Deck name"
      value={name}
      placeholder={defaultName}
      hint={`${countCharacters(name)}/${MAX_DECK_NAME_LENGTH}`}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={text => onChange(truncateText(text, MAX_DECK_NAME_LENGTH))}
      onSubmitEditing={onSubmit}
    />
  );
}
