import {type ReactElement, useState} from 'react';
import {Chip} from './Chip';
import {OptionSheet} from './OptionSheet';

interface FilterChipProps<Value extends string> {
  title: string;
  /** The first value is the one that filters nothing. */
  values: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows the chosen value, and opens the list of all. */
export function FilterChip<Value extends string>({
  title,
  values,
  labels,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={labels[value]}
        accessibilityLabel={`${title}: ${labels[value]}`}
        hasMenu
        isSelected={value !== values[0]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={values.map(option => ({value: option, label: labels[option]}))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
