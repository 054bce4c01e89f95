import type {ReactElement, ReactNode} from 'react';
import {ListGroup} from './ListGroup';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly {value: Value; label: string; leading?: ReactNode}[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called after a choice. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            title={option.label}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
