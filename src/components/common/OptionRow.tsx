import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {ROW_CLASS, RowContent, type RowContentProps} from './ListRow';
import {Touchable} from './Touchable';

const INDICATOR_ICONS = {
  radio: {on: 'radiobox-marked', off: 'radiobox-blank'},
  checkbox: {on: 'checkbox-marked', off: 'checkbox-blank-outline'},
} as const;

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof INDICATOR_ICONS;
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  ...content
}: OptionRowProps): ReactElement {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} className={ROW_CLASS}>
      <RowContent {...content} />
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'on' : 'off']}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}
