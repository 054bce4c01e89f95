import type {ReactElement} from 'react';
import {ListGroup} from './ListGroup';
import {ListRow, type RowContentProps} from './ListRow';
import {Sheet} from './Sheet';

export interface SheetAction extends RowContentProps {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  /** Also called before the chosen action. */
  onClose: () => void;
}

export function ActionSheet({title, actions, onClose}: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map(({onPress, ...content}) => (
          <ListRow
            key={content.title}
            {...content}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
