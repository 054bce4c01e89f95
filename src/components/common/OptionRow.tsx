import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {ROW_CLASS, RowContent, type RowContentProps} from './ListRow';
import {Touchable} from './Touchable';

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  isSelected,
  onPress,

  ...content
}: OptionRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} className={ROW_CLASS}>
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}
