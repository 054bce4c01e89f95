import type {ReactElement} from 'react';
import type {Seating} from '../../domain/games/seating';
import {SegmentedControl} from '../common/SegmentedControl';

const SEATING_OPTIONS: {value: Seating; label: string}[] = [
  {value: 2, label: '2'},
  {value: 3, label: '3'},
  {value: 4, label: '4'},
  {value: 'teams', label: '2v2'},
];

interface SeatingControlProps {
  value: Seating;
  onChange: (seating: Seating) => void;
}

export function SeatingControl({value, onChange}: SeatingControlProps): ReactElement {
  return (
    <SegmentedControl label="Players" options={SEATING_OPTIONS} value={value} onChange={onChange} />
  );
}
