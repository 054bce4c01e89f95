import type {ReactElement} from 'react';
import {countCharacters, truncateText} from '../../domain/common/text';
import {MAX_NOTE_LENGTH} from '../../domain/games/game';
import {Section} from '../common/Section';
import {TextField} from '../common/TextField';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

export function NoteField({note, onChange}: NoteFieldProps): ReactElement {
  return (
    <Section title="Note">
      <TextField
        label="Note"
        isLabelHidden
        multiline
        placeholder="What decided the game?"
        value={note}
        hint={`${countCharacters(note)}/${MAX_NOTE_LENGTH}`}
        onChangeText={text => onChange(truncateText(text, MAX_NOTE_LENGTH))}
      />
    </Section>
  );
}
