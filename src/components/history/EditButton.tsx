import type {ReactElement} from 'react';
import {Button} from '../common/Button';

interface EditButtonProps {
  isEditing: boolean;
  onChange: (isEditing: boolean) => void;
}

/** Shows and hides the delete buttons of a `HistoryList`. */
export function EditButton({isEditing, onChange}: EditButtonProps): ReactElement {
  return (
    <Button
      label={isEditing ? 'Done' : 'Edit'}
      accessibilityLabel={isEditing ? 'Done editing' : 'Edit list'}
      variant="text"
      isCompact
      onPress={() => onChange(!isEditing)}
    />
  );
}
